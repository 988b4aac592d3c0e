import type { SkipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";

import { useListIssuePagesInfiniteQuery, type IssueListQuery } from "@/api/issues.api";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";
import { selectPendingEdits } from "@/store/issues/issues.selectors";
import { overlayIssueList } from "@/store/issues/overlay";
import { createIssuePredicate } from "@/utils/issueFilter";
import { sortIssues } from "@/utils/issueSort";

/**
 * A list that the server filters and pages, with pending edits applied. `issues` is undefined until
 * the first page is loaded or restored.
 */
export function useIssuePages(query: IssueListQuery | SkipToken) {
  const { currentData, originalArgs, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListIssuePagesInfiniteQuery(query);
  const catalog = useAppSelector(selectCatalog);
  const pendingEdits = useAppSelector(selectPendingEdits);

  const issues = useMemo(() => {
    if (!currentData || !originalArgs) return undefined;
    // An issue that changed its rank between two requests is on two pages; the later one is newer.
    const rows = currentData.pages.flatMap((page) => page.items);
    const uniqueIssues = [...new Map(rows.map((issue) => [issue.id, issue])).values()];
    const belongsInList = createIssuePredicate(originalArgs, catalog);
    return sortIssues(
      overlayIssueList(uniqueIssues, pendingEdits, belongsInList),
      originalArgs.sort,
    );
  }, [catalog, currentData, originalArgs, pendingEdits]);

  return { issues, error, isFetching, hasNextPage, fetchNextPage, refetch };
}
