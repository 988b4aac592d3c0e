import type { Page } from "@playwright/test";

import type { Attachment } from "@/api/generated";

import { API_PATH } from "../../dev/constants";
import { getSampleId } from "../../dev/sample-data/sample-id";
import type { ApiClient, TestFile } from "./api-client";
import { tapButton } from "./controls";

export const UPLOAD_URL = /\/attachments$/;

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
  await tapButton(page, buttonName);
  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, sourceName);
  await (await fileChooser).setFiles(files);
}
