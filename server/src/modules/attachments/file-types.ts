import { createReadStream } from "node:fs";
import { extname } from "node:path";
import { buffer } from "node:stream/consumers";
import { fileTypeFromFile } from "file-type";

const TEXT_SAMPLE_BYTES = 8192;
const OPEN_XML_PREFIX = "application/vnd.openxmlformats-officedocument";

/** The types that phones can show. Any other allowed type is a file that the system opens. */
const DISPLAYABLE_IMAGE_PATTERN = /^image\/(jpeg|a?png|gif|webp|avif)$/;
const PLAYABLE_VIDEO_PATTERN = /^video\/(mp4|x-m4v|quicktime|webm|3gpp)$/;

/** Types that have a signature, by the extension that file-type reports for it. */
const SIGNATURE_EXTENSIONS = new Set([
  ...["jpg", "png", "apng", "gif", "webp", "avif", "heic", "bmp", "tif"],
  ...["mp4", "m4v", "mov", "webm", "3gp", "mkv", "avi"],
  ...["pdf", "rtf", "docx", "xlsx", "pptx", "odt", "ods", "odp"],
]);

/** Legacy and password-protected Office documents all have the compound file signature. */
const COMPOUND_FILE_TYPES = new Map([
  ["doc", "application/msword"],
  ["xls", "application/vnd.ms-excel"],
  ["ppt", "application/vnd.ms-powerpoint"],
  ["docx", `${OPEN_XML_PREFIX}.wordprocessingml.document`],
  ["xlsx", `${OPEN_XML_PREFIX}.spreadsheetml.sheet`],
  ["pptx", `${OPEN_XML_PREFIX}.presentationml.presentation`],
]);

const TEXT_TYPES = new Map([
  ["txt", "text/plain"],
  ["log", "text/plain"],
  ["md", "text/markdown"],
  ["csv", "text/csv"],
  ["tsv", "text/tab-separated-values"],
  ["json", "application/json"],
  ["xml", "application/xml"],
  ["yaml", "application/yaml"],
  ["yml", "application/yaml"],
  ["svg", "image/svg+xml"],
]);

/**
 * Returns the MIME type of an allowed file, or undefined for any other. The content decides;
 * `fileName` only selects among types whose content looks alike.
 */
export async function detectMimeType(
  filePath: string,
  fileName: string,
): Promise<string | undefined> {
  const extension = extname(fileName).slice(1).toLowerCase();
  // Text is checked first, because file-type takes text that starts with "BM" or "GIF" for an image.
  if (TEXT_TYPES.has(extension) && (await isTextFile(filePath))) return TEXT_TYPES.get(extension);

  const signature = await fileTypeFromFile(filePath);
  if (signature?.ext === "cfb") return COMPOUND_FILE_TYPES.get(extension);
  return signature && SIGNATURE_EXTENSIONS.has(signature.ext) ? signature.mime : undefined;
}

/** Excludes SVG, which is text. */
export function isRasterImage(mimeType: string): boolean {
  return mimeType.startsWith("image/") && mimeType !== TEXT_TYPES.get("svg");
}

export function isDisplayableImage(mimeType: string): boolean {
  return DISPLAYABLE_IMAGE_PATTERN.test(mimeType);
}

export function isPlayableVideo(mimeType: string): boolean {
  return PLAYABLE_VIDEO_PATTERN.test(mimeType);
}

/** Text in any encoding has no NUL byte, except UTF-16, which starts with a byte order mark. */
async function isTextFile(filePath: string): Promise<boolean> {
  const sample = await buffer(createReadStream(filePath, { end: TEXT_SAMPLE_BYTES - 1 }));
  return !sample.includes(0) || ["fffe", "feff"].includes(sample.toString("hex", 0, 2));
}
