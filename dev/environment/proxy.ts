import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo, Socket } from "node:net";

import { createProxyServer } from "http-proxy-3";

import { API_PATH } from "../constants";

type ProxyOptions = { port: number; apiUrl: string; previewUrl: string };

export type RunningProxy = Awaited<ReturnType<typeof startProxy>>;

/** Serves the preview and the API from one origin, because the server sends no CORS headers. */
export async function startProxy({ port, apiUrl, previewUrl }: ProxyOptions) {
  const proxy = createProxyServer();
  const openSockets = new Set<Socket>();
  const apiSockets = new WeakSet<Socket>();
  let isApiConnected = true;

  /** Returns the request's upstream URL, or null after dropping its connection. */
  function routeRequest(request: IncomingMessage): string | null {
    if (!request.url?.startsWith(`${API_PATH}/`)) {
      apiSockets.delete(request.socket);
      return previewUrl;
    }
    if (!isApiConnected) {
      request.socket.destroy();
      return null;
    }
    apiSockets.add(request.socket);
    request.url = request.url.slice(API_PATH.length);
    return apiUrl;
  }

  // Without a listener, a page that closes mid-request would end the process.
  proxy.on("error", (_error, request) => request.socket.destroy());

  const server = createServer((request, response) => {
    const target = routeRequest(request);
    if (target) proxy.web(request, response, { target });
  });
  server.on("upgrade", (request, socket, head) => {
    const target = routeRequest(request);
    if (target) proxy.ws(request, socket, head, { target });
  });
  server.on("connection", (socket) => {
    openSockets.add(socket);
    socket.once("close", () => openSockets.delete(socket));
  });
  await once(server.listen(port, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Drops API requests and sockets, open and new, while the preview stays reachable. */
    disconnectApi() {
      isApiConnected = false;
      for (const socket of openSockets) if (apiSockets.has(socket)) socket.destroy();
    },
    reconnectApi() {
      isApiConnected = true;
    },
    async close() {
      for (const socket of openSockets) socket.destroy();
      await once(server.close(), "close");
    },
  };
}
