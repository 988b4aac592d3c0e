import type { IssueSummary } from "@/api/generated";

import { getIssueAssignee, getIssueLabels, type Catalog } from "./catalog";
import { describeDueDate } from "./dates";
import { PRIORITY_LABELS } from "./priorities";

/** Returns what a screen reader says for an issue's row or card. */
export function describeIssue(issue: IssueSummary, catalog: Catalog, today: string): string {
  const isDone = catalog.columnsById.get(issue.columnId)?.statusCategory === "done";
  return [
    issue.key,
    issue.title,
    catalog.issueTypesById.get(issue.typeId)?.name,
    `${PRIORITY_LABELS[issue.priority]} priority`,
    issue.dueDate && `due ${describeDueDate(issue.dueDate, today, isDone).label}`,
    ...getIssueLabels(catalog, issue).map((label) => label.name),
    getIssueAssignee(catalog, issue)?.displayName ?? "Unassigned",
  ]
    .filter(Boolean)
    .join(", ");
}
