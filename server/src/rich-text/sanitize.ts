import sanitizeHtml from "sanitize-html";
import { MENTION_ATTRIBUTE, parseAttachmentId, parseMentionId } from "./references.js";

const EXTERNAL_LINK_PATTERN = /^(https?:\/\/|mailto:)\S/i;

/** The editor drops any other markup on the next edit, so the server never stores it. */
const DESCRIPTION_OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: [
    ...["p", "br", "blockquote", "ul", "ol", "li", "img"],
    ...["h1", "h2", "h3", "h4", "h5", "h6"],
    ...["strong", "em", "s", "code", "a"],
  ],
  allowedAttributes: { a: ["href"], img: ["src", "alt"], ol: ["start"] },
  transformTags: { b: "strong", i: "em", del: "s", strike: "s", pre: "p" },
  exclusiveFilter: (element) => {
    if (element.tag === "img") return !parseAttachmentId(element.attribs.src);
    return isUnsupportedLink(element) && "excludeTag";
  },
};

const COMMENT_OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: ["p", "br", "a", "span"],
  allowedAttributes: { a: ["href"], span: [MENTION_ATTRIBUTE] },
  exclusiveFilter: (element) => {
    if (element.tag === "span") return !parseMentionId(element.attribs) && "excludeTag";
    return isUnsupportedLink(element) && "excludeTag";
  },
};

export function sanitizeDescription(html: string): string {
  return sanitize(html, DESCRIPTION_OPTIONS);
}

export function sanitizeComment(html: string): string {
  return sanitize(html, COMMENT_OPTIONS);
}

/** Returns "" for a document with neither text nor images, such as the editor's `<p></p>`. */
function sanitize(html: string, options: sanitizeHtml.IOptions): string {
  // Removing an element can leave invalid nesting, such as <p> in <p>; a second pass resolves it.
  const sanitizedHtml = sanitizeHtml(sanitizeHtml(html, options), options);
  const content = sanitizeHtml(sanitizedHtml, { allowedTags: ["img"] });
  return content.trim() === "" ? "" : sanitizedHtml;
}

function isUnsupportedLink({ tag, attribs: { href = "" } }: sanitizeHtml.IFrame): boolean {
  return tag === "a" && !EXTERNAL_LINK_PATTERN.test(href) && !parseAttachmentId(href);
}
