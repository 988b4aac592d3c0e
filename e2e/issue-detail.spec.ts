import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { getSampleId } from "../dev/sample-data/sample-id";
import { getButton, getOfflineBanner, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  getTitleButton,
  getTitleInput,
  selectFieldOption,
  waitUntilStored,
} from "./support/issue-screens";
import { getIssueRow } from "./support/my-issues";
import { signIn, submitSignInForm } from "./support/session";

const ISSUE_ID = getSampleId("issue", "OPS-42");
const TITLE = "Invoice webhook retries charge customers twice";

test("acceptance check 12: a cached issue is readable offline and cannot be edited", async ({
  page,
  network,
}) => {
  await signIn(page, DEMO_LOGINS.maya);
  await waitUntilStored(page, "getIssue", ISSUE_ID);
  await waitUntilStored(page, "listIssueComments", ISSUE_ID);
  network.disconnect();
  await page.reload();

  await getIssueRow(page, "OPS-42").tap();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(page.getByText("without an idempotency key")).toBeVisible();
  await expect(page.getByText("The spike lines up with the outage")).toBeAttached();
  for (const name of [/^Title:/, /^Status:/, /^Labels:/, "Edit description", "Add link", "Send"]) {
    await expect(getButton(page, name)).toBeDisabled();
  }
  await expect(page.getByRole("switch", { name: "Follow" })).toBeDisabled();
});

test("a link opens its issue after sign-in, and Back leads to My Issues", async ({ page }) => {
  await page.goto("/issues/OPS-42");

  await submitSignInForm(page, DEMO_LOGINS.maya.username, DEMO_LOGINS.maya.password);

  await expect(getTitleButton(page, TITLE)).toBeVisible();
  await tapButton(page, "Back");
  await expect(page.getByRole("heading", { name: "My Issues" })).toBeVisible();
});

test("an expired session returns to Sign-in and then to the same issue and draft", async ({
  page,
  backend,
  createApi,
}) => {
  await signIn(page, DEMO_LOGINS.maya);
  await getIssueRow(page, "OPS-42").tap();
  await getTitleButton(page, TITLE).tap();
  await getTitleInput(page).fill("Typed before the session ended");
  await backend.runQuery("delete from sessions");
  // The event of this edit makes the app send a request with its revoked token.
  const teammateApi = await createApi(DEMO_LOGINS.dev);
  await teammateApi.patch(`/issues/${ISSUE_ID}`, { priority: "low" });
  await expect(page.getByText("Your session has ended", { exact: true })).toBeVisible();

  await submitSignInForm(page, DEMO_LOGINS.maya.username, DEMO_LOGINS.maya.password);

  await getTitleButton(page, TITLE).tap();
  await expect(getTitleInput(page)).toHaveValue("Typed before the session ended");
});

test("one user's priority and another's due date both stay", async ({ page, createApi }) => {
  const teammateApi = await createApi(DEMO_LOGINS.dev);
  await signIn(page, DEMO_LOGINS.maya, "OPS-42");
  // The teammate's write lands between the tap and the arrival of its request.
  await page.route(`**/issues/${ISSUE_ID}`, async (route) => {
    if (route.request().method() === "PATCH") {
      await teammateApi.patch(`/issues/${ISSUE_ID}`, { dueDate: "2099-03-01" });
    }
    await route.continue();
  });

  await selectFieldOption(page, "Priority", "Low");

  await expect(getButton(page, "Due date: Mar 1, 2099")).toBeVisible();
  expect(await teammateApi.getIssue("OPS-42")).toMatchObject({
    priority: "low",
    dueDate: "2099-03-01",
  });
});

test("a link added by search reads in reverse from the other issue", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya, "OPS-42");
  await tapButton(page, "Add link");
  await tapButton(page, "Duplicates");
  await page.getByRole("searchbox").fill("signing keys");
  await tapButton(page, /, WEB-118$/);

  await tapButton(page, /^Duplicates, WEB-118/);

  await expect(getButton(page, /^Is duplicated by, OPS-42/)).toBeVisible();
});

test("assigning an issue to me turns Follow on", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.sam, "WEB-111");
  await expect(page.getByRole("switch", { name: "Follow" })).not.toBeChecked();

  await selectFieldOption(page, "Assignee", "Me");

  await expect(page.getByRole("switch", { name: "Follow" })).toBeChecked();
});
