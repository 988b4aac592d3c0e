import { expect, type Page } from "@playwright/test";
import { tapButton } from "./controls";

export function getEditor(page: Page) {
  return page.frameLocator("iframe").getByRole("textbox", { name: "Description" });
}

/** Starts on Issue Detail, and ends with the caret at the end of the text. */
export async function openEditor(page: Page): Promise<void> {
  await tapButton(page, /^(Edit|Add) description$/);
  await expect(getEditor(page)).toBeFocused();
}

export async function saveDescription(page: Page): Promise<void> {
  await tapButton(page, "Save");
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
