import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { swipe } from "../support/gestures";
import { signIn, type Login } from "../support/session";

async function openTimesheet(page: Page, login: Login) {
  await signIn(page, login);
  await page.getByRole("tab", { name: "Timesheet" }).tap();
}

test("timesheet, entry form and offline", async ({ page, network }) => {
  await openTimesheet(page, DEMO_LOGINS.maya);
  await expect(page.getByLabel(/^Total/)).toBeVisible();
  await captureScreen(page, "timesheet");

  await page.getByRole("button", { name: "Add entry" }).tap();
  await captureScreen(page, "timesheet-add");
  await page.getByRole("textbox", { name: "Duration" }).fill("23:59");
  await page.getByRole("button", { name: "Save" }).tap();
  await captureScreen(page, "timesheet-add-rejected");
  await page.getByRole("button", { name: "Close" }).tap();
  await captureScreen(page, "timesheet-discard");
  await page.getByRole("button", { name: "Discard" }).tap();

  await page.getByRole("button", { name: "Previous week" }).tap();
  const entry = page.getByRole("button", { name: /Gift card totals/ });
  await entry.tap();
  await captureScreen(page, "timesheet-edit");
  await page.getByRole("button", { name: "Save" }).tap();
  await swipe(entry, "left");
  await captureScreen(page, "timesheet-swipe");

  await page.getByRole("button", { name: "Back to this week" }).tap();
  network.disconnect();
  await expect(page.getByRole("alert").filter({ hasText: "Offline" })).toBeVisible();
  await captureScreen(page, "timesheet-offline");
});

test("timesheet without entries", async ({ page }) => {
  await openTimesheet(page, DEMO_LOGINS.sam);
  await expect(page.getByText("No time logged this week")).toBeVisible();
  await captureScreen(page, "timesheet-empty");
});

test("timesheet loading and failed", async ({ page }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(/\/time-entries\?/, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: { code: "internal_error", message: "" } });
  });
  await openTimesheet(page, DEMO_LOGINS.maya);
  await captureScreen(page, "timesheet-loading");

  failRequests();
  await expect(page.getByText("Couldn’t load this week")).toBeVisible();
  await captureScreen(page, "timesheet-error");
});

test("timesheet with long and non-Latin text", async ({ page, backend, createApi }) => {
  const api = await createApi(DEMO_LOGINS.priya);
  const entries = [
    ["OPS", "2026-12-28", 1440, null],
    ["WEB", "2026-12-29", 1, null],
    ["RES", "2026-12-30", 600, "مراجعة طلبات العملاء"],
    ["WEB", "2026-12-30", 5, "<b>x</b> & <script>"],
    ["APP", "2026-12-31", 725, "請求書のダウンロード機能の調査 🚀 ".repeat(12)],
  ] as const;
  for (const [projectKey, date, minutes, note] of entries) {
    const { id: projectId } = await api.getProject(projectKey);
    await api.post("/time-entries", { id: randomUUID(), projectId, date, minutes, note });
  }
  await backend.runQuery("UPDATE projects SET name = $1 WHERE key = 'APP'", [
    "Система обслуживания клиентов и партнёров в Восточной Европе",
  ]);
  await page.clock.setSystemTime(new Date("2026-12-22T12:00:00"));
  await openTimesheet(page, DEMO_LOGINS.priya);
  await page.getByRole("button", { name: "Next week" }).tap();
  const entry = page.getByRole("button", { name: /^Система/ });
  await expect(entry).toBeVisible();
  await captureScreen(page, "timesheet-long-text");

  await entry.tap();
  await captureScreen(page, "timesheet-long-text-edit");
});
