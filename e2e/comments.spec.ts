import type { CommentPage, NotificationPage } from "@/api/generated";

import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { getSampleId } from "../dev/sample-data/sample-id";
import type { ApiClient } from "./support/api-client";
import { createTextFile } from "./support/attachments";
import { insertComments } from "./support/bulk-data";
import {
  attachToComment,
  getComment,
  getComposer,
  getSendButton,
  openCommentActions,
  postComment,
  scrollToComments,
  sendComment,
} from "./support/comments";
import { getButton, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { getTab } from "./support/navigation";
import { REALTIME_TIMEOUT } from "./support/requests";
import { signIn } from "./support/session";

const ISSUE_ID = getSampleId("issue", "WEB-112");

async function listComments(api: ApiClient) {
  return (await api.get<CommentPage>(`/issues/${ISSUE_ID}/comments`)).items;
}

async function listNotificationEvents(api: ApiClient) {
  const { items } = await api.get<NotificationPage>("/notifications");
  return items.filter(({ issueId }) => issueId === ISSUE_ID).map(({ event }) => event);
}

test("acceptance check 8: a mention notifies the teammate and not the author", async ({
  page,
  createApi,
  openDevice,
}) => {
  await signIn(page, DEMO_LOGINS.maya, "WEB-112");
  const { page: teammatePage } = await openDevice(DEMO_LOGINS.priya);
  await getTab(teammatePage, "Notifications").tap();

  await getComposer(page).pressSequentially("Ready for review @pri");
  await tapButton(page, /^Mention Priya Shah/);
  await page.keyboard.type("thanks");
  await getSendButton(page).tap();

  await tapButton(teammatePage, /Maya Okafor mentioned you, WEB-112/);
  await expect(getComment(teammatePage, "Ready for review @Priya Shah thanks")).toBeInViewport();
  expect(await listNotificationEvents(await createApi(DEMO_LOGINS.maya))).toEqual([]);
});

test("opens a notification at its comment among 1,000, highlighted", async ({
  page,
  backend,
  createApi,
}) => {
  const api = await createApi(DEMO_LOGINS.dev);
  await postComment(api, ISSUE_ID, { bodyHtml: "<p>The comment to find</p>" });
  await insertComments(backend, "WEB-112", 1000);
  await signIn(page, DEMO_LOGINS.maya);
  await getTab(page, "Notifications").tap();

  await tapButton(page, /Dev Kapoor commented.*WEB-112/);

  const comment = getComment(page, "The comment to find");
  await expect(comment.getByTestId("comment-highlight")).toBeInViewport();
  await expect(page.getByTestId("comment-highlight")).toHaveCount(0);
  await expect(comment).toBeInViewport({ ratio: 1 });
  expect(await page.getByTestId("comment").count()).toBeLessThan(40);
});

test("acceptance check 9: a comment's image zooms and its video plays full screen", async ({
  page,
}) => {
  await signIn(page, DEMO_LOGINS.maya, "OPS-42");
  await scrollToComments(page);

  await tapButton(page, "View provider-timeouts.png");
  const image = page.getByTestId("image-viewer").getByRole("img", { name: /provider-timeouts/ });
  await expect(image).not.toHaveJSProperty("naturalWidth", 0);
  await image.dblclick();
  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(390);
  await tapButton(page, "Close");

  await tapButton(page, "Play retry-replay.mp4");
  const player = page.getByTestId("video-player");
  const getPlaybackSeconds = () =>
    player.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getPlaybackSeconds).toBeGreaterThan(0);
  expect(await player.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await tapButton(page, "Close");
  await expect(page.locator("video")).toHaveCount(0);
});

test("shows a new, reacted, edited and deleted comment on a second device", async ({
  page,
  openDevice,
}) => {
  await signIn(page, DEMO_LOGINS.maya, "WEB-112");
  const { page: otherPage } = await openDevice(DEMO_LOGINS.priya, "WEB-112");
  await expect(otherPage.getByText("No comments yet")).toBeVisible();

  await sendComment(page, "First version");
  await expect(getComment(otherPage, "First version")).toBeVisible(REALTIME_TIMEOUT);

  await tapButton(otherPage, "Add reaction");
  await tapButton(otherPage, "React with ❤️");
  await expect(getButton(page, "❤️ 1 reaction")).toBeVisible(REALTIME_TIMEOUT);

  await openCommentActions(page, "First version");
  await tapButton(page, "Edit");
  await getComposer(page).fill("Second version");
  await tapButton(page, "Save comment");
  await expect(getComment(otherPage, "Second version")).toContainText("edited", REALTIME_TIMEOUT);

  await openCommentActions(page, "Second version");
  await tapButton(page, "Delete");
  await expect(page.getByText("Delete this comment?")).toBeVisible();
  await tapButton(page, "Delete");
  await expect(otherPage.getByText("No comments yet")).toBeVisible(REALTIME_TIMEOUT);
});

test("shows markup as typed, and a typed address as a link", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya, "WEB-112");

  await sendComment(page, "<b>x</b> & <script> at https://example.com/?a=1&b=2.");

  const comment = getComment(page, "<b>x</b> & <script> at");
  await expect(comment).toContainText("now");
  await expect(comment.getByRole("link")).toHaveText("https://example.com/?a=1&b=2");
});

