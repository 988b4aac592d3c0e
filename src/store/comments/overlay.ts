import type { Comment, Reaction } from "@/api/generated";

import type { OutboxEntry } from "./commentOutbox.slice";
import type { CommentChange, PendingCommentChanges } from "./pendingCommentChanges.slice";

function setReaction(reactions: Reaction[], emoji: string, userId: string, isSet: boolean) {
  const hasEmoji = reactions.some((reaction) => reaction.emoji === emoji);
  return (hasEmoji ? reactions : [...reactions, { emoji, userIds: [] }]).flatMap((reaction) => {
    if (reaction.emoji !== emoji) return reaction;
    const otherUserIds = reaction.userIds.filter((otherId) => otherId !== userId);
    const userIds = isSet ? [...otherUserIds, userId] : otherUserIds;
    return userIds.length > 0 ? { emoji, userIds } : [];
  });
}

/** Applying a change that the comment already has changes nothing. */
export function applyCommentChange(comment: Comment, change: CommentChange): Comment {
  if (change.type === "delete") {
    return { ...comment, deleted: true, bodyHtml: "", attachments: [], reactions: [] };
  }
  const { type, emoji, userId } = change;
  return {
    ...comment,
    reactions: setReaction(comment.reactions, emoji, userId, type === "addReaction"),
  };
}

/** Returns one issue's comments as they will be once all that is pending has been confirmed. */
export function overlayComments(
  comments: Comment[],
  outboxEntries: OutboxEntry[],
  pendingChanges: PendingCommentChanges,
): Comment[] {
  const commentsById = new Map(comments.map((comment) => [comment.id, comment]));
  for (const { comment } of outboxEntries) {
    const reactions = commentsById.get(comment.id)?.reactions ?? [];
    commentsById.set(comment.id, { ...comment, reactions });
  }
  return [...commentsById.values()].map((comment) =>
    (pendingChanges[comment.id] ?? []).reduce(applyCommentChange, comment),
  );
}
