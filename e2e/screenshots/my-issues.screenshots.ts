import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { captureScreen, disableLongTimers } from "../support/capture-screen";
import { getOfflineBanner, tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { longPress, swipe } from "../support/gestures";
import { applyFilterChips, getIssueRow, getSearchField } from "../support/my-issues";
import { failRequests, getIssuePath, stallRequests } from "../support/requests";
import { signIn } from "../support/session";

const ISSUE_LIST_URL = /\/api\/issues\?/;

test("list and search", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await expect(getIssueRow(page, "OPS-42")).toBeVisible();
  await captureScreen(page, "my-issues");

  await getSearchField(page).fill("invoice");
  await captureScreen(page, "my-issues-search");

  await tapButton(page, /^Search all issues/);
  await expect(page.getByText(/^\d+ issues$/)).toBeVisible();
  await captureScreen(page, "my-issues-search-all");

  await getSearchField(page).clear();
  await getSearchField(page).fill("kubernetes");
  await captureScreen(page, "my-issues-no-match-search");

  await getSearchField(page).fill("UTF-8");
  await expect(page.getByText("No issue has the key")).toBeVisible();
  await captureScreen(page, "my-issues-no-match-key");
});

test("filters and sort", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await applyFilterChips(page, ["High", "backend"]);
  await captureScreen(page, "my-issues-filtered");

  await tapButton(page, /^Filter/);
  await tapButton(page, "Save this view");
  await page.getByRole("textbox", { name: "Name" }).fill("Backend first");
  await captureScreen(page, "my-issues-save-view");

  await tapButton(page, "Save view");
  await captureScreen(page, "my-issues-filter-sheet");

  await tapButton(page, /^Assignee/);
  await captureScreen(page, "my-issues-filter-assignee");

  await page.getByRole("dialog", { name: "Assignee" }).getByRole("button", { name: "Done" }).tap();
  await tapButton(page, "Sub-task");
  await tapButton(page, /^Show /);
  await captureScreen(page, "my-issues-no-match-filter");

  await tapButton(page, "Sort");
  await captureScreen(page, "my-issues-sort");
});

test("triage", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await swipe(getIssueRow(page, "WEB-118"), "left");
  await captureScreen(page, "my-issues-swipe");

  await disableLongTimers(page);
  await tapButton(page, "Start");
  await captureScreen(page, "my-issues-undo");

  await longPress(getIssueRow(page, "OPS-42"));
  await captureScreen(page, "my-issues-actions");

  await tapButton(page, /^Due date/);
  await captureScreen(page, "my-issues-due-date");

  await tapButton(page, /^Pick a date/);
  await captureScreen(page, "my-issues-calendar");
});

test("long and non-Latin titles", async ({ page, createApi }) => {
  const api = await createApi(DEMO_LOGINS.maya);
  const titles = {
    "OPS-42":
      "請求書のWebhookが再試行されると、お客様に二重に請求される問題を調査して修正する必要があります",
    "WEB-118": "Ошибка входа после смены ключей подписи на тестовом стенде 🚀",
    "APP-7": "org.example.billing.InvoiceDownloadControllerIntegrationTest#testPastInvoices fails",
  };
  for (const [key, title] of Object.entries(titles)) {
    await api.patch(getIssuePath(key), { title });
  }
  await signIn(page, DEMO_LOGINS.maya);
  await expect(getIssueRow(page, "OPS-42")).toBeVisible();
  await captureScreen(page, "my-issues-long-text");
});

test("loading", async ({ page }) => {
  await stallRequests(page, ISSUE_LIST_URL);
  await signIn(page, DEMO_LOGINS.maya);
  await captureScreen(page, "my-issues-loading");
});

test("nothing assigned", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.sam);
  await expect(page.getByText("Nothing assigned to you")).toBeVisible();
  await captureScreen(page, "my-issues-empty");
});

test("server error and offline, with nothing cached", async ({ page, network }) => {
  await failRequests(page, ISSUE_LIST_URL);
  await signIn(page, DEMO_LOGINS.maya);
  await expect(page.getByText("Couldn’t load your issues")).toBeVisible();
  await captureScreen(page, "my-issues-error");

  await page.unrouteAll();
  network.disconnect();
  await page.reload();
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "my-issues-offline-uncached");
});

test("offline and server error, with a cached list", async ({ page, network }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await expect(getIssueRow(page, "OPS-42")).toBeVisible();
  network.disconnect();
  await expect(getOfflineBanner(page)).toBeVisible();
  await captureScreen(page, "my-issues-offline");

  await getSearchField(page).fill("OPS-44");
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "my-issues-offline-search");

  await getSearchField(page).clear();
  await failRequests(page, ISSUE_LIST_URL);
  network.reconnect();
  await expect(page.getByText("Couldn’t refresh")).toBeVisible();
  await captureScreen(page, "my-issues-error-cached");
});