test("notifies only the picked one of two namesakes, and nobody for an email address", async ({
  page,
  backend,
  createApi,
}) => {
  await backend.runQuery("update users set display_name = $1 where username in ('lena', 'sam')", [
    "Pat O'Brien",
  ]);
  await signIn(page, DEMO_LOGINS.maya, "WEB-112");

  await getComposer(page).pressSequentially("Mail jonas@example.com, @o’b");
  await tapButton(page, "Mention Pat O'Brien, sam");
  await getSendButton(page).tap();
  await expect(getComment(page, "@Pat O'Brien")).toContainText("now");

  expect(await listNotificationEvents(await createApi(DEMO_LOGINS.sam))).toEqual(["mentioned"]);
  expect(await listNotificationEvents(await createApi(DEMO_LOGINS.lena))).toEqual([]);
  expect(await listNotificationEvents(await createApi(DEMO_LOGINS.jonas))).toEqual([]);
});

test("keeps a failed comment and its file over a restart, and a retry posts it", async ({
  page,
  createApi,
}) => {
  await signIn(page, DEMO_LOGINS.maya, "WEB-112");
  await attachToComment(page, [createTextFile("trace.log")]);
  await page.route("**/issues/*/comments", (route) => route.abort(), { times: 1 });
  await sendComment(page, "Trace attached");
  await expect(page.getByText("Not sent")).toBeVisible();

  await signIn(page, DEMO_LOGINS.maya, "WEB-112");
  await tapButton(page, "Retry sending");

  const api = await createApi(DEMO_LOGINS.maya);
  await expect
    .poll(() => listComments(api))
    .toMatchObject([
      { bodyHtml: "<p>Trace attached</p>", attachments: [{ fileName: "trace.log" }] },
    ]);
});

test("keeps the caret, the mention picker and Send visible above a small phone's keyboard", async ({
  page,
}) => {
  await signIn(page, DEMO_LOGINS.maya, "WEB-112");
  // The preview has no keyboard, so the viewport is what one of 260 points leaves of 360 × 640.
  await page.setViewportSize({ width: 360, height: 380 });
  const composer = getComposer(page);

  await composer.pressSequentially("one\ntwo\nthree\nfour\nfive\nsix @");

  await expect(composer).toBeInViewport({ ratio: 1 });
  const getHiddenHeightBelow = (input: HTMLElement) =>
    input.scrollHeight - input.scrollTop - input.clientHeight;
  expect(await composer.evaluate(getHiddenHeightBelow)).toBeLessThan(16);
  await expect(getButton(page, /^Mention/).first()).toBeInViewport({ ratio: 1 });
  await expect(getSendButton(page)).toBeInViewport({ ratio: 1 });
  await getSendButton(page).tap();
  await expect(getComment(page, "six @")).toBeVisible();
});
