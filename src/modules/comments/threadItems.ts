import type { Comment } from "@/api/generated";

export type ThreadItem =
  | { type: "heading"; commentCount: number }
  | { type: "comment" | "placeholder"; comment: Comment; isReply: boolean };

/** Puts each reply under its parent. `comments` is oldest first, and so is each level. */
export function createThreadItems(comments: Comment[]): ThreadItem[] {
  const groups = new Map<string, { parent: Comment; replies: Comment[] }>();
  for (const comment of comments) {
    const group = groups.get(comment.parentCommentId ?? "");
    // A reply whose parent has not arrived yet is shown as a comment of its own.
    if (!group) groups.set(comment.id, { parent: comment, replies: [] });
    else if (!comment.deleted) group.replies.push(comment);
  }

  const commentCount = comments.filter((comment) => !comment.deleted).length;
  const items: ThreadItem[] = [{ type: "heading", commentCount }];
  for (const { parent, replies } of groups.values()) {
    if (parent.deleted && replies.length === 0) continue;
    items.push({
      type: parent.deleted ? "placeholder" : "comment",
      comment: parent,
      isReply: false,
    });
    for (const comment of replies) items.push({ type: "comment", comment, isReply: true });
  }
  return items;
}

export function getThreadItemKey(item: ThreadItem): string {
  return item.type === "heading" ? item.type : item.comment.id;
}
