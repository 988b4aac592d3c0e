import { afterAll, describe, expect, it } from "vitest";
import { revokeUserSessions } from "../../src/modules/auth/sessions.service.js";
import { createTestUser } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

describe("socket sessions", () => {
  it.each(["unknown", undefined, { length: 1 }])("rejects the token %j", async (token) => {
    await expect(connectTestSocket(server, { accessToken: token as string })).rejects.toThrow(
      "unauthorized",
    );
  });

  it("closes the socket at sign-out", async () => {
    const user = await createTestUser(server);
    const { socket } = await connectTestSocket(server, user);

    await server.api.post("/auth/logout").send({ refreshToken: user.refreshToken });

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("closes the socket when a client of the database alone revokes the sessions", async () => {
    const user = await createTestUser(server);
    const { socket } = await connectTestSocket(server, user);

    await revokeUserSessions(server.database, user.id);

    await expect.poll(() => socket.connected).toBe(false);
  });
});
