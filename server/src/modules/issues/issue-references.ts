import { and, eq, sql } from "drizzle-orm";
import type { Executor } from "../../database/client.js";
import { definePreparedQuery, equalsAny } from "../../database/queries.js";
import { boards, columns, issues, issueTypes, labels } from "../../database/schema/index.js";
import { ApiError, createNotFoundError } from "../../http/errors.js";
import { listActiveMemberIds } from "../projects/membership.js";
import type { IssuePatch, IssueSummary } from "./issues.schemas.js";

const selectColumnBoardId = definePreparedQuery("select_column_board_id", (executor) =>
  executor
    .select({ boardId: columns.boardId })
    .from(columns)
    .innerJoin(boards, eq(boards.id, columns.boardId))
    .where(
      and(
        eq(columns.id, sql.placeholder("columnId")),
        eq(boards.projectId, sql.placeholder("projectId")),
      ),
    ),
);

type IssueLocation = Pick<IssueSummary, "projectId" | "boardId" | "columnId">;

/** Checks that every id in `changes` belongs to the project. `issue` includes the changes. */
export async function assertValidReferences(
  executor: Executor,
  issue: IssueLocation,
  changes: IssuePatch,
): Promise<void> {
  const { projectId } = issue;
  const { boardId, columnId, typeId, parentId, labelIds, assigneeId } = changes;
  if (boardId || columnId) await assertColumnOnBoard(executor, issue);
  if (typeId) await assertInProject(executor, projectId, issueTypes, "typeId", [typeId]);
  if (parentId) await assertInProject(executor, projectId, issues, "parentId", [parentId]);
  if (labelIds?.length) await assertInProject(executor, projectId, labels, "labelId", labelIds);
  if (assigneeId && !(await listActiveMemberIds(executor, projectId)).includes(assigneeId)) {
    throw createNotFoundError("assigneeId", assigneeId);
  }
}

export async function assertNoParentCycle(
  transaction: Executor,
  issue: Pick<IssueSummary, "id" | "projectId">,
  parentId: string,
): Promise<void> {
  // Without the lock, two concurrent changes could each pass the check and form a cycle together.
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${`parents ${issue.projectId}`}))`,
  );
  const { rowCount } = await transaction.execute(sql`
    with recursive ancestors (id) as (
      select ${parentId}::uuid
      union
      select ${issues.parentId} from ${issues} join ancestors on ${issues.id} = ancestors.id
    )
    select from ancestors where id = ${issue.id}
  `);
  if (rowCount !== 0) {
    throw new ApiError(
      "parent_cycle",
      `parentId ${parentId} is the issue itself or one of its descendants`,
    );
  }
}

async function assertColumnOnBoard(
  executor: Executor,
  { projectId, boardId, columnId }: IssueLocation,
): Promise<void> {
  const [column] = await selectColumnBoardId(executor).execute({ projectId, columnId });
  if (!column) throw createNotFoundError("columnId", columnId);
  if (column.boardId === boardId) return;
  await assertInProject(executor, projectId, boards, "boardId", [boardId]);
  throw new ApiError(
    "column_not_on_board",
    `columnId ${columnId} does not belong to boardId ${boardId}`,
  );
}

async function assertInProject(
  executor: Executor,
  projectId: string,
  table: typeof boards | typeof issueTypes | typeof labels | typeof issues,
  parameterName: string,
  ids: string[],
): Promise<void> {
  const rows = await executor
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.projectId, projectId), equalsAny(table.id, ids)));
  const unknownId = ids.find((id) => !rows.some((row) => row.id === id));
  if (unknownId) throw createNotFoundError(parameterName, unknownId);
}
