import type { Page } from "@playwright/test";
import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { getSampleId } from "../dev/sample-data/sample-id";
import { postComment } from "./support/comments";
import { getButton, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { getTitleButton } from "./support/issue-screens";
import { getTab } from "./support/navigation";
import { signIn } from "./support/session";

const SAMPLE_UNREAD_COUNT = 3;
const WATCHED_ISSUE_ID = getSampleId("issue", "WEB-118");
const COMMENT = { bodyHtml: "<p>The new keys are in the vault.</p>" };

async function expectUnreadCount(page: Page, unreadCount: number): Promise<void> {
  await expect(getTab(page, "Notifications")).toHaveAccessibleName(
    unreadCount > 0 ? `Notifications, ${unreadCount} unread` : "Notifications",
  );
}

test("acceptance check 11: a comment creates no notification once Comments is off", async ({
  page,
  createApi,
}) => {
  const mayaApi = await createApi(DEMO_LOGINS.maya);
  const priyaApi = await createApi(DEMO_LOGINS.priya);
  await signIn(page, DEMO_LOGINS.maya);
  await postComment(priyaApi, WATCHED_ISSUE_ID, COMMENT);
  await expectUnreadCount(page, SAMPLE_UNREAD_COUNT + 1);

  await getTab(page, "Settings").tap();
  await page.getByRole("switch", { name: "Comments" }).tap();
  await expect.poll(() => mayaApi.get("/notification-prefs")).toMatchObject({ commented: false });
  await postComment(priyaApi, WATCHED_ISSUE_ID, COMMENT);

  // The app lists this later event, so it would also list one for the comment.
  await priyaApi.patch(`/issues/${WATCHED_ISSUE_ID}`, { dueDate: null });
  await getTab(page, "Notifications").tap();
  await expect(page.getByText("Priya Shah removed the due date")).toBeVisible();
  await expect(page.getByText("Priya Shah commented")).toHaveCount(1);
  await expectUnreadCount(page, SAMPLE_UNREAD_COUNT + 2);
});

test("the badge agrees on two devices and after a restart with more unread than one page", async ({
  page,
  backend,
  openDevice,
}) => {
  await backend.runQuery(
    `insert into notifications (id, user_id, issue_id, actor_id, event, created_at)
     select gen_random_uuid(), $1, $2, $3, 'assigned', now() - interval '10 days' - n * interval '1 hour'
     from generate_series(1, 70) as n`,
    [getSampleId("user", "maya"), WATCHED_ISSUE_ID, getSampleId("user", "lena")],
  );
  await signIn(page, DEMO_LOGINS.maya);
  const { page: otherPage } = await openDevice(DEMO_LOGINS.maya);
  await expectUnreadCount(otherPage, 73);

  await getTab(page, "Notifications").tap();
  await tapButton(page, /^Unread, Priya Shah assigned you/);
  await expect(getTitleButton(page, "Rotate the signing keys for staging")).toBeVisible();
  await expectUnreadCount(otherPage, 72);
  await page.reload();
  await expectUnreadCount(page, 72);

  await getTab(page, "Notifications").tap();
  await tapButton(page, "Mark all read");
  await expectUnreadCount(page, 0);
  await expectUnreadCount(otherPage, 0);

  await otherPage.reload();
  await getTab(otherPage, "Notifications").tap();
  await expect(getButton(otherPage, /^Dev Kapoor mentioned you/)).toBeVisible();
  await expectUnreadCount(otherPage, 0);
});

test("a sample push shows a banner that opens the issue at its comment", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya);

  await page.evaluate(() => window.emitSamplePush());
  await tapButton(page, /^New notification, Dev Kapoor mentioned you/);

  await expect(page.getByText("@Maya Okafor").first()).toBeInViewport();
});
