import { describe, expect, it } from "vitest";
import { extractAttachmentIds, extractMentionIds } from "../../src/rich-text/references.js";
import { sanitizeComment, sanitizeDescription } from "../../src/rich-text/sanitize.js";

const FIRST_ID = "0b0e1c52-6f0e-4a57-9a53-0d1f6c1b7a01";
const SECOND_ID = "0b0e1c52-6f0e-4a57-9a53-0d1f6c1b7a02";

describe("sanitizeDescription", () => {
  it("keeps nested lists, inline code, a link, an image and a file", () => {
    const html =
      '<h2>Steps</h2><ol start="3"><li><p>Run <code>make</code></p>' +
      "<ul><li><p><strong>a</strong> <em>b</em> <s>c</s><br />d</p></li></ul></li></ol>" +
      '<blockquote><p><a href="https://example.com/?a=1&amp;b=2">docs</a></p></blockquote>' +
      `<img src="/attachments/${FIRST_ID}" alt="chart" />` +
      `<p><a href="/attachments/${SECOND_ID}">report.pdf</a></p>`;

    expect(sanitizeDescription(html)).toBe(html);
  });

  it("converts equivalent tags to the editor's own", () => {
    expect(sanitizeDescription("<pre><b>a</b><i>b</i><del>c</del></pre>")).toBe(
      "<p><strong>a</strong><em>b</em><s>c</s></p>",
    );
  });

  it("keeps the text of markup that the editor cannot represent", () => {
    expect(sanitizeDescription('<p style="color:red"><u>a</u><mark>b</mark></p>')).toBe(
      "<p>ab</p>",
    );
  });

  it.each([
    "https://example.com/pixel.png",
    "//example.com/pixel.png",
    "data:image/png;base64,AAAA",
    `https://example.com/attachments/${FIRST_ID}`,
    `/attachments/${FIRST_ID}/../../me`,
  ])("removes an image with src %s", (src) => {
    expect(sanitizeDescription(`<p>text</p><img src="${src}">`)).toBe("<p>text</p>");
  });
});

describe("sanitizeComment", () => {
  it("keeps paragraphs, breaks and mentions", () => {
    const html = `<p>Hi <span data-mention-id="${FIRST_ID}">@Sam O'Neil</span><br />bye</p>`;

    expect(sanitizeComment(html)).toBe(html);
  });

  it("removes formatting and images", () => {
    const html = `<p><strong>a</strong><img src="/attachments/${FIRST_ID}"></p>`;

    expect(sanitizeComment(html)).toBe("<p>a</p>");
  });

  it("reduces a mention without a valid id to its text", () => {
    expect(sanitizeComment('<p><span data-mention-id="sam">@Sam</span></p>')).toBe("<p>@Sam</p>");
  });
});

describe.each([sanitizeDescription, sanitizeComment])("rules shared by %o", (sanitize) => {
  it.each(["http://example.com", "HTTPS://example.com", "mailto:sam@example.com"])(
    "keeps a link to %s",
    (href) => {
      const html = `<p><a href="${href}">text</a></p>`;

      expect(sanitize(html)).toBe(html);
    },
  );

  it.each(["javascript:alert(1)", "tel:123", "tessera://issues/OPS-1", "//example.com", "/me"])(
    "reduces a link to %s to its text",
    (href) => {
      expect(sanitize(`<p><a href="${href}">text</a></p>`)).toBe("<p>text</p>");
    },
  );

  it("keeps typed markup as text", () => {
    const html = "<p>&lt;b&gt;x&lt;/b&gt; &amp; &lt;script&gt;</p>";

    expect(sanitize(html)).toBe(html);
  });

  it("returns an empty string for a document without content", () => {
    expect(sanitize("<p></p><p>&nbsp;<br></p>")).toBe("");
  });
});

describe("extractAttachmentIds", () => {
  it("returns each embedded or linked attachment once", () => {
    const image = `<img src="/attachments/${FIRST_ID}" />`;
    const html = `${image}${image}<p><a href="/attachments/${SECOND_ID}">file</a></p>`;

    expect(extractAttachmentIds(html)).toEqual([FIRST_ID, SECOND_ID]);
  });
});

describe("extractMentionIds", () => {
  it("returns each mentioned user once, in lower case", () => {
    const html =
      `<span data-mention-id="${FIRST_ID}">@Sam</span>` +
      `<span data-mention-id="${FIRST_ID.toUpperCase()}">@Sam</span>`;

    expect(extractMentionIds(html)).toEqual([FIRST_ID]);
  });

  it("ignores mention markup that was typed as text", () => {
    const html = `<p>&lt;span data-mention-id="${FIRST_ID}"&gt;@Sam&lt;/span&gt;</p>`;

    expect(extractMentionIds(html)).toEqual([]);
  });
});
