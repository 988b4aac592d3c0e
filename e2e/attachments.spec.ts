import { API_PATH } from "../dev/constants";
import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { attachFiles, createImageFile, createTextFile } from "./support/attachments";
import { getButton, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { swipe } from "./support/gestures";
import { signIn } from "./support/session";

test("downloads a file with the name and bytes that were attached", async ({ page }) => {
  const file = {
    name: "報告 Отчёт ü 50% #1.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("%PDF-1.4\n%%EOF\n"),
  };
  await signIn(page, DEMO_LOGINS.maya, "WEB-118");
  await attachFiles(page, "Add attachment", "Choose file", [file]);

  const contentRequest = page
    .context()
    .waitForEvent("request", (request) => request.url().includes("/content?"));
  await tapButton(page, new RegExp(`^Open ${file.name}`));

  const response = await page.request.get((await contentRequest).url());
  expect(await response.body()).toEqual(file.buffer);
  expect(decodeURIComponent(response.headers()["content-disposition"] ?? "")).toContain(file.name);
});

test("attaches a HEIC photo without a MIME type as a file that opens", async ({ page }) => {
  const buffer = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic".padEnd(64, "\0"));
  await signIn(page, DEMO_LOGINS.maya, "WEB-118");

  await attachFiles(page, "Add attachment", "Choose file", [
    { name: "IMG_0001.HEIC", mimeType: "", buffer },
  ]);

  await expect(getButton(page, /^Open IMG_0001.HEIC/)).toBeVisible();
});

test("explains a refusal of content that does not match its extension", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya, "WEB-118");

  await attachFiles(page, "Add attachment", "Choose file", [createTextFile("photo.png")]);

  await expect(page.getByText(/^You can attach images, videos/)).toBeVisible();
});

test("pages through an issue's images in the viewer", async ({ page, createApi }) => {
  const api = await createApi(DEMO_LOGINS.maya);
  await signIn(page, DEMO_LOGINS.maya, "OPS-42");
  await attachFiles(page, "Add attachment", "Photo library", [
    await createImageFile(page, api, "second.png"),
  ]);
  await expect(getButton(page, "View second.png")).toBeVisible();
  await tapButton(page, "View retry-graph.png");
  const viewer = page.getByTestId("image-viewer");

  await swipe(viewer, "left");

  await expect(viewer.getByText("2 of 2")).toBeVisible();
  await expect(viewer.getByAltText("second.png")).toBeInViewport();
});

test("loads an inline image whose URL has expired", async ({ page }) => {
  await page.route(new RegExp(`${API_PATH}/issues/[\\w-]{36}$`), async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replace(/expires=\d+/g, "expires=1"),
    });
  });

  await signIn(page, DEMO_LOGINS.maya, "OPS-37");

  const inlineImage = getButton(page, "View export-durations.png").first();
  await expect(inlineImage.locator("img")).toHaveJSProperty("naturalWidth", 800);
});
