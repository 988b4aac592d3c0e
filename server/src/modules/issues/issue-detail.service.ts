import { eq, or, sql } from "drizzle-orm";
import type { Context } from "../../context.js";
import { definePreparedQuery } from "../../database/queries.js";
import { issues, watches } from "../../database/schema/index.js";
import { createNotFoundError } from "../../http/errors.js";
import { listIssueAttachments } from "../attachments/attachments.service.js";
import type { Caller } from "../auth/authentication.js";
import { isAccessibleIssue } from "./issue-access.js";
import { issueSummaryFields } from "./issue-fields.js";
import { listIssueLinks } from "./issue-links.service.js";
import type { Issue } from "./issues.schemas.js";

const selectIssue = definePreparedQuery("select_issue", (executor) =>
  executor
    .select({
      ...issueSummaryFields,
      descriptionHtml: issues.descriptionHtml,
      isWatching: sql<boolean>`exists (
        select from ${watches}
        where ${watches.issueId} = ${issues.id} and ${watches.userId} = ${sql.placeholder("userId")}
      )`,
    })
    .from(issues)
    .where(isAccessibleIssue),
);

const selectParentAndSubIssues = definePreparedQuery("select_parent_and_sub_issues", (executor) => {
  const parentId = executor
    .select({ id: issues.parentId })
    .from(issues)
    .where(eq(issues.id, sql.placeholder("issueId")));
  return executor
    .select(issueSummaryFields)
    .from(issues)
    .where(or(eq(issues.id, parentId), eq(issues.parentId, sql.placeholder("issueId"))))
    .orderBy(issues.createdAt, issues.id);
});

export async function getIssue(context: Context, caller: Caller, issueId: string): Promise<Issue> {
  const { database } = context;
  const [[issue], relatedIssues, links, attachments] = await Promise.all([
    selectIssue(database).execute({
      issueId,
      projectIds: caller.projectIds,
      userId: caller.userId,
    }),
    selectParentAndSubIssues(database).execute({ issueId }),
    listIssueLinks(database, caller, issueId),
    listIssueAttachments(context, issueId),
  ]);
  if (!issue) throw createNotFoundError("issueId", issueId);

  return {
    ...issue,
    parent: relatedIssues.find(({ id }) => id === issue.parentId) ?? null,
    subIssues: relatedIssues.filter(({ parentId }) => parentId === issueId),
    links,
    attachments,
  };
}
