import { and, eq, inArray, isNull, like, or, sql, type SQL } from "drizzle-orm";
import type { Executor } from "../../database/client.js";
import { definePreparedQuery, equalsAny } from "../../database/queries.js";
import {
  boards,
  columns,
  issueLabels,
  issues,
  issueTypes,
  labels,
} from "../../database/schema/index.js";
import { foldText } from "../../utils/fold-text.js";
import type { Caller } from "../auth/authentication.js";
import { UNASSIGNED, type IssueFilter } from "./issue-list.schemas.js";

const ISSUE_KEY_PATTERN = /^[a-z]+-\d+$/i;

const selectColumns = definePreparedQuery("select_columns", (executor) =>
  executor
    .select({
      id: columns.id,
      name: columns.name,
      boardId: columns.boardId,
      statusCategory: columns.statusCategory,
    })
    .from(columns)
    .innerJoin(boards, eq(boards.id, columns.boardId))
    .where(equalsAny(boards.projectId, sql.placeholder("projectIds"))),
);
const selectLabels = defineNameQuery("select_label_names", labels);
const selectIssueTypes = defineNameQuery("select_issue_type_names", issueTypes);

/** The caller's columns that the scope and the `columnName` filter leave. */
export async function listMatchingColumnIds(
  executor: Executor,
  { projectIds }: Caller,
  filter: IssueFilter,
): Promise<string[]> {
  const { boardId, columnId, statusCategory } = filter;
  const scopedColumns = (await selectColumns(executor).execute({ projectIds })).filter(
    (column) =>
      (!boardId || column.boardId === boardId) &&
      (!columnId || column.id === columnId) &&
      (!statusCategory || column.statusCategory === statusCategory),
  );
  return filter.columnName && !parseIssueKey(filter)
    ? getIdsByName(scopedColumns, filter.columnName)
    : scopedColumns.map(({ id }) => id);
}

/** Matches the issues in `listMatchingColumnIds`, and so only issues of the caller's projects. */
export async function buildColumnCondition(
  executor: Executor,
  caller: Caller,
  filter: IssueFilter,
): Promise<SQL> {
  const isNarrowed =
    filter.boardId ?? filter.columnId ?? filter.statusCategory ?? filter.columnName;
  if (!isNarrowed) return equalsAny(issues.projectId, caller.projectIds);
  // Unlike `= any`, an IN list with one value lets PostgreSQL read a column's index in order.
  return inArray(issues.columnId, await listMatchingColumnIds(executor, caller, filter));
}

/** The search and all filter fields except `columnName`. Undefined if none of them is set. */
export async function buildFieldCondition(
  executor: Executor,
  { projectIds }: Caller,
  filter: IssueFilter,
): Promise<SQL | undefined> {
  const issueKey = parseIssueKey(filter);
  if (issueKey) return eq(issues.key, issueKey);

  const { search, assigneeId, reporterId, priority, typeName, labelName } = filter;
  const typeIds =
    typeName && getIdsByName(await selectIssueTypes(executor).execute({ projectIds }), typeName);
  const labelIds =
    labelName && getIdsByName(await selectLabels(executor).execute({ projectIds }), labelName);
  return and(
    search ? containsInTitle(search) : undefined,
    assigneeId && hasAssignee(assigneeId),
    reporterId && inArray(issues.reporterId, reporterId),
    priority && inArray(issues.priority, priority),
    typeIds && equalsAny(issues.typeId, typeIds),
    labelIds && hasLabel(labelIds, filter),
  );
}

function parseIssueKey({ search = "", searchMode }: IssueFilter): string | undefined {
  return searchMode === "auto" && ISSUE_KEY_PATTERN.test(search) ? search.toUpperCase() : undefined;
}

function containsInTitle(search: string): SQL {
  const literal = foldText(search).replace(/[\\%_]/g, "\\$&");
  return like(issues.foldedTitle, `%${literal}%`);
}

function hasAssignee(values: string[]): SQL | undefined {
  const userIds = values.filter((value) => value !== UNASSIGNED);
  return or(
    inArray(issues.assigneeId, userIds),
    values.includes(UNASSIGNED) ? isNull(issues.assigneeId) : undefined,
  );
}

function hasLabel(labelIds: string[], { assigneeId }: IssueFilter): SQL {
  // A person has far fewer issues than a label. OFFSET 0 makes PostgreSQL check each of those
  // issues, where it might otherwise read every use of the label for a hash join.
  const isLimitedToPeople = assigneeId && !assigneeId.includes(UNASSIGNED);
  return sql`exists (
    select from ${issueLabels}
    where ${issueLabels.issueId} = ${issues.id} and ${equalsAny(issueLabels.labelId, labelIds)}
    ${isLimitedToPeople ? sql`offset 0` : undefined}
  )`;
}

/** Names are resolved here, so they fold like titles and the planner sees plain ids. */
function getIdsByName(rows: { id: string; name: string }[], names: string[]): string[] {
  const foldedNames = new Set(names.map(foldText));
  return rows.filter(({ name }) => foldedNames.has(foldText(name))).map(({ id }) => id);
}

function defineNameQuery(name: string, table: typeof labels | typeof issueTypes) {
  return definePreparedQuery(name, (executor) =>
    executor
      .select({ id: table.id, name: table.name })
      .from(table)
      .where(equalsAny(table.projectId, sql.placeholder("projectIds"))),
  );
}
