import { expect, type Page } from "@playwright/test";

import { generateTotpCode } from "./session";

export function getTab(page: Page, name: string) {
  return page.getByRole("tab", { name: new RegExp(`^${name}`) });
}

export async function expectUnreadCount(page: Page, unreadCount: number): Promise<void> {
  await expect(getTab(page, "Notifications")).toHaveAccessibleName(
    unreadCount > 0 ? `Notifications, ${unreadCount} unread` : "Notifications",
  );
}

export async function openSecurity(page: Page): Promise<void> {
  await getTab(page, "Settings").tap();
  await page.getByRole("button", { name: /^Security/ }).tap();
}

export async function signOut(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Sign out" }).tap();
  await expect(page.getByRole("heading", { name: "Sign out?" })).toBeVisible();
  await page.getByRole("button", { name: "Sign out" }).tap();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
}

/** Starts on the password step of the set-up, and returns the secret that the next step shows. */
export async function confirmSetupPassword(page: Page, password: string): Promise<string> {
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Continue" }).tap();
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
  await page.getByRole("button", { name: "Save password" }).tap();
}
