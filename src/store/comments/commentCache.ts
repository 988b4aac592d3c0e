import { commentsApi } from "@/api/comments.api";
import type { Comment } from "@/api/generated";

import { selectCatalog } from "../catalog.selectors";
import { writeOverRunningQueries } from "../connection.thunks";
import { refreshIssue } from "../issues/issues.thunks";
import { selectCurrentUser } from "../session/session.slice";
import type { AppThunk, RootState } from "../types";
import { commentReceived } from "./commentOutbox.slice";

const { endpoints, util } = commentsApi;

export function selectCommentsQuery(state: RootState, issueId: string) {
  return endpoints.listIssueComments.select(issueId)(state);
}

function compareByCreation(first: Comment, second: Comment) {
  if (first.createdAt === second.createdAt) return first.id < second.id ? -1 : 1;
  return first.createdAt < second.createdAt ? -1 : 1;
}

/** Replaces commentId in the issue's cached comments, or removes it if `replacement` is null. */
export const writeComment =
  (issueId: string, commentId: string, replacement: Comment | null): AppThunk =>
  (dispatch, getState) => {
    // Built from the current state, so that the other comments keep their identity.
    const writeToCache = () => {
      const comments = selectCommentsQuery(getState(), issueId).data;
      if (!comments) return;
      const nextComments = comments
        .filter((comment) => comment.id !== commentId)
        .concat(replacement ?? [])
        .sort(compareByCreation);
      dispatch(util.updateQueryData("listIssueComments", issueId, () => nextComments));
    };

    dispatch(writeOverRunningQueries(writeToCache));
  };

/** Shows the server's newest version of a comment. */
export const receiveComment =
  (comment: Comment): AppThunk =>
  (dispatch, getState) => {
    const { id, issueId, authorId } = comment;
    const state = getState();
    const { data: cachedComments, isError } = selectCommentsQuery(state, issueId);
    dispatch(writeComment(issueId, id, comment));
    dispatch(commentReceived(comment));

    if (isError) dispatch(util.invalidateTags([{ type: "CommentList", id: issueId }]));
    if (!selectCatalog(state).usersById.has(authorId)) dispatch(util.invalidateTags(["Project"]));
    // Commenting makes the author a watcher, and no event announces that.
    const isNew = !cachedComments?.some((cachedComment) => cachedComment.id === id);
    if (isNew && authorId === selectCurrentUser(state)?.id) dispatch(refreshIssue(issueId));
  };
