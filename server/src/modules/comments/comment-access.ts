import { and, eq, getTableColumns } from "drizzle-orm";
import type { Executor } from "../../database/client.js";
import { equalsAny } from "../../database/queries.js";
import { comments, issues } from "../../database/schema/index.js";
import { ApiError, createNotFoundError } from "../../http/errors.js";
import type { Caller } from "../auth/authentication.js";

type LockedComment = Awaited<ReturnType<typeof lockAccessibleComment>>;

/**
 * Locks a comment, so that no edit or reaction overlaps its deletion. Throws `not_found` unless
 * it is in one of the caller's projects.
 */
export async function lockAccessibleComment(transaction: Executor, caller: Caller, id: string) {
  const [comment] = await transaction
    .select({
      ...getTableColumns(comments),
      issue: { id: issues.id, projectId: issues.projectId, assigneeId: issues.assigneeId },
    })
    .from(comments)
    .innerJoin(issues, eq(issues.id, comments.issueId))
    .where(and(eq(comments.id, id), equalsAny(issues.projectId, caller.projectIds)))
    .for("no key update", { of: comments });
  if (!comment) throw createNotFoundError("commentId", id);
  return comment;
}

export function assertNotDeleted({ id, deleted }: LockedComment): void {
  if (deleted) throw createNotFoundError("commentId", id);
}

export function assertCommentAuthor(caller: Caller, { id, authorId }: LockedComment): void {
  if (authorId !== caller.userId) {
    throw new ApiError("forbidden", `Only the author can change commentId ${id}`);
  }
}
