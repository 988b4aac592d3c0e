import type { Executor } from "../database/client.js";
import { getFirstRow } from "../database/queries.js";
import { boards, columns, issueTypes } from "../database/schema/index.js";

export const DEFAULT_BOARD_NAME = "Main";

const DEFAULT_COLUMNS = [
  { name: "To do", statusCategory: "todo" },
  { name: "In progress", statusCategory: "in_progress" },
  { name: "Done", statusCategory: "done" },
] as const;

const DEFAULT_ISSUE_TYPES = [
  { name: "Task", icon: "task", isSubtask: false },
  { name: "Bug", icon: "bug", isSubtask: false },
  { name: "Story", icon: "story", isSubtask: false },
  { name: "Sub-task", icon: "subtask", isSubtask: true },
] as const;

/** Inserts a board with the default columns, and returns its id. */
export async function insertBoard(
  executor: Executor,
  projectId: string,
  name: string,
): Promise<string> {
  const { id: boardId } = getFirstRow(
    await executor.insert(boards).values({ projectId, name, position: 0 }).returning(),
  );
  await executor
    .insert(columns)
    .values(DEFAULT_COLUMNS.map((column, position) => ({ ...column, boardId, position })));
  return boardId;
}

export async function insertDefaultIssueTypes(
  executor: Executor,
  projectId: string,
): Promise<void> {
  await executor
    .insert(issueTypes)
    .values(DEFAULT_ISSUE_TYPES.map((type, position) => ({ ...type, projectId, position })));
}
