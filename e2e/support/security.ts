import { expect, type Page } from "@playwright/test";
import { tapButton } from "./controls";
import { getTab } from "./navigation";
import { generateTotpCode } from "./session";

export async function openSecurity(page: Page): Promise<void> {
  await getTab(page, "Settings").tap();
  await tapButton(page, /^Security/);
}

export async function signOut(page: Page): Promise<void> {
  await tapButton(page, "Sign out");
  await expect(page.getByRole("heading", { name: "Sign out?" })).toBeVisible();
  await tapButton(page, "Sign out");
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
}

/** Starts on the password step of the set-up, and returns the secret that the next step shows. */
export async function confirmSetupPassword(page: Page, password: string): Promise<string> {
  await page.getByLabel("Password", { exact: true }).fill(password);
  await tapButton(page, "Continue");
  const secret = await page.getByText(/^([A-Z2-7]{4}\s?){8}$/).innerText();
  return secret.replace(/\s/g, "");
}

/** Starts on the authenticator step of the set-up, and returns the recovery codes. */
export async function confirmSetupCode(page: Page, secret: string): Promise<string[]> {
  await page.getByLabel("6-digit code").fill(generateTotpCode(secret));
  const codes = page.getByRole("list", { name: "Recovery codes" }).getByRole("listitem");
  await expect(codes).toHaveCount(10);
  return codes.allInnerTexts();
}

export async function submitPasswordChange(
  page: Page,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  await page.getByLabel("Current password").fill(currentPassword);
  await page.getByLabel("New password").fill(newPassword);
  await tapButton(page, "Save password");
}

export async function submitRecoveryCode(page: Page, recoveryCode: string, buttonName: string) {
  await tapButton(page, "Use a recovery code");
  await page.getByLabel("Recovery code").fill(recoveryCode);
  await tapButton(page, buttonName);
}
