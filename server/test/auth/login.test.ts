import { eq } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { users } from "../../src/database/schema/index.js";
import { hashPassword } from "../../src/modules/auth/passwords.js";
import { logIn } from "../support/auth.js";
import { createTestUser, deactivateTestUser } from "../support/factories.js";
import { countBlockedQueries } from "../support/test-database.js";
import { createApiClient, startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

describe("POST /auth/login", () => {
  it("returns an access token that identifies the user", async () => {
    const user = await createTestUser(server);

    const { body } = await logIn(server, user).expect(200);

    await createApiClient(server.url, body.accessToken).get("/me").expect(200, body.user);
  });

  it("returns only the public fields of the user", async () => {
    const user = await createTestUser(server);
    const { id, orgId, username, displayName, email } = user;

    const { body } = await logIn(server, user);

    expect(body.user).toEqual({
      id,
      orgId,
      username,
      displayName,
      email,
      avatarUrl: null,
      twoFactorEnabled: false,
    });
  });

  it.each([
    ["an email", { email: "name@example.com" }, " Name@Example.com "],
    ["a username", { username: "jürgen" }, "JÜRGEN "],
  ])("ignores case and outer spaces in %s", async (_kind, overrides, identifier) => {
    const { id, password } = await createTestUser(server, overrides);

    const { body } = await server.api.post("/auth/login").send({ identifier, password });

    expect(body).toMatchObject({ user: { id } });
  });

  it("accepts a password whose accents are composed differently", async () => {
    const user = await createTestUser(server, {
      passwordHash: await hashPassword("caf\u00e9 au lait"),
    });

    await logIn(server, user, "cafe\u0301 au lait").expect(200);
  });

  it("returns 400 for a wrong password", async () => {
    const { body } = await logIn(server, await createTestUser(server), "wrong").expect(400);

    expect(body.code).toBe("invalid_credentials");
  });

  it("answers an unknown account like a wrong password", async () => {
    const user = await createTestUser(server);
    const { status, body } = await logIn(server, user, "wrong");

    await logIn(server, { ...user, username: "unknown" }).expect(status, body);
  });

  it("rejects a password that is replaced during the sign-in", async () => {
    const user = await createTestUser(server);
    const passwordHash = await hashPassword("another password");

    const { response } = await server.database.transaction(async (transaction) => {
      await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
      const response = Promise.resolve(logIn(server, user));
      await expect.poll(() => countBlockedQueries(server.database)).toBe(1);
      return { response };
    });

    expect((await response).body.code).toBe("invalid_credentials");
  });

  it("rejects a deactivated user", async () => {
    const user = await createTestUser(server);
    await deactivateTestUser(server, user);

    expect((await logIn(server, user)).body.code).toBe("invalid_credentials");
  });
});
