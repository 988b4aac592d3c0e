import type { IssueQuery } from "@/api/issues.api";
import { getSearchedKey, type IssueFilter } from "@/utils/issueFilter";

/** The assigneeId filter value that lifts the list's default of "assigned to me". */
export const ANYONE = "anyone";

export type Search = {
  text: string;
  /** Searches titles even though text has the form of a key. */
  isTitleOnly: boolean;
  /** Searches the issues of all assignees. */
  isWidened: boolean;
};

export const EMPTY_SEARCH: Search = { text: "", isTitleOnly: false, isWidened: false };

/** Anyone and a particular assignee exclude each other; the value that was chosen last stays. */
export function resolveAnyoneConflict(filter: IssueFilter): IssueFilter {
  const assigneeId =
    filter.assigneeId.at(-1) === ANYONE
      ? [ANYONE]
      : filter.assigneeId.filter((value) => value !== ANYONE);
  return { ...filter, assigneeId };
}

export function createMyIssuesQuery(
  filter: IssueFilter,
  search: Search,
  userId: string,
): IssueQuery {
  const term = search.text.trim();
  const searchQuery: IssueQuery = term
    ? { search: term, searchMode: search.isTitleOnly ? "title" : "auto" }
    : {};
  if (getSearchedKey(searchQuery)) return searchQuery;

  if (search.isWidened || filter.assigneeId.includes(ANYONE)) {
    return { ...filter, ...searchQuery, assigneeId: [] };
  }
  const assigneeId = filter.assigneeId.length > 0 ? filter.assigneeId : [userId];
  return { ...filter, ...searchQuery, assigneeId };
}

export function isLimitedToUser({ assigneeId = [] }: IssueQuery, userId: string): boolean {
  return assigneeId.length === 1 && assigneeId[0] === userId;
}
