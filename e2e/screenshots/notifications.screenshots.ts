import type { Page } from "@playwright/test";
import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { getSampleId } from "../../dev/sample-data/sample-id";
import { captureScreen, disableLongTimers } from "../support/capture-screen";
import { getButton, getOfflineBanner, tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { swipe } from "../support/gestures";
import { getTab } from "../support/navigation";
import { stallRequests } from "../support/requests";
import { signIn, type Login } from "../support/session";

const NOTIFICATIONS_URL = /\/api\/notifications(\?|$)/;

async function openNotifications(page: Page, login: Login = DEMO_LOGINS.maya) {
  await signIn(page, login);
  await getTab(page, "Notifications").tap();
}

test("list, swipe and offline", async ({ page, network }) => {
  await openNotifications(page);
  const row = getButton(page, /^Unread, Priya Shah assigned you/);
  await expect(row).toBeVisible();
  await captureScreen(page, "notifications");

  await swipe(row, "left");
  await captureScreen(page, "notifications-swipe");
  const readResponse = page.waitForResponse(/\/read$/);
  await tapButton(page, "Mark read");
  await readResponse;

  network.disconnect();
  await expect(getOfflineBanner(page)).toBeVisible();
  await captureScreen(page, "notifications-offline");
});

test("long names, all read", async ({ page, backend }) => {
  await backend.runQuery("update users set display_name = $1 where id = $2", [
    "Lena Maximiliane Fischer-Wolfeschlegelsteinhausen",
    getSampleId("user", "lena"),
  ]);
  await openNotifications(page);
  await tapButton(page, "Mark all read");
  await captureScreen(page, "notifications-all-read");
});

test("empty", async ({ page }) => {
  await openNotifications(page, DEMO_LOGINS.sam);
  await expect(page.getByText("No activity yet")).toBeVisible();
  await captureScreen(page, "notifications-empty");
});

test("loading and error", async ({ page }) => {
  const failStalledRequests = await stallRequests(page, NOTIFICATIONS_URL);
  await openNotifications(page);
  await captureScreen(page, "notifications-loading");

  failStalledRequests();
  await expect(page.getByText("Couldn’t load your notifications")).toBeVisible();
  await captureScreen(page, "notifications-error");
});

test("push banner", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await expect(page.getByText("OPS-42")).toBeVisible();
  await disableLongTimers(page);
  await page.evaluate(() => window.emitSamplePush());
  await expect(getButton(page, /^New notification/)).toBeVisible();
  await captureScreen(page, "notifications-push");
});
