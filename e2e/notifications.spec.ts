import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { getSampleId } from "../dev/sample-data/sample-id";
import { expectUnreadCount, getTab } from "./support/account-screens";
import { postComment } from "./support/comments";
import { expect, test } from "./support/fixtures";
import { getTitleButton } from "./support/issue-screens";
import { signIn } from "./support/session";

const SAMPLE_UNREAD_COUNT = 3;
const WATCHED_ISSUE_ID = getSampleId("issue", "WEB-118");
const COMMENT = { bodyHtml: "<p>The new keys are in the vault.</p>" };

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
    `INSERT INTO notifications (id, user_id, issue_id, actor_id, event, created_at)
     SELECT gen_random_uuid(), $1, $2, $3, 'assigned', now() - interval '10 days' - n * interval '1 hour'
     FROM generate_series(1, 70) AS n`,
    [getSampleId("user", "maya"), WATCHED_ISSUE_ID, getSampleId("user", "lena")],
  );
  await signIn(page, DEMO_LOGINS.maya);
  const { page: otherPage } = await openDevice(DEMO_LOGINS.maya);
  await expectUnreadCount(otherPage, 73);

  await getTab(page, "Notifications").tap();
  await page.getByRole("button", { name: /^Unread, Priya Shah assigned you/ }).tap();
  await expect(getTitleButton(page, "Rotate the signing keys for staging")).toBeVisible();
  await expectUnreadCount(otherPage, 72);
  await page.reload();
  await expectUnreadCount(page, 72);

  await getTab(page, "Notifications").tap();
  await page.getByRole("button", { name: "Mark all read" }).tap();
  await expectUnreadCount(page, 0);
  await expectUnreadCount(otherPage, 0);

  await otherPage.reload();
  await getTab(otherPage, "Notifications").tap();
  await expect(otherPage.getByRole("button", { name: /^Dev Kapoor mentioned you/ })).toBeVisible();
  await expectUnreadCount(otherPage, 0);
});

test("a sample push shows a banner that opens the issue at its comment", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya);

  await page.evaluate(() => window.emitSamplePush());
  await page.getByRole("button", { name: /^New notification, Dev Kapoor mentioned you/ }).tap();

  await expect(page.getByText("@Maya Okafor").first()).toBeInViewport();
});
