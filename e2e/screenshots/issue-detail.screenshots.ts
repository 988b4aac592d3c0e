import { randomUUID } from "node:crypto";

import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { getSampleId } from "../../dev/sample-data/sample-id";
import { captureScreen } from "../support/capture-screen";
import { getButton, getOfflineBanner, tapButton, tapRadio } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { getTitleButton, getTitleInput, waitUntilStored } from "../support/issue-screens";
import { failRequests, getIssuePath, stallRequests } from "../support/requests";
import { storeSession } from "../support/session";

const ISSUE_ID = getSampleId("issue", "OPS-42");
const TITLE = "Invoice webhook retries charge customers twice";
const LONG_TITLE =
  "請求書のウェブフックが二重に課金される — Повторные запросы списывают деньги дважды 🚀 Donaudampfschifffahrtsgesellschaftskapitänsmütze <b>x</b> & <script>";

test("issue detail and its sheets", async ({ page }) => {
  await storeSession(page, DEMO_LOGINS.maya);
  await page.goto("/issues/OPS-42");
  await expect(page.getByText("1 of 2", { exact: true })).toBeVisible();
  await captureScreen(page, "issue-detail");

  for (const field of ["Assignee", "Labels"]) {
    await tapButton(page, new RegExp(`^${field}:`));
    await captureScreen(page, `issue-detail-${field.toLowerCase()}`);
    await tapButton(page, "Close");
  }

  await tapButton(page, "More actions");
  await captureScreen(page, "issue-detail-menu");
  await tapButton(page, /^Move to board/);
  await captureScreen(page, "issue-detail-move");
  await tapRadio(page, "Platform");

  await tapButton(page, "Add link");
  await captureScreen(page, "issue-detail-link-relation");
  await tapButton(page, "Is blocked by");
  await expect(getButton(page, /OPS-44$/)).toBeVisible();
  await captureScreen(page, "issue-detail-link-search");
  await page.getByRole("searchbox").fill("UTF-8");
  await expect(page.getByText("No issue matches")).toBeVisible();
  await captureScreen(page, "issue-detail-link-no-match");
});

test("title editor", async ({ page, createApi }) => {
  await storeSession(page, DEMO_LOGINS.maya);
  await page.goto("/issues/OPS-42");
  await getTitleButton(page, TITLE).tap();
  await getTitleInput(page).fill(`${TITLE} after a timeout`);
  await captureScreen(page, "issue-detail-title");

  const api = await createApi(DEMO_LOGINS.dev);
  await api.patch(`/issues/${ISSUE_ID}`, { title: "Webhook retries double-charge customers" });
  await expect(page.getByText("Changed by someone else")).toBeVisible();
  await captureScreen(page, "issue-detail-title-conflict");
  await tapButton(page, "View");
  await captureScreen(page, "issue-detail-title-theirs");

  await page.reload();
  await expect(page.getByText("Your new title isn’t saved")).toBeVisible();
  await captureScreen(page, "issue-detail-title-draft");
});

test("long and non-Latin text on a sub-issue", async ({ page, createApi }) => {
  const api = await createApi(DEMO_LOGINS.maya);
  const { labels } = await api.getProject("OPS");
  const issuePath = getIssuePath("OPS-46");
  await api.patch(issuePath, { title: LONG_TITLE, labelIds: labels.map(({ id }) => id) });
  const links = { "WEB-118": "is_duplicated_by", "OPS-18": "is_blocked_by", "APP-7": "relates_to" };
  for (const [key, relation] of Object.entries(links)) {
    const toIssueId = getSampleId("issue", key);
    await api.post(`${issuePath}/links`, { id: randomUUID(), toIssueId, relation });
  }

  await storeSession(page, DEMO_LOGINS.maya);
  await page.goto("/issues/OPS-46");
  await expect(page.getByText("Is duplicated by")).toBeVisible();
  await captureScreen(page, "issue-detail-long-text");
  await captureScreen(
    page,
    "issue-detail-links",
    page.getByRole("heading", { name: "Linked tickets" }),
  );
});

test("an issue without values", async ({ page }) => {
  await storeSession(page, DEMO_LOGINS.maya);
  await page.goto("/issues/WEB-111");
  await expect(page.getByRole("heading", { name: "Linked tickets" })).toBeVisible();
  await captureScreen(page, "issue-detail-empty");
});

test("offline", async ({ page, network }) => {
  await storeSession(page, DEMO_LOGINS.maya);
  await page.goto("/issues/OPS-42");
  await waitUntilStored(page, "getIssue", ISSUE_ID);
  network.disconnect();
  await expect(getOfflineBanner(page)).toBeVisible();
  await captureScreen(page, "issue-detail-offline");

  await page.goto("/issues/OPS-18");
  await expect(page.getByText("Details aren’t available offline")).toBeVisible();
  await captureScreen(page, "issue-detail-offline-row");

  await page.goto("/issues/OPS-44");
  await expect(page.getByText("This issue isn’t on your phone yet")).toBeVisible();
  await captureScreen(page, "issue-detail-offline-uncached");
});

test("loading, failed and gone", async ({ page }) => {
  await stallRequests(page, "**/issues?search=OPS-45");
  await failRequests(page, `**/issues/${ISSUE_ID}`);

  await storeSession(page, DEMO_LOGINS.maya);
  await page.goto("/issues/OPS-45");
  await expect(page.getByRole("progressbar", { name: "Loading issue" })).toBeVisible();
  await captureScreen(page, "issue-detail-loading");

  await page.goto("/issues/OPS-42");
  await expect(page.getByText("Couldn’t load the details")).toBeVisible();
  await captureScreen(page, "issue-detail-failed");

  await page.goto("/issues/OPS-999");
  await expect(page.getByText("OPS-999 isn’t available")).toBeVisible();
  await captureScreen(page, "issue-detail-gone");
});
