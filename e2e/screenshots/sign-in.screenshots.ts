import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { submitRecoveryCode } from "../support/security";
import { signIn, submitSignInForm } from "../support/session";

test("credentials", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("@example.com")).toBeVisible();
  await captureScreen(page, "sign-in");

  await submitSignInForm(page, DEMO_LOGINS.maya.email, "wrong-password");
  await expect(page.getByText("isn’t right")).toBeVisible();
  await captureScreen(page, "sign-in-failed");
});

test("code step", async ({ page }) => {
  await page.goto("/");
  await submitSignInForm(page, DEMO_LOGINS.tomas.email, DEMO_LOGINS.tomas.password);
  await page.getByLabel("6-digit code").fill("481");
  await captureScreen(page, "sign-in-code");

  await submitRecoveryCode(page, "abcde-fghjk", "Verify");
  await expect(page.getByText("isn’t right")).toBeVisible();
  await captureScreen(page, "sign-in-recovery-code");
});

test("expired session", async ({ page, backend }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await backend.runQuery("delete from sessions");
  await page.reload();
  await expect(page.getByText("Your session has ended")).toBeVisible();
  await captureScreen(page, "sign-in-expired");
});
