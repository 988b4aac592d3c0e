import type { IssueSummary } from "@/api/generated";
import { issuesApi } from "@/api/issues.api";
import { canResolveIssue } from "@/utils/catalog";

import { selectCatalog, selectProjectsQuery } from "../catalog.selectors";
import { realtimeEventReceived } from "../connection.slice";
import type { AppThunk, StartListening } from "../types";
import { receiveIssue, refreshIssue } from "./issues.thunks";

const { endpoints, util } = issuesApi;

const refetchProjectsIfOutdated =
  (issues: IssueSummary[]): AppThunk =>
  (dispatch, getState) => {
    if (selectProjectsQuery(getState()).isLoading) return;
    const catalog = selectCatalog(getState());
    if (issues.some((issue) => !canResolveIssue(catalog, issue))) {
      dispatch(util.invalidateTags(["Project"]));
    }
  };

export function addIssueListeners(startListening: StartListening) {
  startListening({
    actionCreator: realtimeEventReceived,
    effect: async ({ payload: event }, { dispatch }) => {
      if (event.name === "issue:updated" || event.name === "board:moved") {
        await dispatch(refreshIssue(event.payload.issueId));
      }
    },
  });

  startListening({
    matcher: endpoints.createIssue.matchFulfilled,
    effect: ({ payload: issue }, { dispatch }) => dispatch(receiveIssue(issue)),
  });

  startListening({
    matcher: endpoints.listAssignedIssues.matchFulfilled,
    effect: ({ payload: issues }, { dispatch }) => dispatch(refetchProjectsIfOutdated(issues)),
  });

  startListening({
    matcher: endpoints.listIssuePages.matchFulfilled,
    effect: ({ payload }, { dispatch }) =>
      dispatch(refetchProjectsIfOutdated(payload.pages.flatMap((page) => page.items))),
  });
}
