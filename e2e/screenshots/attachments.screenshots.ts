import { readFile } from "node:fs/promises";

import { PREVIEW_MEDIA_DENIED_KEY } from "../../dev/constants";
import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { getSampleId } from "../../dev/sample-data/sample-id";
import {
  attachFiles,
  createImageFile,
  createTextFile,
  UPLOAD_URL_PATTERN,
} from "../support/attachments";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { openIssue } from "../support/navigation";
import { signIn } from "../support/session";

const VIDEO_URL = new URL("../../dev/sample-data/media/retry-replay.mp4", import.meta.url);

test("gallery, viewer and player", async ({ page, createApi, consoleMonitor }) => {
  const api = await createApi(DEMO_LOGINS.maya);
  const issueId = getSampleId("issue", "OPS-42");
  const video = { name: "replay.mp4", mimeType: "video/mp4", buffer: await readFile(VIDEO_URL) };
  const image = await createImageFile(page, api, "timeouts.png");
  for (const file of [image, video, createTextFile("Affected customers, January, final.csv")]) {
    await api.uploadAttachment(file, issueId);
  }
  await signIn(page, DEMO_LOGINS.maya, "OPS-42");
  await page.getByRole("button", { name: "Play replay.mp4" }).waitFor();
  await captureScreen(page, "attachments-gallery");

  await page.getByRole("button", { name: "View timeouts.png" }).tap();
  await captureScreen(page, "attachments-viewer");
  await page.getByRole("button", { name: "Remove", exact: true }).tap();
  await captureScreen(page, "attachments-remove");
  await page.getByRole("button", { name: "Cancel" }).tap();

  await page.getByRole("button", { name: "Play replay.mp4" }).tap();
  await expect(page.locator("video")).toHaveJSProperty("paused", false);
  await captureScreen(page, "attachments-player");
  await page.getByRole("button", { name: "Close", exact: true }).tap();

  // In a browser, expo-video leaves the rejection of play() unhandled, and it has no stack.
  consoleMonitor.allowMessage(/^$/);
  await page.route(/\/content\?/, (route) => route.abort());
  await page.getByRole("button", { name: "Play replay.mp4" }).tap();
  await page.getByText("Couldn’t play this video").waitFor();
  await captureScreen(page, "attachments-player-error");

  await page.reload();
  await openIssue(page, "OPS-37");
  await page.getByRole("link", { name: "queue handbook" }).waitFor();
  await captureScreen(page, "attachments-unavailable");
});

test("sources and uploads", async ({ page, createApi }) => {
  const image = await createImageFile(page, await createApi(DEMO_LOGINS.maya), "timeouts.png");
  await signIn(page, DEMO_LOGINS.maya, "WEB-118");
  await page.getByRole("button", { name: "Add attachment" }).tap();
  await captureScreen(page, "attachments-sources");
  await page.evaluate((key) => localStorage.setItem(key, "true"), PREVIEW_MEDIA_DENIED_KEY);
  await page.getByRole("button", { name: "Take photo" }).tap();
  await captureScreen(page, "attachments-denied");
  await page.getByRole("button", { name: "Not now" }).tap();

  await page.route(UPLOAD_URL_PATTERN, (route) => route.fulfill({ status: 503 }));
  await attachFiles(page, "Add attachment", "Choose file", [
    createTextFile("keys.csv"),
    createTextFile("setup.exe"),
  ]);
  await page.getByRole("button", { name: "Retry keys.csv" }).waitFor();
  await page.route(UPLOAD_URL_PATTERN, () => {});
  await attachFiles(page, "Add attachment", "Choose file", [image]);
  await page.getByRole("progressbar", { name: "Uploading timeouts.png" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "attachments-uploads");
});
