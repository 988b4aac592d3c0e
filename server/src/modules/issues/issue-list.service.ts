import { and, count, desc, type SQL } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { equalsAny } from "../../database/queries.js";
import { columnIssueCounts, issues } from "../../database/schema/index.js";
import { createPage, decodeCursor, isAfterSortKey } from "../../http/pagination.js";
import type { Caller } from "../auth/authentication.js";
import { issueSummaryFields } from "./issue-fields.js";
import {
  buildColumnCondition,
  buildFieldCondition,
  listMatchingColumnIds,
} from "./issue-filter.js";
import type { IssueCounts, IssueFilter, IssueListQuery, IssuePage } from "./issue-list.schemas.js";
import { ISSUE_SORTS } from "./issue-sorts.js";

export async function listIssues(
  { database }: Context,
  caller: Caller,
  query: IssueListQuery,
): Promise<IssuePage> {
  const fieldCondition = await buildFieldCondition(database, caller, query);
  const condition = and(await buildColumnCondition(database, caller, query), fieldCondition);

  const countTotal = () =>
    fieldCondition ? database.$count(issues, condition) : sumStoredCounts(database, caller, query);
  const [page, totalCount] = await Promise.all([
    selectPage(database, condition, query),
    query.includeTotal ? countTotal() : undefined,
  ]);
  return { ...page, totalCount };
}

/** Counts the matching issues of each column that the scope and `columnName` leave. */
export async function countIssues(
  { database }: Context,
  caller: Caller,
  filter: IssueFilter,
): Promise<IssueCounts> {
  const columnIds = await listMatchingColumnIds(database, caller, filter);
  const fieldCondition = await buildFieldCondition(database, caller, filter);

  const rows = fieldCondition
    ? await database
        .select({ columnId: issues.columnId, count: count() })
        .from(issues)
        .where(and(equalsAny(issues.columnId, columnIds), fieldCondition))
        .groupBy(issues.columnId)
    : await selectStoredCounts(database, columnIds);
  const countsByColumnId = new Map(rows.map((row) => [row.columnId, row.count]));
  return {
    items: columnIds.map((columnId) => ({ columnId, count: countsByColumnId.get(columnId) ?? 0 })),
  };
}

async function selectPage(
  executor: Executor,
  condition: SQL | undefined,
  { sort = "created", cursor, limit }: IssueListQuery,
) {
  const { columns, sortKeySchema, getSortKey } = ISSUE_SORTS[sort];
  const isAfterCursor = cursor
    ? isAfterSortKey(columns, decodeCursor(cursor, sortKeySchema), "desc")
    : undefined;
  const rows = await executor
    .select({ issue: issueSummaryFields, dueDateRank: issues.dueDateRank })
    .from(issues)
    .where(and(condition, isAfterCursor))
    .orderBy(...columns.map(desc))
    .limit(limit + 1);
  const page = createPage(rows, limit, ({ issue, dueDateRank }) =>
    getSortKey({ ...issue, dueDateRank }),
  );
  return { ...page, items: page.items.map(({ issue }) => issue) };
}

function selectStoredCounts(executor: Executor, columnIds: string[]) {
  return executor
    .select({ columnId: columnIssueCounts.columnId, count: columnIssueCounts.issueCount })
    .from(columnIssueCounts)
    .where(equalsAny(columnIssueCounts.columnId, columnIds));
}

async function sumStoredCounts(
  executor: Executor,
  caller: Caller,
  filter: IssueFilter,
): Promise<number> {
  const rows = await selectStoredCounts(
    executor,
    await listMatchingColumnIds(executor, caller, filter),
  );
  return rows.reduce((total, row) => total + row.count, 0);
}
