import fc from "fast-check";

import { toEditorHtml, toStoredHtml } from "@/modules/description/descriptionHtml";
import { parseLinkUrl } from "@/modules/description/linkUrl";

import { createAttachment } from "../../support/factories";

const API_URL = "https://example.com/attachments/tracker/";

it("restores any description whose image URLs were signed", () => {
  const text = fc
    .string({ minLength: 1 })
    .map((value) => value.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`));
  const block = fc.oneof(
    text.map((value) => `<p>${value} src="/attachments/known"</p>`),
    fc
      .tuple(fc.constantFrom("known", "removed"), text)
      .map(([id, alt]) => `<img alt="${alt}" src="/attachments/${id}">`),
  );

  fc.assert(
    fc.property(fc.array(block), (blocks) => {
      const html = blocks.join("");
      expect(toStoredHtml(toEditorHtml(html, [createAttachment("known")], API_URL))).toBe(html);
    }),
    { seed: 1 },
  );
});

it.each([
  '<img src="https://example.com/a.png">',
  '<img src="data:image/png;base64,AA==">',
  "<p></p><p></p>",
])("does not store %s", (html) => {
  expect(toStoredHtml(`<p>Text</p>${html}`)).toBe("<p>Text</p>");
});

it.each([
  [" example.com/a?b=1 ", "https://example.com/a?b=1"],
  ["wiki.example.com:8443", "https://wiki.example.com:8443"],
  ["http://wiki/Run book", "http://wiki/Run%20book"],
  ["it@example.com", "mailto:it@example.com"],
  ["the handbook", undefined],
  ["javascript:alert(document.cookie)", undefined],
  ["", undefined],
])("reads the link address %j as %s", (text, expectedUrl) => {
  expect(parseLinkUrl(text)).toBe(expectedUrl);
});
