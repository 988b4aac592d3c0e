import { eq } from "drizzle-orm";
import type { Response } from "express";
import type { Context } from "../../context.js";
import { attachments } from "../../database/schema/index.js";
import { ApiError, createNotFoundError } from "../../http/errors.js";
import type { ContentQuery } from "./attachments.schemas.js";
import type { AttachmentRow } from "./attachments.service.js";
import { THUMBNAIL_MIME_TYPE } from "./images.js";
import { isValidContentUrl } from "./signed-urls.js";
import { getObjectDirectory, reportStorageError } from "./storage.js";

type SendFileError = Error & { code?: string; syscall?: string; status?: number };

export async function sendAttachmentContent(
  context: Context,
  response: Response,
  id: string,
  query: ContentQuery,
): Promise<void> {
  if (!isValidContentUrl(context.config.secretKey, id, query)) {
    throw new ApiError("not_found", `The URL of attachmentId ${id} is invalid or expired`);
  }
  const [row] = await context.database.select().from(attachments).where(eq(attachments.id, id));
  if (!row) throw createNotFoundError("attachmentId", id);

  const root = getObjectDirectory(context, row.objectKey);
  const headers = {
    "Content-Type": query.variant === "thumbnail" ? THUMBNAIL_MIME_TYPE : row.mimeType,
    "Content-Disposition": formatContentDisposition(row),
    // Compression would make the body disagree with the byte offsets of a Range request.
    "Cache-Control": "no-store, no-transform",
  };
  const error = await new Promise<SendFileError | undefined>((resolve) =>
    response.sendFile(query.variant, { root, headers }, resolve),
  );

  // Video players routinely close the connection before the end of the file.
  if (!error || error.code === "ECONNABORTED" || error.syscall === "write") return;
  if (error.syscall || !error.status) throw reportStorageError(context, error);
  // The request's Range or precondition cannot be satisfied.
  response.status(error.status).end();
}

/** Only raster images and video are inline, so a browser never runs an uploaded document. */
function formatContentDisposition({ kind, fileName }: AttachmentRow): string {
  // RFC 8187 also reserves the four characters that encodeURIComponent leaves as they are.
  const encodedName = encodeURIComponent(fileName).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
  return `${kind === "file" ? "attachment" : "inline"}; filename*=UTF-8''${encodedName}`;
}
