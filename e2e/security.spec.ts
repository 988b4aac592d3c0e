import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { getTab } from "./support/navigation";
import {
  confirmSetupCode,
  confirmSetupPassword,
  openSecurity,
  signOut,
  submitPasswordChange,
  submitRecoveryCode,
} from "./support/security";
import { signIn, submitSignInForm } from "./support/session";

const { maya, tomas } = DEMO_LOGINS;

test("a recovery code from turning on two-step verification signs in once", async ({ page }) => {
  await signIn(page, maya);
  await openSecurity(page);
  await tapButton(page, "Set up two-step verification");
  const secret = await confirmSetupPassword(page, maya.password);
  const [recoveryCode] = await confirmSetupCode(page, secret);
  await tapButton(page, "I’ve saved them");
  await expect(page.getByRole("heading", { name: "Two-step verification is on" })).toBeVisible();
  await tapButton(page, "Back");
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
  await tapButton(page, "Turn off two-step verification");
  await page.getByLabel("Password", { exact: true }).fill(tomas.password);
  await submitRecoveryCode(page, tomas.recoveryCodes[0], "Turn off");
  await expect(page.getByRole("heading", { name: "Two-step verification is off" })).toBeVisible();
  await tapButton(page, "Back");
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
  await tapButton(page, "Change password");

  await submitPasswordChange(page, maya.password, newPassword);

  await expect(otherPage.getByText("Your session has ended")).toBeVisible();
  await submitSignInForm(otherPage, maya.username, newPassword);
  await expect(otherPage.getByRole("heading", { name: "My Issues" })).toBeVisible();
  const userResponse = page.waitForResponse("**/api/me");
  await page.reload();
  expect((await userResponse).status()).toBe(200);
});
