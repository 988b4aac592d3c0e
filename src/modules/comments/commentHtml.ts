import { Parser } from "htmlparser2";

import type { CommentBody, MentionRange } from "@/store/comments/commentDrafts.slice";

import { replaceRange } from "./mentions";

const MENTION_ATTRIBUTE = "data-mention-id";
const NO_BREAK_SPACE = "\u00a0";

/** Ends at white space and at CJK punctuation, which needs no space after it. */
const URL_PATTERN = /(?<![\w@./])(?:https?:\/\/|www\.)[^\s<>"“”\u3001-\u3011！（），：；？]+/gi;
const TRAILING_PUNCTUATION = ".,:;!?'’…*";
const OPENING_BRACKETS: Record<string, string> = { ")": "(", "]": "[", "}": "{" };

function escapeHtml(text: string) {
  return text
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;")
    .replaceAll('"', "&quot;");
}

/** Drops the punctuation of the surrounding sentence, but keeps a bracket that the URL opened. */
function trimUrl(candidate: string): string {
  let url = candidate;
  for (let last = url.slice(-1); last; last = url.slice(-1)) {
    const opening = OPENING_BRACKETS[last];
    const isUnbalanced = opening && url.split(last).length > url.split(opening).length;
    if (!isUnbalanced && !TRAILING_PUNCTUATION.includes(last)) break;
    url = url.slice(0, -1);
  }
  return url;
}

function toHref(url: string) {
  return /^www\./i.test(url) ? `https://${url}` : url;
}

function serializeText(text: string): string {
  let html = "";
  let index = 0;
  for (const match of text.matchAll(URL_PATTERN)) {
    const url = trimUrl(match[0]);
    if (!/^https?:\/\/./i.test(toHref(url))) continue;
    html += escapeHtml(text.slice(index, match.index));
    html += `<a href="${escapeHtml(toHref(url))}">${escapeHtml(url)}</a>`;
    index = match.index + url.length;
  }
  return html + escapeHtml(text.slice(index));
}

function trimBody(body: CommentBody): CommentBody {
  const { length } = body.text;
  const trimmedEnd = replaceRange(body, { start: body.text.trimEnd().length, end: length }, "");
  const { text } = trimmedEnd;
  return replaceRange(trimmedEnd, { start: 0, end: text.length - text.trimStart().length }, "");
}

/** Returns "" for a body that has only white space. */
export function serializeCommentBody(body: CommentBody): string {
  const { text, mentions } = trimBody(body);
  if (text === "") return "";

  let html = "";
  let index = 0;
  for (const { userId, start, end } of mentions) {
    html += serializeText(text.slice(index, start));
    html += `<span ${MENTION_ATTRIBUTE}="${userId}">${escapeHtml(text.slice(start, end))}</span>`;
    index = end;
  }
  html += serializeText(text.slice(index));

  const paragraphs = html
    // HTML collapses repeated spaces, which would flatten the indentation of pasted code.
    .replace(/(?<=\s) /g, NO_BREAK_SPACE)
    .split("\n\n");
  return paragraphs.map((paragraph) => `<p>${paragraph.replaceAll("\n", "<br>")}</p>`).join("");
}

/** The inverse of serializeCommentBody. A link with a label keeps its address after the label. */
export function parseCommentBody(html: string): CommentBody {
  let text = "";
  let paragraphCount = 0;
  const mentions: MentionRange[] = [];
  const openElements: { start: number; attributes: Record<string, string> }[] = [];

  new Parser({
    onopentag: (name, attributes) => {
      if (name === "br") text += "\n";
      if (name === "p" && paragraphCount++ > 0) text += "\n\n";
      openElements.push({ start: text.length, attributes });
    },
    ontext: (data) => {
      text += data.replaceAll(NO_BREAK_SPACE, " ");
    },
    onclosetag: () => {
      const { start = 0, attributes = {} } = openElements.pop() ?? {};
      const { href, [MENTION_ATTRIBUTE]: userId } = attributes;
      if (href && href !== toHref(text.slice(start))) text += ` (${href})`;
      if (userId && start >= (mentions.at(-1)?.end ?? 0)) {
        mentions.push({ userId, start, end: text.length });
      }
    },
  }).end(html);

  return { text, mentions };
}
