import { TOTP } from "otpauth";
import { onTestFinished, vi } from "vitest";
import { createSession } from "../../src/modules/auth/sessions.service.js";
import { createTestUser, type TestUser } from "./factories.js";
import { createApiClient, type TestServer } from "./test-server.js";

/** `stepOffset` 1 gives the next code, which is accepted after the current one has been used. */
export function generateTotpCode(secret: string, stepOffset = 0) {
  return new TOTP({ secret }).generate({ timestamp: Date.now() + stepOffset * 30_000 });
}

/** Stops `Date` until the test ends. Timers and PostgreSQL's clock keep running. */
export function freezeTime(timestamp: number) {
  vi.useFakeTimers({ toFake: ["Date"], now: timestamp });
  onTestFinished(() => void vi.useRealTimers());
}

export async function setUpTwoFactor(user: TestUser): Promise<string> {
  const response = await user.api
    .post("/auth/2fa/setup")
    .send({ password: user.password })
    .expect(200);
  return response.body.secret;
}

export async function createTwoFactorUser(server: TestServer) {
  const user = await createTestUser(server);
  const secret = await setUpTwoFactor(user);
  const response = await user.api
    .post("/auth/2fa/enable")
    .send({ code: generateTotpCode(secret) })
    .expect(200);
  return { ...user, secret, recoveryCodes: response.body.recoveryCodes as string[] };
}

export function logIn({ api }: Pick<TestServer, "api">, user: TestUser, password = user.password) {
  return api.post("/auth/login").send({ identifier: user.username, password });
}

/** Signs `user` in on a second device. */
export async function createOtherSession(server: TestServer, user: TestUser) {
  const session = await createSession(server.database, user.id);
  return { ...session, api: createApiClient(server.url, session.accessToken) };
}
