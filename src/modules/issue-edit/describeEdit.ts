import type { IssuePatch, IssueSummary } from "@/api/generated";
import type { Catalog } from "@/utils/catalog";
import { formatShortDate } from "@/utils/dates";
import { PRIORITY_LABELS } from "@/utils/priorities";

/** A change to the fields that an issue's row holds, so that it can be undone from the row. */
export type FieldPatch = Omit<IssuePatch, "descriptionHtml">;

/** Returns the toast text that confirms patch. */
export function describeEdit({ key }: IssueSummary, patch: FieldPatch, catalog: Catalog): string {
  const { boardId, columnId, priority, assigneeId, dueDate, parentId } = patch;
  if (boardId) return `${key} moved to ${catalog.boardsById.get(boardId)?.name}`;
  if (columnId) return `${key} moved to ${catalog.columnsById.get(columnId)?.name}`;
  if (priority) return `${key} set to ${PRIORITY_LABELS[priority]} priority`;
  if (assigneeId) return `${key} assigned to ${catalog.usersById.get(assigneeId)?.displayName}`;
  if (assigneeId === null) return `${key} unassigned`;
  if (dueDate) return `${key} is due ${formatShortDate(dueDate)}`;
  if (dueDate === null) return `${key} has no due date now`;
  if (parentId === null) return `${key} removed from its parent`;
  return `${key} updated`;
}
