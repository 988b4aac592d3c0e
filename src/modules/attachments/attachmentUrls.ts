import type { CachedImageSource } from "@/adapters/types";
import type { Attachment } from "@/api/generated";

const ATTACHMENT_PATH_PATTERN = /^\/attachments\/([\w-]+)$/;

/** A video requests its URL again while it plays, so a URL this close to expiry is replaced. */
const EXPIRY_MARGIN_MS = 10 * 60_000;

/** Returns the path by which rich text refers to an attachment. */
export function getAttachmentPath(attachmentId: string): string {
  return `/attachments/${attachmentId}`;
}

/** The inverse of getAttachmentPath. Returns undefined for any other URL. */
export function parseAttachmentId(url = ""): string | undefined {
  return ATTACHMENT_PATH_PATTERN.exec(url)?.[1]?.toLowerCase();
}

/** Keeps the sub-path of apiUrl, which URL resolution would drop. */
export function toAbsoluteUrl(apiUrl: string, signedPath: string): string {
  return apiUrl.replace(/\/+$/, "") + signedPath;
}

export function hasExpiringUrl(attachment: Attachment): boolean {
  return Date.parse(attachment.urlExpiresAt) - Date.now() < EXPIRY_MARGIN_MS;
}

export function getImageSource(
  apiUrl: string,
  { id, url, thumbnailUrl }: Attachment,
  variant: "original" | "thumbnail",
): CachedImageSource {
  return {
    uri: toAbsoluteUrl(apiUrl, variant === "thumbnail" ? (thumbnailUrl ?? url) : url),
    // iOS names the cached file with the key's extension, and cannot open one that has none.
    cacheKey: `${id}.${variant}`,
  };
}
