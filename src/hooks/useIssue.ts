import { useMemo } from "react";
import { useStore } from "react-redux";

import { toApiError } from "@/api/errors";
import type { Issue } from "@/api/generated";
import { useGetIssueQuery } from "@/api/issues.api";
import { useAppSelector } from "@/store/hooks";
import { findCachedIssue, selectPendingEdits } from "@/store/issues/issues.selectors";
import { overlayIssue } from "@/store/issues/overlay";
import type { RootState } from "@/store/types";

/** A detail restored from storage can be older than the issue's row in a list. */
function mergeNewerRow(detail: Issue, state: RootState): Issue {
  const row = findCachedIssue(state, detail.id);
  return row && row.updatedAt > detail.updatedAt ? { ...detail, ...row } : detail;
}

/**
 * One issue with pending edits applied. `issue` is undefined until the detail is loaded or restored;
 * `summary` is available as soon as any list holds the issue. Both keep their last value when `isGone`.
 */
export function useIssue(issueId: string) {
  const store = useStore<RootState>();
  const { currentData: detail, error, isFetching } = useGetIssueQuery({ id: issueId });
  const pendingEdits = useAppSelector(selectPendingEdits);
  // findCachedIssue scans every cached list, so it runs only until the detail arrives.
  const row = useAppSelector((state) => (detail ? undefined : findCachedIssue(state, issueId)));

  const issue = useMemo(
    () => detail && overlayIssue(mergeNewerRow(detail, store.getState()), pendingEdits),
    [detail, pendingEdits, store],
  );
  const editedRow = useMemo(() => row && overlayIssue(row, pendingEdits), [row, pendingEdits]);
  const isGone = error !== undefined && toApiError(error).code === "not_found";

  return { issue, summary: issue ?? editedRow, isGone, error, isFetching };
}
