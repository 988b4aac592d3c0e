import { expect, type Page } from "@playwright/test";

import type { Attachment } from "@/api/generated";

import { API_PATH } from "../../dev/constants";
import { getSampleId } from "../../dev/sample-data/sample-id";
import type { ApiClient } from "./api-client";

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

export const UPLOAD_URL_PATTERN = /\/attachments$/;

export function createTextFile(name: string): TestFile {
  return { name, mimeType: "text/plain", buffer: Buffer.from(`The content of ${name}`) };
}

/** Returns a sample chart under another name. */
export async function createImageFile(page: Page, api: ApiClient, name: string): Promise<TestFile> {
  const { url } = await api.get<Attachment>(
    `/attachments/${getSampleId("attachment", "provider-timeouts.png")}`,
  );
  const response = await page.request.get(API_PATH + url);
  return { name, mimeType: "image/png", buffer: await response.body() };
}

/** Taps the button that opens the source sheet, then the source, and picks the files. */
export async function attachFiles(
  page: Page,
  buttonName: string,
  sourceName: string,
  files: TestFile[],
): Promise<void> {
  await page.getByRole("button", { name: buttonName, exact: true }).tap();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: sourceName }).tap();
  await (await fileChooser).setFiles(files);
}

export function getEditor(page: Page) {
  return page.frameLocator("iframe").getByRole("textbox", { name: "Description" });
}

/** Starts on Issue Detail, and ends with the caret at the end of the text. */
export async function openEditor(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^(Edit|Add) description$/ }).tap();
  await expect(getEditor(page)).toBeFocused();
}

export async function saveDescription(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Save", exact: true }).tap();
  await expect(page.locator("iframe")).toHaveCount(0);
}

/** Has every kind of markup that the server admits, in the form in which the server stores it. */
export function createRichDescription(imageId: string, fileId: string): string {
  return [
    ...[1, 2, 3, 4, 5, 6].map((level) => `<h${level}>Heading ${level}</h${level}>`),
    "<p><strong>bold <em>both</em></strong> <em>italic</em> <s>struck</s> <code>a &lt; b</code><br />",
    "<strong><code>bold code</code></strong> &lt;b&gt;x&lt;/b&gt; &amp; &lt;script&gt; 報告 🚀</p>",
    "<blockquote><p>Quoted</p><p>Twice</p></blockquote>",
    '<ol start="9"><li><p>Ninth</p><ul><li><p>Nested</p><ol><li><p>Deeper</p></li></ol></li></ul></li>',
    "<li><p>Tenth</p></li></ol>",
    `<p><img src="/attachments/${imageId}" alt="Run &quot;times&quot;" /></p>`,
    '<p><a href="https://example.com/?a=1&amp;b=2">web</a> <a href="mailto:it@example.com">mail</a> ',
    '<a href="https://example.com/api"><code>linked code</code></a> ',
    `<a href="/attachments/${fileId}">rollout-plan.pdf</a></p>`,
  ].join("");
}
