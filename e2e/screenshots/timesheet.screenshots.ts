import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { captureScreen } from "../support/capture-screen";
import { getButton, getOfflineBanner, tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { swipe } from "../support/gestures";
import { getTab } from "../support/navigation";
import { stallRequests } from "../support/requests";
import { signIn, type Login } from "../support/session";

async function openTimesheet(page: Page, login: Login) {
  await signIn(page, login);
  await getTab(page, "Timesheet").tap();
}

test("timesheet, entry form and offline", async ({ page, network }) => {
  await openTimesheet(page, DEMO_LOGINS.maya);
  await expect(page.getByLabel(/^Total/)).toBeVisible();
  await captureScreen(page, "timesheet");

  await tapButton(page, "Add entry");
  await captureScreen(page, "timesheet-add");
  await page.getByRole("textbox", { name: "Duration" }).fill("23:59");
  await tapButton(page, "Save");
  await captureScreen(page, "timesheet-add-rejected");
  await tapButton(page, "Close");
  await captureScreen(page, "timesheet-discard");
  await tapButton(page, "Discard");

  await tapButton(page, "Previous week");
  const entry = getButton(page, /Gift card totals/);
  await entry.tap();
  await captureScreen(page, "timesheet-edit");
  await tapButton(page, "Save");
  await swipe(entry, "left");
  await captureScreen(page, "timesheet-swipe");

  await tapButton(page, /Back to this week$/);
  network.disconnect();
  await expect(getOfflineBanner(page)).toBeVisible();
  await captureScreen(page, "timesheet-offline");
});

test("timesheet without entries", async ({ page }) => {
  await openTimesheet(page, DEMO_LOGINS.sam);
  await expect(page.getByText("No time logged this week")).toBeVisible();
  await captureScreen(page, "timesheet-empty");
});

test("timesheet loading and failed", async ({ page }) => {
  const failStalledRequests = await stallRequests(page, /\/time-entries\?/);
  await openTimesheet(page, DEMO_LOGINS.maya);
  await captureScreen(page, "timesheet-loading");

  failStalledRequests();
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
  await backend.runQuery("update projects set name = $1 where key = 'APP'", [
    "Система обслуживания клиентов и партнёров в Восточной Европе",
  ]);
  await page.clock.setSystemTime(new Date("2026-12-22T12:00:00"));
  await openTimesheet(page, DEMO_LOGINS.priya);
  await tapButton(page, "Next week");
  const entry = getButton(page, /^Система/);
  await expect(entry).toBeVisible();
  await captureScreen(page, "timesheet-long-text");

  await entry.tap();
  await captureScreen(page, "timesheet-long-text-edit");
});
