import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { freezeTime, logIn } from "../support/auth.js";
import { createTestUser, type TestUser } from "../support/factories.js";
import { runConcurrently } from "../support/repeat.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer({ TRUST_PROXY: "1" });
afterAll(server.close);

const FORWARDED_FOR = "X-Forwarded-For";
const failLogins = (user: TestUser, count: number) =>
  runConcurrently(count, () => logIn(server, user, "wrong"));

describe("sign-in rate limits", () => {
  it("checks at most ten of many concurrent wrong passwords", async () => {
    const responses = await failLogins(await createTestUser(server), 14);

    expect(responses.filter(({ status }) => status === 400)).toHaveLength(10);
  });

  it("says when to retry", async () => {
    const user = await createTestUser(server);
    freezeTime(Date.now());
    await failLogins(user, 10);

    const { body } = await logIn(server, user).expect(429).expect("Retry-After", "900");

    expect(body).toMatchObject({ code: "rate_limited", retryAfterSeconds: 900 });
  });

  it("allows attempts again after 15 minutes", async () => {
    const user = await createTestUser(server);
    await failLogins(user, 10);
    freezeTime(Date.now() + 15 * 60_000);

    await logIn(server, user).expect(200);
  });

  it("does not count successful sign-ins", async () => {
    const user = await createTestUser(server);
    await runConcurrently(10, () => logIn(server, user));

    await logIn(server, user).expect(200);
  });

  it("does not lock a user out because of failures from another address", async () => {
    const user = await createTestUser(server);
    await failLogins(user, 10);

    await logIn(server, user).set(FORWARDED_FOR, "192.0.2.1").expect(200);
  });

  it("limits the failures of one address across accounts", async () => {
    const user = await createTestUser(server);
    await runConcurrently(100, (index) =>
      logIn(server, { ...user, username: `unknown-${index}` }).set(FORWARDED_FOR, "192.0.2.2"),
    );

    await logIn(server, user).set(FORWARDED_FOR, "192.0.2.2").expect(429);
  });

  it("ignores X-Forwarded-For unless TRUST_PROXY is set", async () => {
    const directServer = await startTestServer();
    onTestFinished(directServer.close);
    const user = await createTestUser(directServer);
    await runConcurrently(10, () => logIn(directServer, user, "wrong"));

    await logIn(directServer, user).set(FORWARDED_FOR, "192.0.2.3").expect(429);
  });
});
