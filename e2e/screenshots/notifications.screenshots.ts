import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { getSampleId } from "../../dev/sample-data/sample-id";
import { getTab } from "../support/account-screens";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { swipe } from "../support/gestures";
import { signIn } from "../support/session";

const NOTIFICATIONS_URL = /\/api\/notifications(\?|$)/;

async function openNotifications(page, login = DEMO_LOGINS.maya) {
  await signIn(page, login);
  await getTab(page, "Notifications").tap();
}

test("list, swipe and offline", async ({ page, network }) => {
  await openNotifications(page);
  const row = page.getByRole("button", { name: /^Unread, Priya Shah assigned you/ });
  await expect(row).toBeVisible();
  await captureScreen(page, "notifications");

  await swipe(row, "left");
  await captureScreen(page, "notifications-swipe");
  const readResponse = page.waitForResponse(/\/read$/);
  await page.getByRole("button", { name: "Mark read" }).tap();
  await readResponse;

  network.disconnect();
  await expect(page.getByText("Offline").last()).toBeVisible();
  await captureScreen(page, "notifications-offline");
});

test("long names, all read", async ({ page, backend }) => {
  await backend.runQuery("UPDATE users SET display_name = $1 WHERE id = $2", [
    "Lena Maximiliane Fischer-Wolfeschlegelsteinhausen",
    getSampleId("user", "lena"),
  ]);
  await openNotifications(page);
  await page.getByRole("button", { name: "Mark all read" }).tap();
  await captureScreen(page, "notifications-all-read");
});

test("empty", async ({ page }) => {
  await openNotifications(page, DEMO_LOGINS.sam);
  await expect(page.getByText("No activity yet")).toBeVisible();
  await captureScreen(page, "notifications-empty");
});

test("loading and error", async ({ page }) => {
  await page.route(NOTIFICATIONS_URL, () => {});
  await openNotifications(page);
  await captureScreen(page, "notifications-loading");

  await page.route(NOTIFICATIONS_URL, (route) =>
    route.fulfill({ status: 500, json: { code: "internal_error", message: "" } }),
  );
  await openNotifications(page);
  await expect(page.getByText("Couldn’t load your notifications")).toBeVisible();
  await captureScreen(page, "notifications-error");
});

test("push banner", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await expect(page.getByText("OPS-42")).toBeVisible();
  // The banner closes after a few seconds, and capturing every size can take longer.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) => (delayMs > 5000 ? 0 : startTimer(callback, delayMs));
    return window.emitSamplePush();
  });
  await captureScreen(page, "notifications-push");
});
