import type { PickedFile } from "@/adapters/types";
import type { ApiError } from "@/api/errors";
import { LIMITS } from "@/api/limits.generated";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const ALLOWED_EXTENSIONS: readonly string[] = LIMITS.attachmentExtensions;

/** Returns the extension in lower case without its dot, or "" if fileName has none. */
function getExtension(fileName: string): string {
  return /\.([a-z\d]+)$/i.exec(fileName)?.[1]?.toLowerCase() ?? "";
}

/** Returns the error with which the server would refuse the file. */
export function validateFile({ name, sizeBytes = 0 }: PickedFile): ApiError | undefined {
  const extension = getExtension(name);
  // A name without an extension says nothing, so the server decides by the content.
  if (extension && !ALLOWED_EXTENSIONS.includes(extension)) {
    return {
      code: "attachment_type_not_allowed",
      message: `extension ${extension} is not allowed`,
    };
  }
  if (sizeBytes > LIMITS.attachmentBytes) {
    const message = `sizeBytes ${sizeBytes} exceeds ${LIMITS.attachmentBytes}`;
    return { code: "attachment_too_large", message };
  }
  return undefined;
}

/** "512 B", "184 KB", "2.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < KILOBYTE) return `${sizeBytes} B`;
  const kilobytes = Math.round(sizeBytes / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}
