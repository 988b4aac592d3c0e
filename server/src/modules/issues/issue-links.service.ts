import { and, eq, or, sql } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { definePreparedQuery, equalsAny, getFirstRow } from "../../database/queries.js";
import { issueLinks, issues } from "../../database/schema/index.js";
import { ApiError, createIdConflictError, createNotFoundError } from "../../http/errors.js";
import type { CreateResult } from "../../http/route.js";
import { runTransaction, type Outbox } from "../../realtime/outbox.js";
import type { Caller } from "../auth/authentication.js";
import { getAccessibleIssue } from "./issue-access.js";
import { issueSummaryFields } from "./issue-fields.js";
import type { IssueLink, LinkRelation, NewIssueLink } from "./issues.schemas.js";

const INVERSE_RELATIONS = {
  blocks: "is_blocked_by",
  is_blocked_by: "blocks",
  relates_to: "relates_to",
  duplicates: "is_duplicated_by",
  is_duplicated_by: "duplicates",
} as const satisfies Record<LinkRelation, LinkRelation>;

const selectLinks = definePreparedQuery("select_issue_links", (executor) => {
  const isOutgoing = eq(issueLinks.fromIssueId, sql.placeholder("issueId"));
  const isIncoming = eq(issueLinks.toIssueId, sql.placeholder("issueId"));
  const otherIssueId = sql`case when ${isOutgoing} then ${issueLinks.toIssueId} else ${issueLinks.fromIssueId} end`;
  return executor
    .select({
      id: issueLinks.id,
      relation: issueLinks.relation,
      fromIssueId: issueLinks.fromIssueId,
      issue: issueSummaryFields,
    })
    .from(issueLinks)
    .innerJoin(issues, eq(issues.id, otherIssueId))
    .where(
      and(or(isOutgoing, isIncoming), equalsAny(issues.projectId, sql.placeholder("projectIds"))),
    )
    .orderBy(issueLinks.createdAt, issueLinks.id);
});

/** Omits links to issues outside the caller's projects. Does not check access to `issueId`. */
export async function listIssueLinks(
  executor: Executor,
  { projectIds }: Caller,
  issueId: string,
): Promise<IssueLink[]> {
  const rows = await selectLinks(executor).execute({ issueId, projectIds });
  return rows.map(({ id, relation, fromIssueId, issue }) => ({
    id,
    relation: fromIssueId === issueId ? relation : INVERSE_RELATIONS[relation],
    issue,
  }));
}

export function createIssueLink(
  context: Context,
  caller: Caller,
  issueId: string,
  newLink: NewIssueLink,
): Promise<CreateResult<IssueLink>> {
  return runTransaction(context, async (transaction, outbox) => {
    const issue = await getAccessibleIssue(transaction, caller, issueId);
    const otherIssue = await getAccessibleIssue(transaction, caller, newLink.toIssueId);
    if (issue.id === otherIssue.id)
      throw new ApiError("self_link", "toIssueId must differ from id");

    const { rowCount } = await transaction
      .insert(issueLinks)
      .values({ id: newLink.id, createdBy: caller.userId, ...toStoredDirection(issueId, newLink) })
      .onConflictDoNothing();
    const isCreated = rowCount === 1;
    if (isCreated) addLinkEvents(outbox, [issue, otherIssue]);
    else await assertRepeatedRequest(transaction, caller, issueId, newLink);

    const links = await listIssueLinks(transaction, caller, issueId);
    return { record: getFirstRow(links.filter(({ id }) => id === newLink.id)), isCreated };
  });
}

export function deleteIssueLink(
  context: Context,
  caller: Caller,
  issueId: string,
  linkId: string,
): Promise<void> {
  return runTransaction(context, async (transaction, outbox) => {
    const issue = await getAccessibleIssue(transaction, caller, issueId);
    const link = (await listIssueLinks(transaction, caller, issueId)).find(
      ({ id }) => id === linkId,
    );
    if (!link) throw createNotFoundError("linkId", linkId);

    await transaction.delete(issueLinks).where(eq(issueLinks.id, linkId));
    addLinkEvents(outbox, [issue, link.issue]);
  });
}

function toStoredDirection(issueId: string, { toIssueId, relation }: NewIssueLink) {
  return relation === "is_blocked_by" || relation === "is_duplicated_by"
    ? { fromIssueId: toIssueId, toIssueId: issueId, relation: INVERSE_RELATIONS[relation] }
    : { fromIssueId: issueId, toIssueId, relation };
}

/** Throws unless the insert conflicted with the caller's own earlier request for this link. */
async function assertRepeatedRequest(
  executor: Executor,
  caller: Caller,
  issueId: string,
  { id, toIssueId }: NewIssueLink,
): Promise<void> {
  const [link] = await executor.select().from(issueLinks).where(eq(issueLinks.id, id));
  if (!link)
    throw new ApiError(
      "duplicate_link",
      `toIssueId ${toIssueId} is already linked with this relation`,
    );
  const hasSameEnds = [link.fromIssueId, link.toIssueId].every(
    (end) => end === issueId || end === toIssueId,
  );
  if (link.createdBy !== caller.userId || !hasSameEnds) throw createIdConflictError(id);
}

function addLinkEvents(outbox: Outbox, linkedIssues: { id: string; projectId: string }[]): void {
  for (const { id, projectId } of linkedIssues) {
    outbox.addProjectEvent(projectId, "issue:updated", { issueId: id, projectId });
  }
}
