import { and, eq, exists, getTableColumns, not, or, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { definePreparedQuery, equalsAny } from "../../database/queries.js";
import { attachments, comments, issues, reactions } from "../../database/schema/index.js";
import { createNotFoundError } from "../../http/errors.js";
import {
  createdAtSortKeySchema,
  createPage,
  decodeCursor,
  isAfterSortKey,
  type PageQuery,
} from "../../http/pagination.js";
import { listCommentAttachments } from "../attachments/attachments.service.js";
import type { Caller } from "../auth/authentication.js";
import { getAccessibleIssue, isAccessibleIssue } from "../issues/issue-access.js";
import type { Comment, CommentPage, Reaction } from "./comments.schemas.js";

/** Precedes every comment, so that the first page uses the same prepared query as the others. */
const FIRST_SORT_KEY = ["-infinity", "00000000-0000-0000-0000-000000000000"];

type CommentRow = Awaited<ReturnType<typeof selectComments>>[number];

const replies = alias(comments, "replies");

/** A deleted comment stays visible, as a placeholder, while it has a reply that is not deleted. */
function isVisibleComment(executor: Executor) {
  const liveReplies = executor
    .select({ id: replies.id })
    .from(replies)
    .where(and(eq(replies.parentCommentId, comments.id), not(replies.deleted)));
  return or(not(comments.deleted), exists(liveReplies));
}

function selectComments(executor: Executor) {
  return executor
    .select({
      ...getTableColumns(comments),
      hasAttachments: sql<boolean>`exists (
        select from ${attachments} where ${attachments.commentId} = ${comments.id})`,
      userReactions: sql<[emoji: string, userId: string][] | null>`(
        select json_agg(
          json_build_array(${reactions.emoji}, ${reactions.userId}) order by ${reactions.createdAt})
        from ${reactions} where ${reactions.commentId} = ${comments.id})`,
    })
    .from(comments)
    .innerJoin(issues, eq(issues.id, comments.issueId));
}

const selectCommentPage = definePreparedQuery("select_comment_page", (executor) => {
  const sortKey = [sql.placeholder("createdAt"), sql.placeholder("id")];
  return selectComments(executor)
    .where(
      and(
        isAccessibleIssue,
        isVisibleComment(executor),
        isAfterSortKey([comments.createdAt, comments.id], sortKey, "asc"),
      ),
    )
    .orderBy(comments.createdAt, comments.id)
    .limit(sql.placeholder("limit"));
});

const selectComment = definePreparedQuery("select_comment", (executor) =>
  selectComments(executor).where(
    and(
      eq(comments.id, sql.placeholder("id")),
      equalsAny(issues.projectId, sql.placeholder("projectIds")),
      isVisibleComment(executor),
    ),
  ),
);

/** Lists comments and replies together, oldest first, so a parent always precedes its replies. */
export async function listComments(
  context: Context,
  caller: Caller,
  issueId: string,
  { cursor, limit }: PageQuery,
): Promise<CommentPage> {
  const [createdAt, id] = cursor ? decodeCursor(cursor, createdAtSortKeySchema) : FIRST_SORT_KEY;
  const rows = await selectCommentPage(context.database).execute({
    issueId,
    projectIds: caller.projectIds,
    createdAt,
    id,
    limit: limit + 1,
  });
  // Only an empty result leaves open whether the caller can access the issue.
  if (rows.length === 0) await getAccessibleIssue(context.database, caller, issueId);

  const { items, nextCursor } = createPage(rows, limit, (row) => [row.createdAt, row.id]);
  return { items: await toComments(context, items), nextCursor };
}

export async function getComment(context: Context, caller: Caller, id: string): Promise<Comment> {
  const rows = await selectComment(context.database).execute({ id, projectIds: caller.projectIds });
  const [comment] = await toComments(context, rows);
  if (!comment) throw createNotFoundError("commentId", id);
  return comment;
}

async function toComments(context: Context, rows: CommentRow[]): Promise<Comment[]> {
  const commentIds = rows.filter((row) => row.hasAttachments).map((row) => row.id);
  const pageAttachments = await listCommentAttachments(context, commentIds);
  return rows.map(({ hasAttachments, userReactions, ...comment }) => ({
    ...comment,
    attachments: hasAttachments
      ? pageAttachments.filter(({ commentId }) => commentId === comment.id)
      : [],
    reactions: groupReactionsByEmoji(userReactions ?? []),
  }));
}

function groupReactionsByEmoji(userReactions: [emoji: string, userId: string][]): Reaction[] {
  const reactionsByEmoji = new Map<string, Reaction>();
  for (const [emoji, userId] of userReactions) {
    const reaction = reactionsByEmoji.get(emoji) ?? { emoji, userIds: [] };
    reaction.userIds.push(userId);
    reactionsByEmoji.set(emoji, reaction);
  }
  return [...reactionsByEmoji.values()];
}
