import fc from "fast-check";

import { parseCommentBody, serializeCommentBody } from "@/modules/comments/commentHtml";

import { bodyArbitrary, createBody, PROPERTY_OPTIONS } from "../../support/commentBodies";

const serializeText = (text) => serializeCommentBody({ text, mentions: [] });
const findHrefs = (text) =>
  [...serializeText(text).matchAll(/href="(.*?)"/g)].map(([, href]) => href);

describe("serializeCommentBody", () => {
  it("escapes markup", () => {
    expect(serializeText("<b>x</b> & <script>")).toBe(
      "<p>&lt;b&gt;x&lt;/b&gt; &amp; &lt;script&gt;</p>",
    );
  });

  it("writes a line break for a newline and a paragraph for a blank line", () => {
    expect(serializeText("one\ntwo\n\nthree")).toBe("<p>one<br>two</p><p>three</p>");
  });

  it("keeps indentation from collapsing", () => {
    expect(serializeText("if\n  then")).toBe("<p>if<br>\u00a0\u00a0then</p>");
  });

  it("returns an empty string for white space", () => {
    expect(serializeText(" \n ")).toBe("");
  });

  it("writes a mention with its user id after trimming the text before it", () => {
    const body = createBody(["\n ", { userId: "u1", label: "@Pat O'Brien" }, " hi "]);

    expect(serializeCommentBody(body)).toBe(
      `<p><span data-mention-id="u1">@Pat O'Brien</span> hi</p>`,
    );
  });

  it.each([
    ["See https://example.com/a.", ["https://example.com/a"]],
    ["(https://example.com/a)", ["https://example.com/a"]],
    ["https://example.com/Bug_(software)!", ["https://example.com/Bug_(software)"]],
    [
      "Www.example.com, http://localhost:3000",
      ["https://Www.example.com", "http://localhost:3000"],
    ],
    ["https://example.com/?a=1&b=2", ["https://example.com/?a=1&amp;b=2"]],
    ["見てhttps://example.com/a。次に", ["https://example.com/a"]],
    ["pat@www.example.com", []],
    ["https://...", []],
    ["javascript:alert(1)", []],
  ])("links the addresses in %s", (text, expectedHrefs) => {
    expect(findHrefs(text)).toEqual(expectedHrefs);
  });

  it("writes only the tags that the server allows, for any text", () => {
    const allowedTagPattern =
      /<\/?p>|<br>|<a href="[^"<>]*">|<\/a>|<span data-mention-id="[\w-]+">|<\/span>/g;
    fc.assert(
      fc.property(bodyArbitrary, (body) => {
        expect(serializeCommentBody(body).replace(allowedTagPattern, "")).not.toMatch(/[<>]/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("parseCommentBody", () => {
  it("restores the text and mentions of any trimmed body", () => {
    fc.assert(
      fc.property(bodyArbitrary, (body) => {
        fc.pre(body.text === body.text.trim());
        expect(parseCommentBody(serializeCommentBody(body))).toEqual(body);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("reads the server's self-closing line break", () => {
    expect(parseCommentBody("<p>one<br />two</p>").text).toBe("one\ntwo");
  });

  it("keeps the address of a link that has a label", () => {
    const html = '<p>See <a href="https://example.com">the notes</a>.</p>';

    expect(parseCommentBody(html).text).toBe("See the notes (https://example.com).");
  });
});
