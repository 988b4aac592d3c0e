import { and, eq, isNull, or, sql } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { definePreparedQuery, equalsAny } from "../../database/queries.js";
import { attachments, issues } from "../../database/schema/index.js";
import { ApiError, createNotFoundError } from "../../http/errors.js";
import { runTransaction } from "../../realtime/outbox.js";
import type { Caller } from "../auth/authentication.js";
import type { Attachment, ContentVariant } from "./attachments.schemas.js";
import { getUrlExpiry, signContentUrl } from "./signed-urls.js";
import { removeObjects } from "./storage.js";

export type AttachmentRow = typeof attachments.$inferSelect;

const selectIssueAttachments = definePreparedQuery("select_issue_attachments", (executor) =>
  executor
    .select()
    .from(attachments)
    .where(and(eq(attachments.issueId, sql.placeholder("issueId")), isNull(attachments.commentId)))
    .orderBy(attachments.createdAt, attachments.id),
);

const selectCommentAttachments = definePreparedQuery("select_comment_attachments", (executor) =>
  executor
    .select()
    .from(attachments)
    .where(equalsAny(attachments.commentId, sql.placeholder("commentIds")))
    .orderBy(attachments.createdAt, attachments.id),
);

export function toAttachment({ config }: Context, row: AttachmentRow): Attachment {
  const urlExpiresAt = getUrlExpiry();
  const signUrl = (variant: ContentVariant) =>
    signContentUrl(config.secretKey, row.id, variant, urlExpiresAt);
  return {
    id: row.id,
    issueId: row.issueId,
    commentId: row.commentId,
    fileName: row.fileName,
    mimeType: row.mimeType,
    sizeBytes: row.sizeBytes,
    uploadedBy: row.uploadedBy,
    createdAt: row.createdAt,
    kind: row.kind,
    width: row.width,
    height: row.height,
    url: signUrl("original"),
    thumbnailUrl: row.kind === "image" ? signUrl("thumbnail") : null,
    urlExpiresAt,
  };
}

/** Excludes the attachments of the issue's comments. Does not check access to the issue. */
export async function listIssueAttachments(
  context: Context,
  issueId: string,
): Promise<Attachment[]> {
  const rows = await selectIssueAttachments(context.database).execute({ issueId });
  return rows.map((row) => toAttachment(context, row));
}

/** Does not check access to the comments. */
export async function listCommentAttachments(
  context: Context,
  commentIds: string[],
): Promise<Attachment[]> {
  if (commentIds.length === 0) return [];
  const rows = await selectCommentAttachments(context.database).execute({ commentIds });
  return rows.map((row) => toAttachment(context, row));
}

export async function getAttachment(
  context: Context,
  caller: Caller,
  id: string,
): Promise<Attachment> {
  const { attachment } = await getAccessibleAttachment(context.database, caller, id);
  return toAttachment(context, attachment);
}

export async function deleteAttachment(
  context: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  const deletedRows = await runTransaction(context, async (transaction, outbox) => {
    const { attachment, projectId } = await getAccessibleAttachment(transaction, caller, id);
    const { issueId, commentId, uploadedBy } = attachment;
    if (uploadedBy !== caller.userId) {
      throw new ApiError("forbidden", `Only the uploader can delete attachmentId ${id}`);
    }

    if (projectId && issueId) {
      if (commentId) outbox.addProjectEvent(projectId, "comment:updated", { issueId, commentId });
      else outbox.addProjectEvent(projectId, "issue:updated", { issueId, projectId });
    }
    return transaction.delete(attachments).where(eq(attachments.id, id)).returning();
  });
  await removeObjects(context, deletedRows);
}

/** Matches the caller's uploads that belong to no issue or comment yet. */
export function isUnattachedUploadOf(caller: Caller) {
  return and(isNull(attachments.issueId), eq(attachments.uploadedBy, caller.userId));
}

async function getAccessibleAttachment(executor: Executor, caller: Caller, id: string) {
  const [row] = await executor
    .select({ attachment: attachments, projectId: issues.projectId })
    .from(attachments)
    .leftJoin(issues, eq(issues.id, attachments.issueId))
    .where(
      and(
        eq(attachments.id, id),
        or(equalsAny(issues.projectId, caller.projectIds), isUnattachedUploadOf(caller)),
      ),
    );
  if (!row) throw createNotFoundError("attachmentId", id);
  return row;
}
