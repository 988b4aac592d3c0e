import { isDeepStrictEqual } from "node:util";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { definePreparedQuery, getFirstRow } from "../../database/queries.js";
import { issueLabels, issues, projects } from "../../database/schema/index.js";
import { createIdConflictError, createNotFoundError } from "../../http/errors.js";
import type { CreateResult } from "../../http/route.js";
import { runTransaction, type Outbox } from "../../realtime/outbox.js";
import { foldText } from "../../utils/fold-text.js";
import { attachDescriptionUploads } from "../attachments/attach-uploads.js";
import type { Caller } from "../auth/authentication.js";
import { createNotifications } from "../notifications/create-notifications.js";
import { listIssueActivities } from "../notifications/issue-activities.js";
import { assertProjectMember } from "../projects/membership.js";
import { isAccessibleIssue } from "./issue-access.js";
import { getIssue } from "./issue-detail.service.js";
import { assertNoParentCycle, assertValidReferences } from "./issue-references.js";
import type { Issue, IssuePatch, NewIssue } from "./issues.schemas.js";
import { addWatchers } from "./watches.service.js";

/** Strictly increasing, also for two changes within a millisecond, so clients can order versions. */
const NEXT_UPDATED_AT = sql`greatest(clock_timestamp(), ${issues.updatedAt} + interval '1 millisecond')`;

const lockIssue = definePreparedQuery("lock_issue", (executor) =>
  executor.select().from(issues).where(isAccessibleIssue).for("no key update"),
);

export async function createIssue(
  context: Context,
  caller: Caller,
  newIssue: NewIssue,
): Promise<CreateResult<Issue>> {
  assertProjectMember(caller, newIssue.projectId);

  let isCreated = true;
  try {
    await runTransaction(context, (transaction, outbox) =>
      insertIssue(transaction, outbox, caller, newIssue),
    );
  } catch (error) {
    // A repeated id fails the insert, and the rollback returns the issue number that it took.
    const [storedIssue] = await context.database
      .select({ reporterId: issues.reporterId })
      .from(issues)
      .where(eq(issues.id, newIssue.id));
    if (!storedIssue) throw error;
    if (storedIssue.reporterId !== caller.userId) throw createIdConflictError(newIssue.id);
    isCreated = false;
  }
  return { record: await getIssue(context, caller, newIssue.id), isCreated };
}

/** Writes only the fields that differ, so concurrent edits of different fields all stay. */
export async function updateIssue(
  context: Context,
  caller: Caller,
  issueId: string,
  patch: IssuePatch,
): Promise<Issue> {
  await runTransaction(context, async (transaction, outbox) => {
    const [issue] = await lockIssue(transaction).execute({
      issueId,
      projectIds: caller.projectIds,
    });
    if (!issue) throw createNotFoundError("issueId", issueId);
    // A subquery of the locking query would miss the changes of the writer that it waited for.
    const labelIds = patch.labelIds && (await listLabelIds(transaction, issueId));
    const changes = getChanges({ ...issue, labelIds }, patch);
    if (Object.keys(changes).length === 0) return;
    await assertValidReferences(transaction, { ...issue, ...changes }, changes);
    if (changes.parentId) await assertNoParentCycle(transaction, issue, changes.parentId);

    await writeChanges(transaction, issueId, changes);
    if (changes.assigneeId) await addWatchers(transaction, issueId, [changes.assigneeId]);
    await attachDescriptionUploads(transaction, caller, issueId, changes.descriptionHtml);

    await createNotifications(transaction, outbox, {
      issue: { ...issue, ...changes },
      actorId: caller.userId,
      activities: await listIssueActivities(transaction, changes),
    });
    const { projectId } = issue;
    outbox.addProjectEvent(projectId, changes.columnId ? "board:moved" : "issue:updated", {
      issueId,
      projectId,
    });
    addParentEvents(outbox, projectId, [issue.parentId, changes.parentId]);
  });
  return getIssue(context, caller, issueId);
}

async function insertIssue(
  transaction: Executor,
  outbox: Outbox,
  caller: Caller,
  newIssue: NewIssue,
): Promise<void> {
  const { labelIds = [], ...fields } = newIssue;
  const { id: issueId, projectId, assigneeId } = newIssue;
  await assertValidReferences(transaction, newIssue, newIssue);

  const key = await allocateIssueKey(transaction, projectId);
  await transaction
    .insert(issues)
    .values({ ...fields, key, reporterId: caller.userId, foldedTitle: foldText(fields.title) });
  await addLabels(transaction, issueId, labelIds);
  await addWatchers(
    transaction,
    issueId,
    assigneeId ? [caller.userId, assigneeId] : [caller.userId],
  );
  await attachDescriptionUploads(transaction, caller, issueId, newIssue.descriptionHtml);

  await createNotifications(transaction, outbox, {
    issue: newIssue,
    actorId: caller.userId,
    activities: await listIssueActivities(transaction, { assigneeId }),
  });
  outbox.addProjectEvent(projectId, "issue:updated", { issueId, projectId });
  addParentEvents(outbox, projectId, [newIssue.parentId]);
}

/** Locks the project's row until the commit, which makes keys consecutive. */
async function allocateIssueKey(transaction: Executor, projectId: string): Promise<string> {
  const project = getFirstRow(
    await transaction
      .update(projects)
      .set({ nextNumber: sql`${projects.nextNumber} + 1` })
      .where(eq(projects.id, projectId))
      .returning({ key: projects.key, nextNumber: projects.nextNumber }),
  );
  return `${project.key}-${project.nextNumber - 1}`;
}

async function writeChanges(
  transaction: Executor,
  issueId: string,
  { labelIds, ...fields }: IssuePatch,
): Promise<void> {
  const foldedTitle = fields.title && foldText(fields.title);
  await transaction
    .update(issues)
    .set({ ...fields, foldedTitle, updatedAt: NEXT_UPDATED_AT })
    .where(eq(issues.id, issueId));
  if (labelIds) {
    await transaction.delete(issueLabels).where(eq(issueLabels.issueId, issueId));
    await addLabels(transaction, issueId, labelIds);
  }
}

async function listLabelIds(executor: Executor, issueId: string): Promise<string[]> {
  const rows = await executor
    .select({ labelId: issueLabels.labelId })
    .from(issueLabels)
    .where(eq(issueLabels.issueId, issueId))
    .orderBy(issueLabels.labelId);
  return rows.map(({ labelId }) => labelId);
}

async function addLabels(
  transaction: Executor,
  issueId: string,
  labelIds: string[],
): Promise<void> {
  if (labelIds.length === 0) return;
  await transaction.insert(issueLabels).values(labelIds.map((labelId) => ({ issueId, labelId })));
}

/** A parent's detail lists its sub-issues, so it changes with them. */
function addParentEvents(
  outbox: Outbox,
  projectId: string,
  parentIds: IssuePatch["parentId"][],
): void {
  for (const issueId of parentIds) {
    if (issueId) outbox.addProjectEvent(projectId, "issue:updated", { issueId, projectId });
  }
}

function getChanges(issue: Record<string, unknown>, patch: IssuePatch): IssuePatch {
  return Object.fromEntries(
    Object.entries(patch).filter(([field, value]) => !isDeepStrictEqual(value, issue[field])),
  );
}
