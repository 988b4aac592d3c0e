import type { Attachment } from "@/api/generated";
import {
  getAttachmentPath,
  getImageSource,
  toAbsoluteUrl,
} from "@/modules/attachments/attachmentUrls";

// The server and the editor both escape "<" in text and double-quote attributes, so a pattern
// cannot mistake what the user typed for a tag.
const IMAGE_TAG_PATTERN = /<img(?:"[^"]*"|[^">])*>/g;
const SOURCE_PATTERN = / src="([^"]*)"/;
const ATTACHMENT_URL_PATTERN = /\/attachments\/([\w-]+)(?:\/content(?:\?.*)?)?$/;
const TRAILING_EMPTY_PARAGRAPHS_PATTERN = /(?:<p><\/p>)+$/;

function parseImageId(imageTag: string): string | undefined {
  const [, source = ""] = SOURCE_PATTERN.exec(imageTag) ?? [];
  return ATTACHMENT_URL_PATTERN.exec(source)?.[1]?.toLowerCase();
}

/** Gives each attachment's image a new source, and drops any other image. */
function replaceImageSources(html: string, getSource: (attachmentId: string) => string): string {
  return html.replace(IMAGE_TAG_PATTERN, (tag) => {
    const attachmentId = parseImageId(tag);
    return attachmentId
      ? tag.replace(SOURCE_PATTERN, () => ` src="${getSource(attachmentId)}"`)
      : "";
  });
}

export function extractImageIds(html: string): string[] {
  const imageTags = html.match(IMAGE_TAG_PATTERN) ?? [];
  return [...new Set(imageTags.flatMap((tag) => parseImageId(tag) ?? []))];
}

/** Swaps in signed image URLs. An image without a record keeps its reference, but cannot load. */
export function toEditorHtml(html: string, attachments: Attachment[], apiUrl: string): string {
  return replaceImageSources(html, (attachmentId) => {
    const attachment = attachments.find(({ id }) => id === attachmentId);
    return attachment
      ? getImageSource(apiUrl, attachment, "thumbnail").uri.replaceAll("&", "&amp;")
      : toAbsoluteUrl(apiUrl, getAttachmentPath(attachmentId));
  });
}

/** The inverse of toEditorHtml. An empty document becomes "". */
export function toStoredHtml(editorHtml: string): string {
  return replaceImageSources(editorHtml, getAttachmentPath).replace(
    TRAILING_EMPTY_PARAGRAPHS_PATTERN,
    "",
  );
}
