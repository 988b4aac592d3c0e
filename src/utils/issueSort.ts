import type { IssueSort, IssueSummary, Priority } from "@/api/generated";

type IssueComparator = (first: IssueSummary, second: IssueSummary) => number;

const PRIORITY_RANKS: Record<Priority, number> = {
  highest: 0,
  high: 1,
  medium: 2,
  low: 3,
  lowest: 4,
};

/** Sorts after every real date. */
const NO_DUE_DATE = "none";

/** Compares by code unit, which is chronological for ISO dates. */
function compareStrings(first: string, second: string) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

const compareByCreated: IssueComparator = (first, second) =>
  compareStrings(second.createdAt, first.createdAt) || compareStrings(second.id, first.id);

const compareByUpdated: IssueComparator = (first, second) =>
  compareStrings(second.updatedAt, first.updatedAt) || compareStrings(second.id, first.id);

const compareByPriority: IssueComparator = (first, second) =>
  PRIORITY_RANKS[first.priority] - PRIORITY_RANKS[second.priority] ||
  compareByCreated(first, second);

const compareByDueDate: IssueComparator = (first, second) =>
  compareStrings(first.dueDate ?? NO_DUE_DATE, second.dueDate ?? NO_DUE_DATE) ||
  compareByPriority(first, second);

const COMPARATORS: Record<IssueSort, IssueComparator> = {
  created: compareByCreated,
  updated: compareByUpdated,
  priority: compareByPriority,
  dueDate: compareByDueDate,
};

/** Returns a copy of issues in the order that the server gives for sort. */
export function sortIssues(issues: IssueSummary[], sort: IssueSort): IssueSummary[] {
  return [...issues].sort(COMPARATORS[sort]);
}
