import { once } from "node:events";
import { createServer, request as sendRequest, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { pipeline } from "node:stream";
import { io } from "socket.io-client";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { createTestAttachment } from "../support/attachments.js";
import { createTestUser } from "../support/factories.js";
import { PDF_CONTENT } from "../support/media.js";
import { createApiClient, startTestServer } from "../support/test-server.js";

const SUB_PATH = "/tracker";

const server = await startTestServer();
afterAll(server.close);

function forwardRequest({ url = "", method, headers }: IncomingMessage) {
  return sendRequest(server.url + url.slice(SUB_PATH.length), { method, headers });
}

/** Starts a reverse proxy that strips `SUB_PATH`, and returns its origin. */
async function startProxy() {
  const proxy = createServer((request, response) => {
    request.pipe(forwardRequest(request)).on("response", (upstream: IncomingMessage) => {
      upstream.pipe(response.writeHead(upstream.statusCode!, upstream.headers));
    });
  });
  proxy.on("upgrade", (request, socket) => {
    forwardRequest(request)
      .end()
      .on("upgrade", ({ headers }, upstream, head) => {
        const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
        socket.write(`HTTP/1.1 101 Switching Protocols\r\n${headerLines.join("")}\r\n`);
        socket.write(head);
        pipeline(socket, upstream, socket, () => {});
      });
  });
  onTestFinished(() => void proxy.close());
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
}

describe("behind a proxy at a sub-path", () => {
  it("serves the REST API", async () => {
    const user = await createTestUser(server);

    const { body } = await createApiClient(await startProxy(), user.accessToken).get(
      `${SUB_PATH}/me`,
    );

    expect(body.id).toBe(user.id);
  });

  it("serves an attachment at the base URL followed by its url", async () => {
    const { url } = await createTestAttachment(await createTestUser(server));

    const response = await fetch((await startProxy()) + SUB_PATH + url);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(PDF_CONTENT);
  });

  it("accepts sockets", async () => {
    const { accessToken: token } = await createTestUser(server);

    const socket = io(await startProxy(), {
      path: `${SUB_PATH}/socket.io`,
      transports: ["websocket"],
      auth: { token },
    });
    onTestFinished(() => void socket.close());

    await expect.poll(() => socket.connected).toBe(true);
  });
});
