import type { Column } from "@/api/generated";
import type { IssueListQuery } from "@/api/issues.api";
import type { IssueFilter } from "@/utils/issueFilter";

/** Open work is ordered by priority, and finished work by its last change. */
export function createColumnQuery(column: Column, filter: IssueFilter): IssueListQuery {
  const sort = column.statusCategory === "done" ? "updated" : "priority";
  return { ...filter, columnId: column.id, sort };
}
