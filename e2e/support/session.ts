import { expect, type APIRequestContext, type Page } from "@playwright/test";
import { TOTP } from "otpauth";

import type { Session, TwoFactorChallenge } from "@/api/generated";

import { API_PATH, PREVIEW_SESSION_KEY } from "../../dev/constants";
import { tapButton } from "./controls";
import { openIssue } from "./navigation";
import { sendRequest } from "./send-request";

export type Login = { username: string; password: string; totpSecret?: string };

/** The server accepts each code once, so an account can sign in once per 30 seconds with it. */
export function generateTotpCode(secret: string): string {
  return new TOTP({ secret }).generate();
}

export async function createSession(
  request: APIRequestContext,
  apiUrl: string,
  { username, password, totpSecret }: Login,
): Promise<Session> {
  const reply = await sendRequest<Session | TwoFactorChallenge>(request, `${apiUrl}/auth/login`, {
    method: "POST",
    data: { identifier: username, password },
  });
  if (!("challengeId" in reply)) return reply;

  if (!totpSecret) throw new Error(`Login ${username} needs a totpSecret`);
  return sendRequest<Session>(request, `${apiUrl}/auth/2fa`, {
    method: "POST",
    data: { challengeId: reply.challengeId, code: generateTotpCode(totpSecret) },
  });
}

/** Stores a session for the app's next launch. */
export async function storeSession(page: Page, login: Login): Promise<Session> {
  const session = await createSession(page.request, API_PATH, login);

  // Any document of the preview's origin gives access to its localStorage.
  await page.goto(`${API_PATH}/health`);
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: PREVIEW_SESSION_KEY,
    value: JSON.stringify(session),
  });
  return session;
}

/** Skips the sign-in form and waits for My Issues. With issueKey, then opens that issue. */
export async function signIn(page: Page, login: Login, issueKey?: string): Promise<Session> {
  const session = await storeSession(page, login);
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "My Issues" })).toBeVisible();
  if (issueKey) await openIssue(page, issueKey);
  return session;
}

export async function submitSignInForm(page: Page, identifier: string, password: string) {
  await page.getByLabel("Email or username").fill(identifier);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await tapButton(page, "Sign in");
}
