/** Input limits that clients share. Published as `x-limits` in openapi.json. */
export const LIMITS = {
  titleLength: 200,
  descriptionLength: 200_000,
  commentLength: 50_000,
  noteLength: 500,
  searchLength: 200,
  filterValueCount: 50,
  pageSize: 500,
  attachmentBytes: 25 * 1024 * 1024,
  attachmentsPerComment: 50,
  passwordMinLength: 10,
  passwordMaxLength: 256,
  minutesPerDay: 1440,
  attachmentExtensions: [
    ...["jpg", "jpeg", "png", "gif", "webp", "avif", "heic", "heif", "bmp", "tif", "tiff", "svg"],
    ...["mp4", "m4v", "mov", "webm", "3gp", "mkv", "avi"],
    ...["pdf", "doc", "docx", "xls", "xlsx", "ppt", "pptx", "odt", "ods", "odp", "rtf"],
    ...["txt", "md", "csv", "tsv", "log", "json", "xml", "yaml", "yml"],
  ],
};

export const MAX_JSON_BODY_BYTES = 1024 * 1024;
export const MAX_HTML_DEPTH = 50;
export const MAX_LABELS_PER_ISSUE = 200;
export const DEFAULT_PAGE_SIZE = 50;
