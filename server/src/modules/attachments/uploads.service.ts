import { stat } from "node:fs/promises";
import path from "node:path";
import { eq } from "drizzle-orm";
import type { Context } from "../../context.js";
import { getFirstRow } from "../../database/queries.js";
import { attachments } from "../../database/schema/index.js";
import { ApiError, createIdConflictError } from "../../http/errors.js";
import type { CreateResult } from "../../http/route.js";
import { runTransaction } from "../../realtime/outbox.js";
import type { Caller } from "../auth/authentication.js";
import { getAccessibleIssue } from "../issues/issue-access.js";
import type { Attachment } from "./attachments.schemas.js";
import { getAttachment, toAttachment } from "./attachments.service.js";
import {
  detectMimeType,
  isDisplayableImage,
  isPlayableVideo,
  isRasterImage,
} from "./file-types.js";
import { createThumbnail, removeLocationData } from "./images.js";
import type { Upload } from "./multipart.js";
import { runStorageOperation, storeObject } from "./storage.js";

export async function createAttachment(
  context: Context,
  caller: Caller,
  upload: Upload,
): Promise<CreateResult<Attachment>> {
  const { id, issueId, fileName, stagedObject } = upload;
  const issue = issueId && (await getAccessibleIssue(context.database, caller, issueId));
  const file = await runStorageOperation(context, () => prepareFile(upload));
  if (!file) {
    throw new ApiError(
      "attachment_type_not_allowed",
      "file is not an image, video, PDF, office document or text file",
    );
  }

  const row = await runTransaction(context, async (transaction, outbox) => {
    const { objectKey } = stagedObject;
    const [row] = await transaction
      .insert(attachments)
      .values({ ...file, id, issueId, fileName, objectKey, uploadedBy: caller.userId })
      .onConflictDoNothing()
      .returning();
    if (!row) return undefined;

    // Before the commit, so that no record exists without its files.
    await storeObject(context, stagedObject);
    if (issue) {
      const { projectId } = issue;
      outbox.addProjectEvent(projectId, "issue:updated", { issueId: issue.id, projectId });
    }
    return row;
  });
  if (row) return { record: toAttachment(context, row), isCreated: true };
  return { record: await getRepeatedAttachment(context, caller, id), isCreated: false };
}

/** Removes location data and writes the thumbnail. Returns null if the type is not allowed. */
export async function prepareFile({
  fileName,
  stagedObject: { directory },
}: Pick<Upload, "fileName" | "stagedObject">) {
  const filePath = path.join(directory, "original");
  const mimeType = await detectMimeType(filePath, fileName);
  if (!mimeType) return null;

  if (isRasterImage(mimeType)) await removeLocationData(filePath);
  const imageSize = isDisplayableImage(mimeType)
    ? await createThumbnail(filePath, path.join(directory, "thumbnail"))
    : null;
  const { size: sizeBytes } = await stat(filePath);

  if (imageSize) return { mimeType, sizeBytes, kind: "image", ...imageSize } as const;
  return { mimeType, sizeBytes, kind: isPlayableVideo(mimeType) ? "video" : "file" } as const;
}

async function getRepeatedAttachment(context: Context, caller: Caller, id: string) {
  const { uploadedBy } = getFirstRow(
    await context.database.select().from(attachments).where(eq(attachments.id, id)),
  );
  if (uploadedBy !== caller.userId) throw createIdConflictError(id);
  return getAttachment(context, caller, id);
}
