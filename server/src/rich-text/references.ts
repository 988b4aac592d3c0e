import sanitizeHtml from "sanitize-html";

const UUID_SOURCE = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";
const UUID_PATTERN = new RegExp(`^${UUID_SOURCE}$`, "i");
const ATTACHMENT_PATH_PATTERN = new RegExp(`^/attachments/(${UUID_SOURCE})$`, "i");

export const MENTION_ATTRIBUTE = "data-mention-id";

/** Returns the id in a canonical `/attachments/{id}` path, or undefined for any other URL. */
export function parseAttachmentId(url = ""): string | undefined {
  return ATTACHMENT_PATH_PATTERN.exec(url)?.[1]?.toLowerCase();
}

export function parseMentionId(attributes: sanitizeHtml.Attributes): string | undefined {
  return UUID_PATTERN.exec(attributes[MENTION_ATTRIBUTE] ?? "")?.[0].toLowerCase();
}

/** Returns the distinct attachments that sanitised `html` embeds or links to. */
export function extractAttachmentIds(html: string): string[] {
  return collectIds(html, ({ src, href }) => parseAttachmentId(src ?? href));
}

/** Returns the distinct users that sanitised `html` mentions. */
export function extractMentionIds(html: string): string[] {
  return collectIds(html, parseMentionId);
}

function collectIds(
  html: string,
  parseId: (attributes: sanitizeHtml.Attributes) => string | undefined,
): string[] {
  const ids = new Set<string>();
  sanitizeHtml(html, {
    onOpenTag: (_tagName, attributes) => {
      const id = parseId(attributes);
      if (id) ids.add(id);
    },
  });
  return [...ids];
}
