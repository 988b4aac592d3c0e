import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { watches } from "../../database/schema/index.js";
import type { Caller } from "../auth/authentication.js";
import { getAccessibleIssue } from "./issue-access.js";

/** Skips users who already watch the issue. `userIds` must not be empty. */
export async function addWatchers(
  executor: Executor,
  issueId: string,
  userIds: string[],
): Promise<void> {
  await executor
    .insert(watches)
    .values(userIds.map((userId) => ({ issueId, userId })))
    .onConflictDoNothing();
}

export async function watchIssue(
  { database }: Context,
  caller: Caller,
  issueId: string,
): Promise<void> {
  await getAccessibleIssue(database, caller, issueId);
  await addWatchers(database, issueId, [caller.userId]);
}

export async function unwatchIssue(
  { database }: Context,
  caller: Caller,
  issueId: string,
): Promise<void> {
  await getAccessibleIssue(database, caller, issueId);
  await database
    .delete(watches)
    .where(and(eq(watches.issueId, issueId), eq(watches.userId, caller.userId)));
}
