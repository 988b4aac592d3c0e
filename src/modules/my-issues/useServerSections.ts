import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";

import type { IssueCounts, IssueSort, StatusCategory } from "@/api/generated";
import type { IssueQuery } from "@/api/issues.api";
import { useIssueCounts } from "@/hooks/useIssueCounts";
import { useIssuePages } from "@/hooks/useIssuePages";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";

import { getSectionSort, type IssueSection } from "./issueSections";

function useServerSection(
  statusCategory: StatusCategory,
  query: IssueQuery | null,
  sort: IssueSort,
  counts: IssueCounts["items"] | undefined,
) {
  const { columnsById } = useAppSelector(selectCatalog);
  const { issues, error, isFetching, hasNextPage, fetchNextPage } = useIssuePages(
    query ? { ...query, statusCategory, sort: getSectionSort(statusCategory, sort) } : skipToken,
  );
  const hasFailed = error !== undefined && !isFetching;

  const section = useMemo((): IssueSection | undefined => {
    if (!issues || !counts) return undefined;
    if (!hasNextPage) return { statusCategory, issues, issueCount: issues.length };

    const issueCount = counts
      .filter(({ columnId }) => columnsById.get(columnId)?.statusCategory === statusCategory)
      .reduce((total, { count }) => total + count, 0);
    return {
      statusCategory,
      issues,
      issueCount,
      nextPage: { hasFailed, isFetching, onLoad: fetchNextPage },
    };
  }, [
    columnsById,
    counts,
    fetchNextPage,
    hasFailed,
    hasNextPage,
    isFetching,
    issues,
    statusCategory,
  ]);

  return { section, error, isFetching };
}

/** The three sections of a list that the server filters and pages. A null query loads nothing. */
export function useServerSections(query: IssueQuery | null, sort: IssueSort) {
  const { counts, error: countError } = useIssueCounts(query ?? skipToken);
  const todo = useServerSection("todo", query, sort, counts);
  const inProgress = useServerSection("in_progress", query, sort, counts);
  const done = useServerSection("done", query, sort, counts);

  const sections = useMemo(
    () =>
      todo.section &&
      inProgress.section &&
      done.section && [todo.section, inProgress.section, done.section],
    [todo.section, inProgress.section, done.section],
  );

  return {
    sections,
    error: countError ?? todo.error ?? inProgress.error ?? done.error,
    isFetching: todo.isFetching || inProgress.isFetching || done.isFetching,
  };
}
