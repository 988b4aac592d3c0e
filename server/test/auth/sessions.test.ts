import { eq } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { sessions } from "../../src/database/schema/index.js";
import { createOtherSession } from "../support/auth.js";
import { createTestUser, deactivateTestUser, type TestUser } from "../support/factories.js";
import { createApiClient, startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

const refresh = ({ refreshToken }: { refreshToken: string }) =>
  server.api.post("/auth/refresh").send({ refreshToken });
const logOut = ({ refreshToken }: { refreshToken: string }) =>
  server.api.post("/auth/logout").send({ refreshToken });

async function expireToken(user: TestUser, column: "accessExpiresAt" | "refreshExpiresAt") {
  await server.database
    .update(sessions)
    .set({ [column]: new Date(0) })
    .where(eq(sessions.userId, user.id));
}

describe("access tokens", () => {
  it("rejects an expired token", async () => {
    const user = await createTestUser(server);
    await expireToken(user, "accessExpiresAt");

    await user.api.get("/me").expect(401);
  });

  it("rejects the token of a deactivated user", async () => {
    const user = await createTestUser(server);
    await deactivateTestUser(server, user);

    await user.api.get("/me").expect(401);
  });

  it("rejects a refresh token in place of an access token", async () => {
    const { refreshToken } = await createTestUser(server);

    await createApiClient(server.url, refreshToken).get("/me").expect(401);
  });

  it("stores neither token in plain text", async () => {
    const { accessToken, refreshToken } = await createTestUser(server);

    const storedText = JSON.stringify(await server.database.select().from(sessions));

    expect(storedText).not.toContain(accessToken);
    expect(storedText).not.toContain(refreshToken);
  });
});

describe("POST /auth/refresh", () => {
  it("replaces an expired access token", async () => {
    const user = await createTestUser(server);
    await expireToken(user, "accessExpiresAt");

    const { body } = await refresh(user).expect(200);

    await createApiClient(server.url, body.accessToken).get("/me").expect(200);
  });

  it("accepts the same token again after responses were lost", async () => {
    const user = await createTestUser(server);
    await refresh(user);
    await refresh(user);

    const { body } = await refresh(user).expect(200);

    await refresh(body).expect(200);
  });

  it("rejects a token once its successor has been used", async () => {
    const user = await createTestUser(server);
    const { body: successor } = await refresh(user);
    await refresh(successor);

    await refresh(user).expect(401);
  });

  it("rejects an expired token", async () => {
    const user = await createTestUser(server);
    await expireToken(user, "refreshExpiresAt");

    await refresh(user).expect(401);
  });

  it("rejects the token of a deactivated user", async () => {
    const user = await createTestUser(server);
    await deactivateTestUser(server, user);

    await refresh(user).expect(401);
  });
});

describe("POST /auth/logout", () => {
  it("revokes both tokens", async () => {
    const user = await createTestUser(server);

    await logOut(user).expect(204);

    await user.api.get("/me").expect(401);
    await refresh(user).expect(401);
  });

  it("ends the session when the last refresh response was lost", async () => {
    const user = await createTestUser(server);
    const { body: lostSession } = await refresh(user);

    await logOut(user);

    await refresh(lostSession).expect(401);
  });

  it("keeps the user's other sessions", async () => {
    const user = await createTestUser(server);
    const otherSession = await createOtherSession(server, user);

    await logOut(user);

    await otherSession.api.get("/me").expect(200);
  });

  it("succeeds for an unknown token", async () => {
    await logOut({ refreshToken: "unknown" }).expect(204);
  });
});
