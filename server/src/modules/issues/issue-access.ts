import { and, eq, sql } from "drizzle-orm";
import type { Executor } from "../../database/client.js";
import { definePreparedQuery, equalsAny } from "../../database/queries.js";
import { issues } from "../../database/schema/index.js";
import { createNotFoundError } from "../../http/errors.js";
import type { Caller } from "../auth/authentication.js";

/** Matches the issue `issueId` if it is in one of `projectIds`. Both are placeholders. */
export const isAccessibleIssue = and(
  eq(issues.id, sql.placeholder("issueId")),
  equalsAny(issues.projectId, sql.placeholder("projectIds")),
);

const selectAccessibleIssue = definePreparedQuery("select_accessible_issue", (executor) =>
  executor
    .select({ id: issues.id, projectId: issues.projectId, assigneeId: issues.assigneeId })
    .from(issues)
    .where(isAccessibleIssue),
);

/** Throws `not_found` unless the issue is in one of the caller's projects. */
export async function getAccessibleIssue(
  executor: Executor,
  { projectIds }: Caller,
  issueId: string,
) {
  const [issue] = await selectAccessibleIssue(executor).execute({ issueId, projectIds });
  if (!issue) throw createNotFoundError("issueId", issueId);
  return issue;
}
