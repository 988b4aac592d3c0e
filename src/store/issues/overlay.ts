import type { IssueCounts, IssueSummary } from "@/api/generated";
import type { IssuePredicate } from "@/utils/issueFilter";

import type { PendingEdits } from "./pendingEdits.slice";

/** Returns the issue as it will be once its pending edits are confirmed. */
export function overlayIssue<Issue extends IssueSummary>(
  issue: Issue,
  pendingEdits: PendingEdits,
): Issue {
  const patches = pendingEdits[issue.id]?.patches ?? [];
  return patches.reduce<Issue>((edited, patch) => ({ ...edited, ...patch }), issue);
}

/** Returns the list, in no particular order, with edited issues changed, added or removed. */
export function overlayIssueList(
  issues: IssueSummary[],
  pendingEdits: PendingEdits,
  belongsInList: IssuePredicate,
): IssueSummary[] {
  const editedIssues = Object.values(pendingEdits).map(({ confirmed }) =>
    overlayIssue(confirmed, pendingEdits),
  );
  if (editedIssues.length === 0) return issues;
  return [
    ...issues.filter((issue) => !pendingEdits[issue.id]),
    ...editedIssues.filter(belongsInList),
  ];
}

/** Returns counts with one issue's change from `before` to `after` applied. */
export function moveIssueInCounts(
  counts: IssueCounts,
  before: IssueSummary,
  after: IssueSummary,
  isCounted: IssuePredicate,
): IssueCounts {
  const countsByColumnId = new Map(counts.items.map(({ columnId, count }) => [columnId, count]));
  const addToCount = ({ columnId }: IssueSummary, delta: number) =>
    countsByColumnId.set(columnId, Math.max(0, (countsByColumnId.get(columnId) ?? 0) + delta));

  if (isCounted(before)) addToCount(before, -1);
  if (isCounted(after)) addToCount(after, 1);
  return { items: [...countsByColumnId].map(([columnId, count]) => ({ columnId, count })) };
}

export function overlayIssueCounts(
  counts: IssueCounts,
  pendingEdits: PendingEdits,
  isCounted: IssuePredicate,
): IssueCounts {
  return Object.values(pendingEdits).reduce(
    (editedCounts, { confirmed }) =>
      moveIssueInCounts(editedCounts, confirmed, overlayIssue(confirmed, pendingEdits), isCounted),
    counts,
  );
}
