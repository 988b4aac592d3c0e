import { UNTRACKED } from "@/api/base.api";
import { toApiError, type ApiError } from "@/api/errors";
import type { Issue, IssueLink } from "@/api/generated";
import { issuesApi } from "@/api/issues.api";

import { writeOverRunningQueries } from "../connection.thunks";
import type { AppThunk } from "../types";
import { refreshIssue } from "./issues.thunks";

const { endpoints, util } = issuesApi;

/** Resolves to null once the server has confirmed the change, or to the error. */
export type DetailChange = AppThunk<Promise<ApiError | null>>;

/** Sends a request whose reply is not the issue, and applies its effect to the cached detail. */
const changeDetail =
  (
    issueId: string,
    sendRequest: () => Promise<unknown>,
    getChangedFields: (issue: Issue) => Partial<Issue>,
  ): DetailChange =>
  (dispatch, _getState, { enqueueRequest }) =>
    enqueueRequest(issueId, async () => {
      try {
        await sendRequest();
        // The caller shows the change until this resolves, so the refetch's reply never flashes.
        await dispatch(util.getRunningQueryThunk("getIssue", { id: issueId }));
        const updateDetail = util.updateQueryData("getIssue", { id: issueId }, (issue) => {
          Object.assign(issue, getChangedFields(issue));
        });
        dispatch(writeOverRunningQueries(() => dispatch(updateDetail)));
        return null;
      } catch (error) {
        dispatch(refreshIssue(issueId));
        return toApiError(error);
      }
    });

export function omitLink(links: IssueLink[], linkId: string) {
  return links.filter((link) => link.id !== linkId);
}

/** A refetch may have added the link already. */
export function appendLink(links: IssueLink[], link: IssueLink) {
  return [...omitLink(links, link.id), link];
}

export const setWatching =
  (issueId: string, isWatching: boolean): DetailChange =>
  (dispatch) => {
    const endpoint = isWatching ? endpoints.watchIssue : endpoints.unwatchIssue;
    const sendRequest = () => dispatch(endpoint.initiate({ id: issueId }, UNTRACKED)).unwrap();
    return dispatch(changeDetail(issueId, sendRequest, () => ({ isWatching })));
  };

export const addLink =
  (issueId: string, link: IssueLink): DetailChange =>
  (dispatch) => {
    const newIssueLink = { id: link.id, relation: link.relation, toIssueId: link.issue.id };
    const request = endpoints.createIssueLink.initiate({ id: issueId, newIssueLink }, UNTRACKED);
    const sendRequest = () => dispatch(request).unwrap();
    return dispatch(
      changeDetail(issueId, sendRequest, ({ links }) => ({ links: appendLink(links, link) })),
    );
  };

export const removeLink =
  (issueId: string, linkId: string): DetailChange =>
  (dispatch) => {
    const request = endpoints.deleteIssueLink.initiate({ id: issueId, linkId }, UNTRACKED);
    const sendRequest = () => dispatch(request).unwrap();
    return dispatch(
      changeDetail(issueId, sendRequest, ({ links }) => ({ links: omitLink(links, linkId) })),
    );
  };
