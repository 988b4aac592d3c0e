import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { reactions } from "../../database/schema/index.js";
import { runTransaction } from "../../realtime/outbox.js";
import type { Caller } from "../auth/authentication.js";
import { assertNotDeleted, lockAccessibleComment } from "./comment-access.js";
import { getComment } from "./comment-reads.service.js";
import type { Comment } from "./comments.schemas.js";

export function addReaction(
  context: Context,
  caller: Caller,
  commentId: string,
  emoji: string,
): Promise<Comment> {
  return changeReactions(context, caller, commentId, (transaction) =>
    transaction
      .insert(reactions)
      .values({ commentId, userId: caller.userId, emoji })
      .onConflictDoNothing()
      .returning(),
  );
}

export function removeReaction(
  context: Context,
  caller: Caller,
  commentId: string,
  emoji: string,
): Promise<Comment> {
  return changeReactions(context, caller, commentId, (transaction) =>
    transaction
      .delete(reactions)
      .where(
        and(
          eq(reactions.commentId, commentId),
          eq(reactions.userId, caller.userId),
          eq(reactions.emoji, emoji),
        ),
      )
      .returning(),
  );
}

/** `write` returns the rows that it changed. */
async function changeReactions(
  context: Context,
  caller: Caller,
  commentId: string,
  write: (transaction: Executor) => Promise<unknown[]>,
): Promise<Comment> {
  await runTransaction(context, async (transaction, outbox) => {
    const comment = await lockAccessibleComment(transaction, caller, commentId);
    assertNotDeleted(comment);

    const changedRows = await write(transaction);
    if (changedRows.length === 0) return;
    const { id: issueId, projectId } = comment.issue;
    outbox.addProjectEvent(projectId, "comment:updated", { issueId, commentId });
  });
  return getComment(context, caller, commentId);
}
