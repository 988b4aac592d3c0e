import { createSelector } from "@reduxjs/toolkit";

import type { Issue, IssueSummary } from "@/api/generated";
import { issuesApi } from "@/api/issues.api";

import { selectCurrentUser } from "../session/session.slice";
import type { RootState } from "../types";
import { overlayIssueList } from "./overlay";

const { endpoints, util } = issuesApi;

export const selectPendingEdits = (state: RootState) => state.pendingEdits;

const selectCurrentUserId = (state: RootState) => selectCurrentUser(state)?.id ?? "";

const selectAssignedIssuesSelector = createSelector(selectCurrentUserId, (userId) =>
  endpoints.listAssignedIssues.select(userId),
);

export const selectConfirmedMyIssues = (state: RootState) =>
  selectAssignedIssuesSelector(state)(state).data;

/** The user's own issues with pending edits applied, or undefined until they are loaded. */
export const selectMyIssues = createSelector(
  [selectConfirmedMyIssues, selectPendingEdits, selectCurrentUserId],
  (issues, pendingEdits, userId) =>
    issues && overlayIssueList(issues, pendingEdits, (issue) => issue.assigneeId === userId),
);

export function getRelatedIssues({ parent, subIssues, links }: Issue): IssueSummary[] {
  return [...(parent ? [parent] : []), ...subIssues, ...links.map((link) => link.issue)];
}

/** Returns the newest confirmed version of an issue that any cached query holds. */
export function findCachedIssue(state: RootState, issueId: string): IssueSummary | undefined {
  const pagedIssues = util
    .selectCachedArgsForQuery(state, "listIssuePages")
    .flatMap((query) => endpoints.listIssuePages.select(query)(state).data?.pages ?? [])
    .flatMap((page) => page.items);
  const openedIssues = util
    .selectCachedArgsForQuery(state, "getIssue")
    .flatMap((query) => endpoints.getIssue.select(query)(state).data ?? [])
    .flatMap((issue) => [issue, ...getRelatedIssues(issue)]);

  return [...(selectConfirmedMyIssues(state) ?? []), ...pagedIssues, ...openedIssues]
    .filter((issue) => issue.id === issueId)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))[0];
}
