import type {
  Board,
  Column,
  IssueType,
  NewIssue,
  Priority,
  Project,
  UserSummary,
} from "@/api/generated";
import type { NewIssueDraft } from "@/store/issues/issueDrafts.slice";
import type { Catalog } from "@/utils/catalog";
import { findClosestColumn } from "@/utils/columns";
import { normalizeTitle } from "@/utils/issueTitle";
import { foldText } from "@/utils/search";

export type NewIssueFields = {
  project: Project;
  /** Undefined in a project without boards, like column. */
  board: Board | undefined;
  column: Column | undefined;
  issueType: IssueType | undefined;
  priority: Priority;
  assignee: UserSummary | null;
};

function findClosestType(
  { issueTypes }: Project,
  chosenType: IssueType | undefined,
  isSubIssue: boolean,
) {
  const defaultTypes = issueTypes.filter(({ isSubtask }) => isSubtask === isSubIssue);
  return (
    issueTypes.find(({ name }) => chosenType && foldText(name) === foldText(chosenType.name)) ??
    defaultTypes.find(({ icon }) => icon === "task") ??
    defaultTypes[0] ??
    issueTypes[0]
  );
}

/**
 * Resolves the ids in draft. An id that is missing, or that does not fit the project or the board,
 * gives way to the closest value that does. Returns undefined if the user has no project.
 */
export function resolveFields(
  draft: NewIssueDraft,
  catalog: Catalog,
  isSubIssue: boolean,
): NewIssueFields | undefined {
  const projectId = draft.projectId ?? catalog.boardsById.get(draft.boardId ?? "")?.projectId;
  const project =
    catalog.projectsById.get(projectId ?? "") ??
    catalog.projects.find(({ boards }) => boards.length > 0) ??
    catalog.projects[0];
  if (!project) return undefined;

  const board = project.boards.find(({ id }) => id === draft.boardId) ?? project.boards[0];
  const column =
    board?.columns.find(({ id }) => id === draft.columnId) ??
    (board && findClosestColumn(board, catalog.columnsById.get(draft.columnId ?? "")));
  const issueType =
    project.issueTypes.find(({ id }) => id === draft.typeId) ??
    findClosestType(project, catalog.issueTypesById.get(draft.typeId ?? ""), isSubIssue);

  return {
    project,
    board,
    column,
    issueType,
    priority: draft.priority ?? "medium",
    assignee: project.members.find(({ id }) => id === draft.assigneeId) ?? null,
  };
}

/** Returns undefined if the project has no column or no type to give the issue. */
export function toNewIssue(
  { id, title }: NewIssueDraft,
  { project, column, issueType, priority, assignee }: NewIssueFields,
  parentId: string | undefined,
): NewIssue | undefined {
  if (!column || !issueType) return undefined;
  return {
    id,
    title: normalizeTitle(title),
    projectId: project.id,
    boardId: column.boardId,
    columnId: column.id,
    typeId: issueType.id,
    priority,
    assigneeId: assignee?.id ?? null,
    parentId,
  };
}
