import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { getFirstRow } from "../../database/queries.js";
import {
  attachments,
  comments,
  mentions,
  notifications,
  reactions,
} from "../../database/schema/index.js";
import { ApiError, createIdConflictError, createNotFoundError } from "../../http/errors.js";
import type { CreateResult } from "../../http/route.js";
import { runTransaction } from "../../realtime/outbox.js";
import { attachCommentUploads, deleteCommentAttachments } from "../attachments/attach-uploads.js";
import { removeObjects } from "../attachments/storage.js";
import type { Caller } from "../auth/authentication.js";
import { getAccessibleIssue } from "../issues/issue-access.js";
import { addWatchers } from "../issues/watches.service.js";
import { createNotifications } from "../notifications/create-notifications.js";
import { assertCommentAuthor, assertNotDeleted, lockAccessibleComment } from "./comment-access.js";
import { getComment } from "./comment-reads.service.js";
import type { Comment, CommentPatch, NewComment } from "./comments.schemas.js";
import { addMentions } from "./mentions.js";

export async function createComment(
  context: Context,
  caller: Caller,
  issueId: string,
  { id, bodyHtml, parentCommentId, attachmentIds = [] }: NewComment,
): Promise<CreateResult<Comment>> {
  const isCreated = await runTransaction(context, async (transaction, outbox) => {
    const issue = await getAccessibleIssue(transaction, caller, issueId);
    assertHasContent(bodyHtml, attachmentIds);
    const rootId = parentCommentId && (await getRootId(transaction, issueId, parentCommentId));

    const [comment] = await transaction
      .insert(comments)
      .values({ id, issueId, parentCommentId: rootId, authorId: caller.userId, bodyHtml })
      .onConflictDoNothing()
      .returning({ id: comments.id, issueId: comments.issueId });
    if (!comment) {
      await assertRepeatedCreate(transaction, caller, issueId, id);
      return false;
    }
    await attachCommentUploads(transaction, caller, comment, attachmentIds);
    const mentionedIds = await addMentions(transaction, issue.projectId, id, bodyHtml);
    await addWatchers(transaction, issueId, [caller.userId]);

    await createNotifications(transaction, outbox, {
      issue,
      actorId: caller.userId,
      commentId: id,
      activities: [{ event: "mentioned", recipientIds: mentionedIds }, { event: "commented" }],
    });
    outbox.addProjectEvent(issue.projectId, "comment:created", { issueId, commentId: id });
    return true;
  });
  return { record: await getComment(context, caller, id), isCreated };
}

export async function updateComment(
  context: Context,
  caller: Caller,
  id: string,
  patch: CommentPatch,
): Promise<Comment> {
  const deletedAttachments = await runTransaction(context, async (transaction, outbox) => {
    const comment = await lockAccessibleComment(transaction, caller, id);
    assertNotDeleted(comment);
    assertCommentAuthor(caller, comment);
    const storedIds = await listAttachmentIds(transaction, id);
    const { bodyHtml, attachmentIds = storedIds } = patch;
    assertHasContent(bodyHtml, attachmentIds);
    if (bodyHtml === comment.bodyHtml && hasSameIds(attachmentIds, storedIds)) return [];

    const { issue } = comment;
    await transaction
      .update(comments)
      .set({ bodyHtml, editedAt: sql`now()` })
      .where(eq(comments.id, id));
    await attachCommentUploads(transaction, caller, comment, attachmentIds);
    const mentionedIds = await addMentions(transaction, issue.projectId, id, bodyHtml);

    await createNotifications(transaction, outbox, {
      issue,
      actorId: caller.userId,
      commentId: id,
      activities: [{ event: "mentioned", recipientIds: mentionedIds }],
    });
    outbox.addProjectEvent(issue.projectId, "comment:updated", {
      issueId: issue.id,
      commentId: id,
    });
    return deleteCommentAttachments(transaction, id, attachmentIds);
  });
  await removeObjects(context, deletedAttachments);
  return getComment(context, caller, id);
}

/** Erases the content but keeps the row, so that a late retry of its create cannot restore it. */
export async function deleteComment(context: Context, caller: Caller, id: string): Promise<void> {
  const deletedAttachments = await runTransaction(context, async (transaction, outbox) => {
    const comment = await lockAccessibleComment(transaction, caller, id);
    assertCommentAuthor(caller, comment);
    if (comment.deleted) return [];

    await transaction
      .update(comments)
      .set({ deleted: true, bodyHtml: "", editedAt: null })
      .where(eq(comments.id, id));
    await transaction.delete(mentions).where(eq(mentions.commentId, id));
    await transaction.delete(reactions).where(eq(reactions.commentId, id));
    await transaction
      .update(notifications)
      .set({ commentId: null })
      .where(eq(notifications.commentId, id));

    // The parent is included because its placeholder disappears with the last reply.
    const { issue, issueId, parentCommentId } = comment;
    for (const commentId of parentCommentId ? [id, parentCommentId] : [id]) {
      outbox.addProjectEvent(issue.projectId, "comment:updated", { issueId, commentId });
    }
    return deleteCommentAttachments(transaction, id);
  });
  await removeObjects(context, deletedAttachments);
}

function assertHasContent(bodyHtml: string, attachmentIds: string[]): void {
  if (bodyHtml === "" && attachmentIds.length === 0) {
    throw new ApiError(
      "validation_failed",
      "body.bodyHtml: must have text if attachmentIds is empty",
    );
  }
}

/** Threads have one level, so a reply to a reply joins the same parent. */
async function getRootId(executor: Executor, issueId: string, commentId: string): Promise<string> {
  const [comment] = await executor
    .select({ parentCommentId: comments.parentCommentId })
    .from(comments)
    .where(and(eq(comments.id, commentId), eq(comments.issueId, issueId)));
  if (!comment) throw createNotFoundError("parentCommentId", commentId);
  return comment.parentCommentId ?? commentId;
}

async function assertRepeatedCreate(
  executor: Executor,
  caller: Caller,
  issueId: string,
  id: string,
): Promise<void> {
  const comment = getFirstRow(await executor.select().from(comments).where(eq(comments.id, id)));
  if (comment.authorId !== caller.userId || comment.issueId !== issueId) {
    throw createIdConflictError(id);
  }
}

async function listAttachmentIds(executor: Executor, commentId: string): Promise<string[]> {
  const rows = await executor
    .select({ id: attachments.id })
    .from(attachments)
    .where(eq(attachments.commentId, commentId));
  return rows.map(({ id }) => id);
}

function hasSameIds(firstIds: string[], secondIds: string[]): boolean {
  return firstIds.toSorted().join() === secondIds.toSorted().join();
}
