import { URI } from "otpauth";
import { afterAll, describe, expect, it } from "vitest";
import { users } from "../../src/database/schema/index.js";
import { createTwoFactorUser, generateTotpCode, logIn, setUpTwoFactor } from "../support/auth.js";
import { createTestUser, type TestUser } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

const setUp = (user: TestUser, password = user.password) =>
  user.api.post("/auth/2fa/setup").send({ password });
const enable = (user: TestUser, code: string) => user.api.post("/auth/2fa/enable").send({ code });
const disable = (user: TestUser, code?: string, password = user.password) =>
  user.api.post("/auth/2fa/disable").send({ password, code });

describe("POST /auth/2fa/setup", () => {
  it("returns a URI that names the secret and the account", async () => {
    const user = await createTestUser(server);

    const { body } = await setUp(user).expect(200);

    const totp = URI.parse(body.otpauthUri);
    expect([totp.issuer, totp.label, totp.secret.base32]).toEqual([
      "Tessera",
      user.email,
      body.secret,
    ]);
  });

  it("returns 400 for a wrong password", async () => {
    const { body } = await setUp(await createTestUser(server), "wrong").expect(400);

    expect(body.code).toBe("invalid_password");
  });

  it("leaves sign-in unchanged when the set-up is abandoned", async () => {
    const user = await createTestUser(server);
    await setUp(user).expect(200);

    expect((await logIn(server, user)).body).toHaveProperty("accessToken");
  });

  it("does not replace an active secret", async () => {
    const user = await createTwoFactorUser(server);

    expect((await setUp(user)).body.code).toBe("two_factor_already_enabled");
    await disable(user, generateTotpCode(user.secret, 1)).expect(204);
  });

  it("does not store the secret in plain text", async () => {
    const secret = await setUpTwoFactor(await createTestUser(server));

    expect(JSON.stringify(await server.database.select().from(users))).not.toContain(secret);
  });
});

describe("POST /auth/2fa/enable", () => {
  it("turns two-step verification on", async () => {
    const user = await createTwoFactorUser(server);

    expect((await user.api.get("/me")).body.twoFactorEnabled).toBe(true);
  });

  it("returns ten different recovery codes", async () => {
    const { recoveryCodes } = await createTwoFactorUser(server);

    expect(new Set(recoveryCodes).size).toBe(10);
  });

  it("does not return recovery codes a second time", async () => {
    const user = await createTwoFactorUser(server);

    await enable(user, generateTotpCode(user.secret, 1)).expect(409);
  });

  it("rejects a code of a superseded set-up", async () => {
    const user = await createTestUser(server);
    const firstSecret = await setUpTwoFactor(user);
    await setUpTwoFactor(user);

    expect((await enable(user, generateTotpCode(firstSecret))).body.code).toBe("invalid_code");
  });

  it("rejects a code before any set-up", async () => {
    expect((await enable(await createTestUser(server), "123456")).body.code).toBe("invalid_code");
  });
});

describe("POST /auth/2fa/disable", () => {
  it("turns two-step verification off with a recovery code", async () => {
    const user = await createTwoFactorUser(server);

    await disable(user, user.recoveryCodes[0]).expect(204);

    expect((await logIn(server, user)).body).toHaveProperty("accessToken");
  });

  it("does not use up the code when the password is wrong", async () => {
    const user = await createTwoFactorUser(server);

    expect((await disable(user, user.recoveryCodes[0], "wrong")).body.code).toBe(
      "invalid_password",
    );
    await disable(user, user.recoveryCodes[0]).expect(204);
  });

  it("returns 400 for a wrong code", async () => {
    const { body } = await disable(await createTwoFactorUser(server), "wrong").expect(400);

    expect(body.code).toBe("invalid_code");
  });

  it("invalidates the recovery codes", async () => {
    const user = await createTwoFactorUser(server);
    await disable(user, user.recoveryCodes[0]);
    await enable(user, generateTotpCode(await setUpTwoFactor(user))).expect(200);

    await disable(user, user.recoveryCodes[1]).expect(400);
  });

  it("returns 409 when two-step verification is off", async () => {
    const { body } = await disable(await createTestUser(server), "123456").expect(409);

    expect(body.code).toBe("two_factor_not_enabled");
  });
});
