import { UNTRACKED } from "@/api/base.api";
import { toApiError, type ApiError } from "@/api/errors";
import type { Issue, IssuePatch, IssueSummary } from "@/api/generated";
import { issuesApi } from "@/api/issues.api";
import { canResolveIssue } from "@/utils/catalog";

import { selectCatalog } from "../catalog.selectors";
import { writeOverRunningQueries } from "../connection.thunks";
import type { AppThunk } from "../types";
import {
  toIssueSummary,
  writeIssueToCounts,
  writeIssueToDetails,
  writeIssueToLists,
} from "./issueCache";
import { findCachedIssue } from "./issues.selectors";
import { editStarted, issueConfirmed, oldestEditSettled } from "./pendingEdits.slice";

const { endpoints, util } = issuesApi;

/** Shows the server's newest version of an issue in every list, count and detail. */
export const receiveIssue =
  (issue: Issue): AppThunk =>
  (dispatch, getState) => {
    const summary = toIssueSummary(issue);
    const isStillCurrent = () =>
      (findCachedIssue(getState(), issue.id)?.updatedAt ?? "") <= issue.updatedAt;
    const writeIssue = () => {
      dispatch(writeIssueToLists(issue.id, summary));
      dispatch(writeIssueToDetails(issue));
    };

    dispatch(writeOverRunningQueries(writeIssue, isStillCurrent));
    dispatch(issueConfirmed(summary));
    dispatch(util.invalidateTags(["IssueCounts"]));
    if (!canResolveIssue(selectCatalog(getState()), summary)) {
      dispatch(util.invalidateTags(["Project"]));
    }
  };

/** Refetches one issue, without adding it to the issues that are kept for offline reading. */
export const refreshIssue =
  (issueId: string): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, { enqueueRequest, httpClient }) =>
    enqueueRequest(issueId, async () => {
      try {
        const { data: issue } = await httpClient.get<Issue>(`/issues/${issueId}`);
        dispatch(receiveIssue(issue));
      } catch (error) {
        const isGone = toApiError(error).code === "not_found";
        const removeIssue = () => dispatch(writeIssueToLists(issueId, null));
        if (isGone) dispatch(writeOverRunningQueries(removeIssue));
        const issueTag = { type: "Issue", id: issueId } as const;
        dispatch(util.invalidateTags([issueTag, "IssueCounts", isGone ? "Project" : "IssueList"]));
      }
    });

/** Shows patch everywhere at once and sends it. Resolves to the error if it was rolled back. */
export const editIssue =
  (issue: IssueSummary, patch: IssuePatch): AppThunk<Promise<ApiError | null>> =>
  (dispatch, getState, { enqueueRequest }) => {
    const updatedAt = new Date().toISOString();
    dispatch(
      editStarted({ issue: findCachedIssue(getState(), issue.id) ?? issue, patch, updatedAt }),
    );

    return enqueueRequest(issue.id, async () => {
      try {
        const request = endpoints.updateIssue.initiate(
          { id: issue.id, issuePatch: patch },
          UNTRACKED,
        );
        const updatedIssue = await dispatch(request).unwrap();
        const confirmedIssue = getState().pendingEdits[issue.id]?.confirmed ?? issue;
        dispatch(writeIssueToCounts(confirmedIssue, updatedIssue));
        dispatch(receiveIssue(updatedIssue));
        return null;
      } catch (error) {
        const apiError = toApiError(error);
        // A refusal usually means that the issue or its project changed since it was loaded.
        if (apiError.status && apiError.status < 500) {
          dispatch(util.invalidateTags(["Project"]));
          dispatch(refreshIssue(issue.id));
        }
        return apiError;
      } finally {
        dispatch(oldestEditSettled(issue.id));
      }
    });
  };
