import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { getSampleId } from "../../dev/sample-data/sample-id";
import { createTextFile } from "../support/attachments";
import { captureScreen, disableLongTimers } from "../support/capture-screen";
import {
  attachToComment,
  getComment,
  getComposer,
  openCommentActions,
  postComment,
  scrollToComments,
  sendComment,
} from "../support/comments";
import { getButton, tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { getTab, openIssue } from "../support/navigation";
import { failRequests, stallRequests } from "../support/requests";
import { signIn } from "../support/session";

const COMMENTS_URL = "**/issues/*/comments*";

// The narrowest screen scrolls furthest, so its position also suits the wider captures.
test.use({ viewport: { width: 320, height: 693 } });

test("thread and its sheets", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya, "OPS-42");
  await expect(page.getByText("Comment deleted")).toBeVisible();
  await scrollToComments(page);
  await captureScreen(page, "comments-thread");

  await openCommentActions(page, "Confirmed");
  await captureScreen(page, "comments-actions");
  await tapButton(page, "See who reacted");
  await captureScreen(page, "comments-who-reacted");
  await tapButton(page, "Close");

  await openCommentActions(page, "Confirmed");
  await tapButton(page, "Delete");
  await captureScreen(page, "comments-delete");
  await tapButton(page, "Cancel");

  await getComment(page, "Confirmed").getByRole("button", { name: "Add reaction" }).tap();
  await captureScreen(page, "comments-emoji");
});

test("opened from a notification", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await getTab(page, "Notifications").tap();
  await disableLongTimers(page);
  await tapButton(page, /Dev Kapoor mentioned you, OPS-42/);
  await expect(page.getByTestId("comment-highlight")).toBeInViewport();
  await captureScreen(page, "comments-focused");
});

test("composer", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya, "OPS-42");
  await scrollToComments(page);
  await getComposer(page).fill("Ready for review @pri");
  await captureScreen(page, "comments-mention");

  await tapButton(page, /^Mention Priya/);
  await tapButton(page, "Reply to Dev Kapoor");
  await attachToComment(page, [createTextFile("retries.log"), createTextFile("installer.exe")]);
  await expect(getButton(page, "Remove retries.log")).toBeVisible();
  await captureScreen(page, "comments-reply-with-files");

  await openCommentActions(page, "Confirmed");
  await tapButton(page, "Edit");
  await captureScreen(page, "comments-edit");

  await getComposer(page).fill("Confirmed. 15 customers were affected.");
  await tapButton(page, "Cancel edit");
  await captureScreen(page, "comments-discard-edit");
});

test("sending and failed", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya, "WEB-112");
  await expect(page.getByText("No comments yet")).toBeVisible();
  await scrollToComments(page);
  await captureScreen(page, "comments-empty");

  await failRequests(page, COMMENTS_URL);
  await sendComment(page, "The new keys are in the vault.");
  await expect(page.getByText("Not sent")).toBeVisible();
  await stallRequests(page, COMMENTS_URL);
  await sendComment(page, "Rolling them out now.");
  await expect(page.getByText("Sending…")).toBeInViewport();
  await captureScreen(page, "comments-sending-and-failed");
});

test("loading", async ({ page }) => {
  await stallRequests(page, COMMENTS_URL);
  await signIn(page, DEMO_LOGINS.maya, "WEB-112");
  await scrollToComments(page);
  await captureScreen(page, "comments-loading");
});

test("error and offline", async ({ page, network }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await failRequests(page, COMMENTS_URL);
  await openIssue(page, "WEB-112");
  await expect(page.getByText("Couldn’t load comments")).toBeVisible();
  await scrollToComments(page);
  await captureScreen(page, "comments-error");

  await page.unroute(COMMENTS_URL);
  network.disconnect();
  await expect(page.getByText("Comments aren’t available offline")).toBeVisible();
  await scrollToComments(page);
  await captureScreen(page, "comments-offline");
});

test("long and non-Latin text", async ({ page, createApi, backend }) => {
  const renameUser = (username: string, name: string) =>
    backend.runQuery("update users set display_name = $1 where username = $2", [name, username]);
  await renameUser("lena", "Alexandra-Wilhelmina von Hohenzollern-Sigmaringen");
  await renameUser("aiko", "田中 愛子");
  const [lena, aiko] = [await createApi(DEMO_LOGINS.lena), await createApi(DEMO_LOGINS.aiko)];
  const issueId = getSampleId("issue", "WEB-112");
  const parent = await postComment(aiko, issueId, {
    bodyHtml:
      "<p>署名鍵のローテーションは金曜日に行います。Ошибка входа исправлена.</p><p>تم تحديث المفاتيح</p>",
  });
  const url = `https://example.com/runbooks/${"signing-keys".repeat(5)}`;
  const reply = await postComment(lena, issueId, {
    parentCommentId: parent.id,
    bodyHtml: `<p><span data-mention-id="${aiko.user.id}">@田中 愛子</span> &lt;b&gt;x&lt;/b&gt; <a href="${url}">${url}</a></p>`,
  });
  for (const emoji of ["👍", "❤️", "🎉", "👀", "🚀", "🔥"]) {
    await aiko.put(`/comments/${reply.id}/reactions/${emoji}`);
  }

  await signIn(page, DEMO_LOGINS.maya, "WEB-112");
  await expect(getComment(page, "example.com")).toBeVisible();
  await scrollToComments(page);
  await captureScreen(page, "comments-long-text");

  await tapButton(page, /^Reply to Alexandra/);
  await getComposer(page).fill("一行目\nВторая строка\nthree\nfour\nfive\nsix\nseven @");
  await captureScreen(page, "comments-long-draft");
});
