import { DEMO_LOGINS } from "../dev/sample-data/logins";
import {
  confirmSetupCode,
  confirmSetupPassword,
  getTab,
  openSecurity,
  signOut,
  submitPasswordChange,
} from "./support/account-screens";
import { expect, test } from "./support/fixtures";
import { signIn } from "./support/session";
import { submitSignInForm } from "./support/sign-in-form";

const { maya, tomas } = DEMO_LOGINS;

async function submitRecoveryCode(page, recoveryCode, buttonName) {
  await page.getByRole("button", { name: "Use a recovery code" }).tap();
  await page.getByLabel("Recovery code").fill(recoveryCode);
  await page.getByRole("button", { name: buttonName, exact: true }).tap();
}

test("a recovery code from turning on two-step verification signs in once", async ({ page }) => {
  await signIn(page, maya);
  await openSecurity(page);
  await page.getByRole("button", { name: "Set up two-step verification" }).tap();
  const secret = await confirmSetupPassword(page, maya.password);
  const [recoveryCode] = await confirmSetupCode(page, secret);
  await page.getByRole("button", { name: "I’ve saved them" }).tap();
  await expect(page.getByRole("heading", { name: "Two-step verification is on" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).tap();
  await signOut(page);

  await submitSignInForm(page, maya.username, maya.password);
  await submitRecoveryCode(page, recoveryCode, "Verify");
  await getTab(page, "Settings").tap();
  await expect(page.getByText("Two-step on")).toBeVisible();
  await signOut(page);

  await submitSignInForm(page, maya.username, maya.password);
  await submitRecoveryCode(page, recoveryCode, "Verify");
  await expect(page.getByText("That code isn’t right. Check it and try again.")).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
});

test("turning off two-step verification makes the password enough", async ({ page }) => {
  await signIn(page, tomas);
  await openSecurity(page);
  await page.getByRole("button", { name: "Turn off two-step verification" }).tap();
  await page.getByLabel("Password", { exact: true }).fill(tomas.password);
  await submitRecoveryCode(page, tomas.recoveryCodes[0], "Turn off");
  await expect(page.getByRole("heading", { name: "Two-step verification is off" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).tap();
  await signOut(page);

  await submitSignInForm(page, tomas.username, tomas.password);

  await expect(page.getByRole("heading", { name: "My Issues" })).toBeVisible();
});

test("a password change signs out another device and keeps this one", async ({
  page,
  openDevice,
}) => {
  const newPassword = "correct horse battery";
  await signIn(page, maya);
  const { page: otherPage } = await openDevice(maya);
  await openSecurity(page);
  await page.getByRole("button", { name: "Change password" }).tap();

  await submitPasswordChange(page, maya.password, newPassword);

  await expect(otherPage.getByText("Your session has ended")).toBeVisible();
  await submitSignInForm(otherPage, maya.username, newPassword);
  await expect(otherPage.getByRole("heading", { name: "My Issues" })).toBeVisible();
  const userResponse = page.waitForResponse("**/api/me");
  await page.reload();
  expect((await userResponse).status()).toBe(200);
});
