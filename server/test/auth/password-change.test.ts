import { afterAll, describe, expect, it } from "vitest";
import { createOtherSession, createTwoFactorUser, logIn } from "../support/auth.js";
import { createTestUser, type TestUser } from "../support/factories.js";
import { runConcurrently } from "../support/repeat.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

const NEW_PASSWORD = "0123456789";

function changePassword(user: TestUser, overrides = {}) {
  return user.api
    .post("/auth/password")
    .send({ currentPassword: user.password, newPassword: NEW_PASSWORD, ...overrides });
}

describe("POST /auth/password", () => {
  it("replaces the password", async () => {
    const user = await createTestUser(server);

    await changePassword(user).expect(204);

    await logIn(server, user).expect(400);
    await logIn(server, user, NEW_PASSWORD).expect(200);
  });

  it("returns 400 for a wrong current password", async () => {
    const user = await createTestUser(server);

    const { body } = await changePassword(user, { currentPassword: "wrong" }).expect(400);

    expect(body.code).toBe("invalid_password");
  });

  it.each([9, 257])("rejects a new password of %i characters", async (length) => {
    const user = await createTestUser(server);

    const { body } = await changePassword(user, { newPassword: "x".repeat(length) }).expect(400);

    expect(body.message).toContain("body.newPassword");
  });

  it("ends the other sessions and keeps the caller's", async () => {
    const user = await createTestUser(server);
    const otherSession = await createOtherSession(server, user);

    await changePassword(user);

    await otherSession.api.get("/me").expect(401);
    await user.api.get("/me").expect(200);
  });

  it("closes the sockets of the other sessions only", async () => {
    const user = await createTestUser(server);
    const own = await connectTestSocket(server, user);
    const other = await connectTestSocket(server, await createOtherSession(server, user));

    await changePassword(user);

    await expect.poll(() => other.socket.connected).toBe(false);
    expect(own.socket.connected).toBe(true);
  });

  it("ends a sign-in that is waiting for its code", async () => {
    const user = await createTwoFactorUser(server);
    const { challengeId } = (await logIn(server, user)).body;

    await changePassword(user);

    await server.api
      .post("/auth/2fa")
      .send({ challengeId, code: user.recoveryCodes[0] })
      .expect(400);
  });

  it("limits wrong current passwords", async () => {
    const user = await createTestUser(server);
    await runConcurrently(10, () => changePassword(user, { currentPassword: "wrong" }));

    await changePassword(user).expect(429);
  });
});
