import { eq } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { twoFactorChallenges } from "../../src/database/schema/index.js";
import { encryptTotpSecret } from "../../src/modules/auth/totp.js";
import { createTwoFactorUser, freezeTime, generateTotpCode, logIn } from "../support/auth.js";
import { createTestUser, type TestUser } from "../support/factories.js";
import { getSortedStatuses, runConcurrently } from "../support/repeat.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

/** The SHA-1 test vector of RFC 6238. */
const RFC_SECRET = "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ";
const RFC_TIMESTAMP = 1_234_567_890_000;

const startChallenge = async (user: TestUser) =>
  (await logIn(server, user).expect(200)).body.challengeId;
const answerChallenge = (challengeId: string, code?: string) =>
  server.api.post("/auth/2fa").send({ challengeId, code });
const logInWithCode = async (user: TestUser, code?: string) =>
  answerChallenge(await startChallenge(user), code);

function createRfcUser() {
  freezeTime(RFC_TIMESTAMP);
  const totpSecret = encryptTotpSecret(server.config.secretKey, RFC_SECRET);
  return createTestUser(server, { twoFactorEnabled: true, totpSecret });
}

describe("sign-in with two-step verification", () => {
  it("returns a challenge and no token for the password alone", async () => {
    const { body } = await logIn(server, await createRfcUser());

    expect(body).toEqual({ twoFactorRequired: true, challengeId: expect.any(String) });
  });

  it.each(["005924", "005 924", " 005-924\n", "００５９２４"])(
    "accepts the code %j",
    async (code) => {
      const user = await createRfcUser();

      expect((await logInWithCode(user, code)).body).toMatchObject({ user: { id: user.id } });
    },
  );

  it.each([
    [-2, 400],
    [-1, 200],
    [1, 200],
    [2, 400],
  ])("answers a code that is %i steps away with %i", async (stepOffset, expectedStatus) => {
    const user = await createRfcUser();

    const { status } = await logInWithCode(user, generateTotpCode(RFC_SECRET, stepOffset));

    expect(status).toBe(expectedStatus);
  });

  it("accepts the correct code after a wrong one", async () => {
    const challengeId = await startChallenge(await createRfcUser());

    expect((await answerChallenge(challengeId, "123456")).body.code).toBe("invalid_code");
    await answerChallenge(challengeId, "005924").expect(200);
  });

  it("accepts a code once, also in concurrent sign-ins", async () => {
    const user = await createRfcUser();

    const responses = await runConcurrently(3, () => logInWithCode(user, "005924"));

    expect(getSortedStatuses(responses)).toEqual([200, 400, 400]);
  });

  it("ends a challenge after it succeeded", async () => {
    const challengeId = await startChallenge(await createRfcUser());
    await answerChallenge(challengeId, "005924").expect(200);

    const { body } = await answerChallenge(challengeId, generateTotpCode(RFC_SECRET, 1));

    expect(body.code).toBe("challenge_expired");
  });

  it("ends a challenge after five wrong codes", async () => {
    const challengeId = await startChallenge(await createRfcUser());
    await runConcurrently(5, () => answerChallenge(challengeId, "123456"));

    expect((await answerChallenge(challengeId, "005924")).body.code).toBe("challenge_expired");
  });

  it("rejects an expired challenge", async () => {
    const challengeId = await startChallenge(await createRfcUser());
    await server.database
      .update(twoFactorChallenges)
      .set({ expiresAt: new Date(0) })
      .where(eq(twoFactorChallenges.id, challengeId));

    expect((await answerChallenge(challengeId, "005924")).body.code).toBe("challenge_expired");
  });

  it("limits wrong codes per account across challenges", async () => {
    const user = await createRfcUser();
    await runConcurrently(10, () => logInWithCode(user, "123456"));

    expect((await logInWithCode(user, "005924")).body.code).toBe("rate_limited");
  });
});

describe("recovery codes", () => {
  it("accepts a recovery code once", async () => {
    const user = await createTwoFactorUser(server);

    expect((await logInWithCode(user, user.recoveryCodes[0])).status).toBe(200);
    expect((await logInWithCode(user, user.recoveryCodes[0])).body.code).toBe("invalid_code");
  });

  it("ignores case and separators", async () => {
    const user = await createTwoFactorUser(server);
    const typedCode = user.recoveryCodes[0]?.toUpperCase().replaceAll("-", " ");

    expect((await logInWithCode(user, typedCode)).status).toBe(200);
  });

  it("rejects the code of another user", async () => {
    const user = await createTwoFactorUser(server);
    const otherUser = await createTwoFactorUser(server);

    expect((await logInWithCode(user, otherUser.recoveryCodes[0])).body.code).toBe("invalid_code");
  });
});
