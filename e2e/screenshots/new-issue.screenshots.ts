import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { captureScreen } from "../support/capture-screen";
import { tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { getTitleInput, openNewIssue, selectFieldOption } from "../support/issue-screens";
import { failRequests } from "../support/requests";
import { signIn } from "../support/session";

const TITLE = "Retry failed exports with a growing delay";

test("new issue", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await openNewIssue(page);
  await captureScreen(page, "new-issue-empty");

  await selectFieldOption(page, "Project", "Operations");
  await getTitleInput(page).fill(TITLE);
  await captureScreen(page, "new-issue");

  await getTitleInput(page).fill("Ошибка входа: 請求書が二重に課金される. ".repeat(8));
  await captureScreen(page, "new-issue-too-long");

  await tapButton(page, "Cancel");
  await captureScreen(page, "new-issue-discard");
});

test("new issue that cannot be created", async ({ page, network }) => {
  await failRequests(page, "**/issues");
  await signIn(page, DEMO_LOGINS.maya);
  await openNewIssue(page);
  await getTitleInput(page).fill(TITLE);
  await tapButton(page, "Create");
  await expect(page.getByText("Couldn’t create the issue")).toBeVisible();
  await captureScreen(page, "new-issue-failed");

  network.disconnect();
  await expect(page.getByText("Your text is kept")).toBeVisible();
  await captureScreen(page, "new-issue-offline");

  await selectFieldOption(page, "Project", "Research");
  await captureScreen(page, "new-issue-no-boards");
});

test("new sub-issue", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya, "OPS-42");
  await tapButton(page, "Add sub-issue");
  await captureScreen(page, "new-issue-sub-issue");
});

test("new issue without a project", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.noor);
  await openNewIssue(page);
  await captureScreen(page, "new-issue-no-projects");
});
