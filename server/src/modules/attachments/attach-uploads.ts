import { and, eq, not, or } from "drizzle-orm";
import type { Executor } from "../../database/client.js";
import { equalsAny } from "../../database/queries.js";
import { attachments } from "../../database/schema/index.js";
import { createNotFoundError } from "../../http/errors.js";
import { extractAttachmentIds } from "../../rich-text/references.js";
import type { Caller } from "../auth/authentication.js";
import { isUnattachedUploadOf, type AttachmentRow } from "./attachments.service.js";

/**
 * Attaches the caller's uploads that a description references. Any other reference is left
 * unresolved, so that a description can still be saved after one of its files was deleted.
 */
export async function attachDescriptionUploads(
  transaction: Executor,
  caller: Caller,
  issueId: string,
  descriptionHtml: string | undefined,
): Promise<void> {
  const attachmentIds = descriptionHtml ? extractAttachmentIds(descriptionHtml) : [];
  if (attachmentIds.length === 0) return;
  await transaction
    .update(attachments)
    .set({ issueId })
    .where(and(equalsAny(attachments.id, attachmentIds), isUnattachedUploadOf(caller)));
}

/** Throws `not_found` unless each id is the caller's unattached upload or already on the comment. */
export async function attachCommentUploads(
  transaction: Executor,
  caller: Caller,
  comment: { id: string; issueId: string },
  attachmentIds: string[],
): Promise<void> {
  if (attachmentIds.length === 0) return;
  const attachedRows = await transaction
    .update(attachments)
    .set({ issueId: comment.issueId, commentId: comment.id })
    .where(
      and(
        equalsAny(attachments.id, attachmentIds),
        or(isUnattachedUploadOf(caller), eq(attachments.commentId, comment.id)),
      ),
    )
    .returning({ id: attachments.id });
  const missingId = attachmentIds.find((id) => !attachedRows.some((row) => row.id === id));
  if (missingId) throw createNotFoundError("attachmentId", missingId);
}

/** Pass the result to `removeObjects` after the commit. */
export function deleteCommentAttachments(
  transaction: Executor,
  commentId: string,
  retainedIds: string[] = [],
): Promise<AttachmentRow[]> {
  return transaction
    .delete(attachments)
    .where(and(eq(attachments.commentId, commentId), not(equalsAny(attachments.id, retainedIds))))
    .returning();
}
