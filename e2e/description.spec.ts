import type { Page } from "@playwright/test";

import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { getSampleId } from "../dev/sample-data/sample-id";
import type { ApiClient } from "./support/api-client";
import { attachFiles, createImageFile, createTextFile } from "./support/attachments";
import { getButton, tapButton } from "./support/controls";
import {
  createRichDescription,
  getEditor,
  openEditor,
  saveDescription,
} from "./support/description";
import { expect, test } from "./support/fixtures";
import { openIssue } from "./support/navigation";
import { getIssuePath } from "./support/requests";
import { signIn } from "./support/session";

const IMAGE_ID = getSampleId("attachment", "export-durations.png");
const FILE_ID = getSampleId("attachment", "rollout-plan.pdf");

async function openEditorWith(page: Page, api: ApiClient, descriptionHtml: string) {
  await api.patch(getIssuePath("OPS-37"), { descriptionHtml });
  await signIn(page, DEMO_LOGINS.maya, "OPS-37");
  await openEditor(page);
}

async function getDescription(api: ApiClient) {
  return (await api.getIssue("OPS-37")).descriptionHtml;
}

test("keeps all markup that the server admits when a word is appended", async ({
  page,
  createApi,
}) => {
  const api = await createApi(DEMO_LOGINS.maya);
  const html = createRichDescription(IMAGE_ID, FILE_ID);
  await openEditorWith(page, api, html);

  await page.keyboard.type(" done");
  await saveDescription(page);

  expect(await getDescription(api)).toBe(html.replace(/<\/p>$/, " done</p>"));
});

test("keeps a linked image that ends the text when a word is appended", async ({
  page,
  createApi,
}) => {
  const api = await createApi(DEMO_LOGINS.maya);
  const linkedImage = `<a href="https://example.com"><img src="/attachments/${IMAGE_ID}" /></a>`;
  await openEditorWith(page, api, linkedImage);

  await page.keyboard.type("done");
  await saveDescription(page);

  expect(await getDescription(api)).toBe(`<p>${linkedImage}done</p>`);
});

test("writes nothing if the text is unchanged, although the editor normalises it", async ({
  page,
  createApi,
}) => {
  const api = await createApi(DEMO_LOGINS.maya);
  const html = `<ul><li>Bare item</li></ul><img src="/attachments/${IMAGE_ID}" /><p>End</p>`;
  await openEditorWith(page, api, html);

  await page.keyboard.type("x");
  await page.keyboard.press("Backspace");
  await saveDescription(page);

  expect(await getDescription(api)).toBe(html);
});

test("formats text with the toolbar", async ({ page, createApi }) => {
  const api = await createApi(DEMO_LOGINS.maya);
  await openEditorWith(page, api, "");
  async function typeWithFormat(buttonName: string, text: string) {
    await tapButton(page, buttonName);
    await expect(getButton(page, buttonName)).toHaveAttribute("aria-selected", "true");
    await expect(getEditor(page)).toBeFocused();
    await page.keyboard.type(text);
  }

  await typeWithFormat("Bulleted list", "a\n\n");
  await typeWithFormat("Numbered list", "b");
  await typeWithFormat("Bold", "c");
  await typeWithFormat("Italic", "d");
  await saveDescription(page);

  expect(await getDescription(api)).toBe(
    "<ul><li><p>a</p></li></ul><ol><li><p>b<strong>c<em>d</em></strong></p></li></ol>",
  );
});

test("inserts a link whose address is typed without a scheme", async ({ page, createApi }) => {
  const api = await createApi(DEMO_LOGINS.maya);
  await openEditorWith(page, api, "<p>See</p>");

  await tapButton(page, "Link");
  await page.getByRole("textbox", { name: "Address" }).fill("example.com/runbook ");
  await page.getByRole("textbox", { name: "Text (optional)" }).fill("the runbook");
  await tapButton(page, "Add link");
  await saveDescription(page);

  expect(await getDescription(api)).toBe(
    '<p>See <a href="https://example.com/runbook">the runbook</a> </p>',
  );
});

test("inserts a file as a link that shows its name as typed", async ({ page, createApi }) => {
  const api = await createApi(DEMO_LOGINS.maya);
  const fileName = "<b>x & <script> `${1}`.txt";
  await openEditorWith(page, api, "<p>Logs:</p>");

  await attachFiles(page, "Insert file", "Choose file", [createTextFile(fileName)]);
  await expect(getEditor(page)).toContainText(fileName);
  await saveDescription(page);

  await expect(page.getByRole("link", { name: fileName })).toBeVisible();
  expect((await api.getIssue("OPS-37")).attachments.at(-1)?.fileName).toBe(fileName);
});

test("restores a draft and its uploaded image after a restart", async ({ page, createApi }) => {
  const api = await createApi(DEMO_LOGINS.maya);
  await openEditorWith(page, api, "<p>Before</p>");
  await attachFiles(page, "Insert image", "Photo library", [
    await createImageFile(page, api, "chart.png"),
  ]);
  await expect(getEditor(page).getByAltText("chart.png")).toBeVisible();
  await tapButton(page, "Cancel");
  await tapButton(page, "Keep draft");

  await page.reload();
  await openIssue(page, "OPS-37");
  await openEditor(page);

  await expect(getEditor(page).getByAltText("chart.png")).toHaveJSProperty("naturalWidth", 800);
  await saveDescription(page);
  const { descriptionHtml, attachments } = await api.getIssue("OPS-37");
  expect(descriptionHtml).toBe(
    `<p>Before</p><p><img src="/attachments/${attachments.at(-1)?.id}" alt="chart.png" /></p>`,
  );
});

test("neither loads nor saves a pasted image of another origin", async ({
  page,
  createApi,
  backend,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/Content Security Policy/);
  const api = await createApi(DEMO_LOGINS.maya);
  await openEditorWith(page, api, "<p>Text</p>");
  // The test's own server, whose port makes it another origin than the app's.
  const imageUrl = `${backend.apiUrl}/pixel.png`;
  const failedRequest = page.waitForEvent("requestfailed", (request) => request.url() === imageUrl);

  await getEditor(page).evaluate((element, html) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData("text/html", html);
    element.dispatchEvent(new ClipboardEvent("paste", { clipboardData }));
  }, `<p>!<img src="${imageUrl}"></p>`);
  await saveDescription(page);

  expect((await failedRequest).failure()?.errorText).toBe("csp");
  expect(await getDescription(api)).toBe("<p>Text!</p>");
});
