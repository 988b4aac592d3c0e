import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { sanitizeComment, sanitizeDescription } from "../../src/rich-text/sanitize.js";

const PARAMETERS = { numRuns: 500 };
const ID = "0b0e1c52-6f0e-4a57-9a53-0d1f6c1b7a01";

const tagName = fc.constantFrom(
  ..."p br a img span b strong pre code h1 h2 ul ol li blockquote div table td".split(" "),
  ..."script style iframe svg math textarea noscript xmp".split(" "),
);
const attribute = fc.constantFrom(
  "",
  ' href="https://example.com"',
  ' href="javascript:alert(1)"',
  ' href=" java&#9;script:alert(1)"',
  ` src="/attachments/${ID}"`,
  ' src="x" onerror="alert(1)"',
  ` data-mention-id="${ID}" onclick="alert(1)"`,
);
const markup = fc
  .array(
    fc.oneof(
      fc.tuple(tagName, attribute).map(([name, attributes]) => `<${name}${attributes}>`),
      tagName.map((name) => `</${name}>`),
      fc.constantFrom("<", ">", "&", '"', "&lt;script&gt;", "<!--", "-->", "<![CDATA["),
      fc.string({ maxLength: 6 }),
    ),
    { maxLength: 30, size: "max" },
  )
  .map((fragments) => fragments.join(""));

describe.each([sanitizeDescription, sanitizeComment])("%o", (sanitize) => {
  it("is idempotent", () => {
    fc.assert(
      fc.property(markup, (html) => {
        const sanitizedHtml = sanitize(html);

        expect(sanitize(sanitizedHtml)).toBe(sanitizedHtml);
      }),
      PARAMETERS,
    );
  });

  it("never emits a script element, an event handler or a script URL", () => {
    fc.assert(
      fc.property(markup, (html) => {
        const tags = sanitize(html).match(/<[^>]*>/g) ?? [];

        expect(tags.filter((tag) => /script|style|iframe|svg|\son\w+=/i.test(tag))).toEqual([]);
      }),
      PARAMETERS,
    );
  });
});
