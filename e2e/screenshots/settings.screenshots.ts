import type { Page } from "@playwright/test";
import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { captureScreen } from "../support/capture-screen";
import { tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { getTab } from "../support/navigation";
import { stallRequests } from "../support/requests";
import {
  confirmSetupCode,
  confirmSetupPassword,
  openSecurity,
  submitPasswordChange,
  submitRecoveryCode,
} from "../support/security";
import { signIn } from "../support/session";

const PREFS_URL = "**/api/notification-prefs";
const { maya, tomas } = DEMO_LOGINS;

async function openSettings(page: Page) {
  await signIn(page, maya);
  await getTab(page, "Settings").tap();
}

test("settings, sign-out and offline", async ({ page, network }) => {
  await openSettings(page);
  await page.getByRole("switch", { name: "Comments" }).tap();
  await captureScreen(page, "settings");
  await tapButton(page, "Sign out");
  await captureScreen(page, "settings-sign-out");
  await tapButton(page, "Cancel");

  network.disconnect();
  await expect(page.getByRole("switch", { name: "Comments" })).toBeDisabled();
  await captureScreen(page, "settings-offline");
  await openSecurity(page);
  await captureScreen(page, "security-offline");
});

test("preferences loading and error", async ({ page }) => {
  const failStalledRequests = await stallRequests(page, PREFS_URL);
  await openSettings(page);
  await captureScreen(page, "settings-loading");

  failStalledRequests();
  await expect(page.getByText("Couldn’t load your choices")).toBeVisible();
  await captureScreen(page, "settings-error");
});

test("password change", async ({ page }) => {
  await signIn(page, maya);
  await openSecurity(page);
  await captureScreen(page, "security-off");
  await tapButton(page, "Change password");
  await captureScreen(page, "security-password");
  await submitPasswordChange(page, "", "short");
  await captureScreen(page, "security-password-invalid");
});

test("turning on two-step verification", async ({ page }) => {
  await signIn(page, maya);
  await openSecurity(page);
  await tapButton(page, "Set up two-step verification");
  await captureScreen(page, "security-setup-password");
  const secret = await confirmSetupPassword(page, maya.password);
  await captureScreen(page, "security-setup-code");
  await page.getByLabel("6-digit code").fill("000000");
  await captureScreen(page, "security-setup-code-refused", page.getByText("That code isn’t right"));
  await confirmSetupCode(page, secret);
  await captureScreen(page, "security-recovery-codes");
  await tapButton(page, "Back");
  await captureScreen(page, "security-recovery-codes-leave");
  await tapButton(page, "Leave");
  await captureScreen(page, "security-on");
});

test("turning off two-step verification", async ({ page }) => {
  await signIn(page, tomas);
  await openSecurity(page);
  await tapButton(page, "Turn off two-step verification");
  await captureScreen(page, "security-turn-off");
  await page.getByLabel("Password", { exact: true }).fill("not the password");
  await submitRecoveryCode(page, tomas.recoveryCodes[0], "Turn off");
  await expect(page.getByText("That password isn’t right.")).toBeVisible();
  await captureScreen(page, "security-turn-off-refused");
});
