import type { IssueSummary } from "@/api/generated";
import type { IssueQuery } from "@/api/issues.api";

import type { Catalog } from "./catalog";
import { foldText, parseIssueKey } from "./search";

export const FILTER_FIELDS = [
  "priority",
  "labelName",
  "typeName",
  "columnName",
  "assigneeId",
  "reporterId",
] as const;

export type FilterField = (typeof FILTER_FIELDS)[number];

/** The values chosen in the filter sheet. An empty field does not narrow the list. */
export type IssueFilter = Required<Pick<IssueQuery, FilterField>>;

export const EMPTY_FILTER: IssueFilter = {
  priority: [],
  labelName: [],
  typeName: [],
  columnName: [],
  assigneeId: [],
  reporterId: [],
};

/** The assigneeId filter value that matches issues without an assignee. */
export const UNASSIGNED = "unassigned";

export type IssuePredicate = (issue: IssueSummary) => boolean;

export function countFilterValues(filter: IssueFilter): number {
  return FILTER_FIELDS.reduce((valueCount, field) => valueCount + filter[field].length, 0);
}

export function isSameFilter(first: IssueFilter, second: IssueFilter): boolean {
  const serializeValues = (values: string[]) => JSON.stringify([...values].sort());
  return FILTER_FIELDS.every(
    (field) => serializeValues(first[field]) === serializeValues(second[field]),
  );
}

// Folding thousands of titles on every keystroke would take longer than a frame.
const foldedTitles = new WeakMap<IssueSummary, string>();

function getFoldedTitle(issue: IssueSummary) {
  let foldedTitle = foldedTitles.get(issue);
  if (foldedTitle === undefined) {
    foldedTitle = foldText(issue.title);
    foldedTitles.set(issue, foldedTitle);
  }
  return foldedTitle;
}

/** Folds the titles ahead of a search, which takes that cost off the first keystroke. */
export function prepareTitleSearch(issues: IssueSummary[]) {
  issues.forEach(getFoldedTitle);
}

function findIdsByName(itemsById: Map<string, { id: string; name: string }>, names: string[]) {
  const foldedNames = names.map(foldText);
  const items = [...itemsById.values()].filter((item) => foldedNames.includes(foldText(item.name)));
  return new Set(items.map((item) => item.id));
}

function createScopeConditions(query: IssueQuery, catalog: Catalog) {
  const { boardId, columnId, statusCategory } = query;
  const conditions: IssuePredicate[] = [];
  if (boardId) conditions.push((issue) => issue.boardId === boardId);
  if (columnId) conditions.push((issue) => issue.columnId === columnId);
  if (statusCategory) {
    conditions.push(
      (issue) => catalog.columnsById.get(issue.columnId)?.statusCategory === statusCategory,
    );
  }
  return conditions;
}

function createFilterConditions(query: IssueQuery, catalog: Catalog) {
  const { assigneeId, reporterId, priority, typeName, labelName, columnName } = query;
  const conditions: IssuePredicate[] = [];
  if (assigneeId?.length) {
    conditions.push((issue) => assigneeId.includes(issue.assigneeId ?? UNASSIGNED));
  }
  if (reporterId?.length) conditions.push((issue) => reporterId.includes(issue.reporterId));
  if (priority?.length) conditions.push((issue) => priority.includes(issue.priority));
  if (typeName?.length) {
    const typeIds = findIdsByName(catalog.issueTypesById, typeName);
    conditions.push((issue) => typeIds.has(issue.typeId));
  }
  if (columnName?.length) {
    const columnIds = findIdsByName(catalog.columnsById, columnName);
    conditions.push((issue) => columnIds.has(issue.columnId));
  }
  if (labelName?.length) {
    const labelIds = findIdsByName(catalog.labelsById, labelName);
    conditions.push((issue) => issue.labelIds.some((labelId) => labelIds.has(labelId)));
  }
  return conditions;
}

/** Returns the key that query searches for, or null if it searches titles. */
export function getSearchedKey({ search = "", searchMode }: IssueQuery): string | null {
  return searchMode === "title" ? null : parseIssueKey(search);
}

/**
 * The device's copy of the server's filter SQL. Both are tested against
 * server/test/fixtures/issue-filter-cases.json.
 */
export function createIssuePredicate(query: IssueQuery, catalog: Catalog): IssuePredicate {
  const conditions = createScopeConditions(query, catalog);
  const searchedKey = getSearchedKey(query);
  if (searchedKey) {
    conditions.push((issue) => issue.key === searchedKey);
  } else {
    const foldedTerm = foldText(query.search?.trim() ?? "");
    if (foldedTerm) conditions.push((issue) => getFoldedTitle(issue).includes(foldedTerm));
    conditions.push(...createFilterConditions(query, catalog));
  }
  return (issue) => conditions.every((condition) => condition(issue));
}
