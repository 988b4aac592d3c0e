import { eq } from "drizzle-orm";
import type { Executor } from "../../database/client.js";
import { formerProjectMembers, mentions, projectMembers } from "../../database/schema/index.js";
import { createNotFoundError } from "../../http/errors.js";
import { extractMentionIds } from "../../rich-text/references.js";

/**
 * Records the mentions in `bodyHtml` and returns the users whom the comment mentions for the
 * first time. An edit removes no record, so restoring a mention does not notify its user again.
 */
export async function addMentions(
  transaction: Executor,
  projectId: string,
  commentId: string,
  bodyHtml: string,
): Promise<string[]> {
  const userIds = extractMentionIds(bodyHtml);
  if (userIds.length === 0) return [];

  const mentionableIds = await listMentionableUserIds(transaction, projectId);
  const unknownId = userIds.find((userId) => !mentionableIds.includes(userId));
  if (unknownId) throw createNotFoundError("Mentioned userId", unknownId);

  const addedMentions = await transaction
    .insert(mentions)
    .values(userIds.map((userId) => ({ commentId, userId })))
    .onConflictDoNothing()
    .returning();
  return addedMentions.map(({ userId }) => userId);
}

/** Includes former members, so that a draft or an older comment that names one can be saved. */
async function listMentionableUserIds(executor: Executor, projectId: string): Promise<string[]> {
  const selectUserIds = (table: typeof projectMembers | typeof formerProjectMembers) =>
    executor.select({ userId: table.userId }).from(table).where(eq(table.projectId, projectId));
  const rows = await selectUserIds(projectMembers).union(selectUserIds(formerProjectMembers));
  return rows.map(({ userId }) => userId);
}
