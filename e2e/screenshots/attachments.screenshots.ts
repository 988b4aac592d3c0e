import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { PREVIEW_MEDIA_DENIED_KEY } from "../../dev/constants";
import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { getSampleId } from "../../dev/sample-data/sample-id";
import { attachFiles, createImageFile, createTextFile, UPLOAD_URL } from "../support/attachments";
import { captureScreen } from "../support/capture-screen";
import { getButton, tapButton } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { openIssue } from "../support/navigation";
import { failRequests, stallRequests } from "../support/requests";
import { signIn } from "../support/session";

const VIDEO_URL = new URL("../../dev/sample-data/media/retry-replay.mp4", import.meta.url);

function getAttachmentsHeading(page: Page) {
  return page.getByRole("heading", { name: "Attachments" });
}

test("gallery, viewer and player", async ({ page, createApi, consoleMonitor }) => {
  const api = await createApi(DEMO_LOGINS.maya);
  const issueId = getSampleId("issue", "OPS-42");
  const video = { name: "replay.mp4", mimeType: "video/mp4", buffer: await readFile(VIDEO_URL) };
  const image = await createImageFile(page, api, "timeouts.png");
  for (const file of [image, video, createTextFile("Affected customers, January, final.csv")]) {
    await api.uploadAttachment(file, issueId);
  }
  await signIn(page, DEMO_LOGINS.maya, "OPS-42");
  await expect(getButton(page, "Play replay.mp4")).toBeVisible();
  await captureScreen(page, "attachments-gallery", getAttachmentsHeading(page));

  await tapButton(page, "View timeouts.png");
  await captureScreen(page, "attachments-viewer");
  await tapButton(page, "Remove");
  await captureScreen(page, "attachments-remove");
  await tapButton(page, "Cancel");

  await tapButton(page, "Play replay.mp4");
  await expect(page.locator("video")).toHaveJSProperty("paused", false);
  await captureScreen(page, "attachments-player");
  await tapButton(page, "Close");

  // In a browser, expo-video leaves the rejection of play() unhandled, and it has no stack.
  consoleMonitor.allowMessage(/^$/);
  await page.route(/\/content\?/, (route) => route.abort());
  await tapButton(page, "Play replay.mp4");
  await expect(page.getByText("Couldn’t play this video")).toBeVisible();
  await captureScreen(page, "attachments-player-error");

  await page.reload();
  await openIssue(page, "OPS-37");
  await captureScreen(page, "attachments-unavailable", page.getByText("Run time on staging"));
});

test("sources and uploads", async ({ page, createApi }) => {
  const image = await createImageFile(page, await createApi(DEMO_LOGINS.maya), "timeouts.png");
  await signIn(page, DEMO_LOGINS.maya, "WEB-118");
  await tapButton(page, "Add attachment");
  await captureScreen(page, "attachments-sources");
  await page.evaluate((key) => localStorage.setItem(key, "true"), PREVIEW_MEDIA_DENIED_KEY);
  await tapButton(page, "Take photo");
  await captureScreen(page, "attachments-denied");
  await tapButton(page, "Not now");

  await failRequests(page, UPLOAD_URL);
  await attachFiles(page, "Add attachment", "Choose file", [
    createTextFile("keys.csv"),
    createTextFile("setup.exe"),
  ]);
  await expect(getButton(page, "Retry keys.csv")).toBeVisible();
  await stallRequests(page, UPLOAD_URL);
  await attachFiles(page, "Add attachment", "Choose file", [image]);
  await expect(page.getByRole("progressbar", { name: "Uploading timeouts.png" })).toBeVisible();
  await captureScreen(page, "attachments-uploads", getAttachmentsHeading(page));
});
