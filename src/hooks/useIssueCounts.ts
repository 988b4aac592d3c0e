import type { SkipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";

import { useCountIssuesQuery, type IssueQuery } from "@/api/issues.api";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";
import { selectPendingEdits } from "@/store/issues/issues.selectors";
import { overlayIssueCounts } from "@/store/issues/overlay";
import { createIssuePredicate } from "@/utils/issueFilter";

/**
 * The server's issue count per column, with pending edits applied. `counts` is undefined until it is
 * loaded or restored; a column without issues may be missing from it.
 */
export function useIssueCounts(query: IssueQuery | SkipToken) {
  const { currentData, originalArgs, error, refetch } = useCountIssuesQuery(query);
  const catalog = useAppSelector(selectCatalog);
  const pendingEdits = useAppSelector(selectPendingEdits);

  const counts = useMemo(() => {
    if (!currentData || !originalArgs) return undefined;
    const isCounted = createIssuePredicate(originalArgs, catalog);
    return overlayIssueCounts(currentData, pendingEdits, isCounted).items;
  }, [catalog, currentData, originalArgs, pendingEdits]);

  return { counts, error, refetch };
}
