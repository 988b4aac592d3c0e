import { UNTRACKED } from "@/api/base.api";
import { commentsApi } from "@/api/comments.api";
import { toApiError, type ApiError } from "@/api/errors";
import type { Comment } from "@/api/generated";

import type { AppThunk } from "../types";
import { receiveComment, writeComment } from "./commentCache";
import {
  outboxEntryRemoved,
  sendFailed,
  sendStarted,
  type OutboxEntry,
} from "./commentOutbox.slice";
import { applyCommentChange } from "./overlay";
import {
  changeStarted,
  oldestChangeSettled,
  type CommentChange,
} from "./pendingCommentChanges.slice";

const { endpoints, util } = commentsApi;

export const refreshComment =
  (issueId: string, commentId: string): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, { httpClient, enqueueRequest }) =>
    enqueueRequest(commentId, async () => {
      try {
        const { data: comment } = await httpClient.get<Comment>(`/comments/${commentId}`);
        dispatch(receiveComment(comment));
      } catch (error) {
        const isGone = toApiError(error).code === "not_found";
        if (isGone) dispatch(writeComment(issueId, commentId, null));
        else dispatch(util.invalidateTags([{ type: "CommentList", id: issueId }]));
      }
    });

/** Shows a new or edited comment at once and sends it. Resolves to the error if that failed. */
export const sendComment =
  (entry: Omit<OutboxEntry, "error">): AppThunk<Promise<ApiError | null>> =>
  (dispatch, getState, { enqueueRequest }) => {
    const { id, issueId, parentCommentId, bodyHtml, attachments } = entry.comment;
    const content = { bodyHtml, attachmentIds: attachments.map((attachment) => attachment.id) };
    dispatch(sendStarted(entry));

    // Meanwhile a refetch can confirm the entry, a newer edit can replace it, or the account change.
    const isPending = () => getState().commentOutbox[id]?.comment === entry.comment;

    async function sendRequests() {
      if (!isPending()) return null;
      try {
        if (entry.needsCreate) {
          const newComment = { id, parentCommentId, ...content };
          const request = endpoints.createComment.initiate({ id: issueId, newComment }, UNTRACKED);
          dispatch(receiveComment(await dispatch(request).unwrap()));
        }
        // A repeated create returns the stored text, so text edited since needs its own request.
        if (entry.needsUpdate) {
          const request = endpoints.updateComment.initiate(
            { id, commentPatch: content },
            UNTRACKED,
          );
          dispatch(receiveComment(await dispatch(request).unwrap()));
        }
        if (isPending()) dispatch(outboxEntryRemoved(id));
        return null;
      } catch (error) {
        if (!isPending()) return null;
        const apiError = toApiError(error);
        dispatch(sendFailed({ commentId: id, error: apiError }));
        return apiError;
      }
    }

    // The outer queue makes the server store an issue's comments in the order they were written.
    return enqueueRequest(`${issueId}/comments`, () => enqueueRequest(id, sendRequests));
  };

/** Resolves to the comment as the server has stored it. */
const requestChange =
  (comment: Comment, change: CommentChange): AppThunk<Promise<Comment>> =>
  async (dispatch) => {
    const { id } = comment;
    if (change.type === "delete") {
      await dispatch(endpoints.deleteComment.initiate({ id }, UNTRACKED)).unwrap();
      return applyCommentChange(comment, change);
    }
    const { type, emoji } = change;
    return dispatch(endpoints[type].initiate({ id, emoji }, UNTRACKED)).unwrap();
  };

/** Shows a reaction or a deletion at once and sends it. Resolves to the error if rolled back. */
export const changeComment =
  (comment: Comment, change: CommentChange): AppThunk<Promise<ApiError | null>> =>
  (dispatch, _getState, { enqueueRequest }) => {
    dispatch(changeStarted({ commentId: comment.id, change }));

    return enqueueRequest(comment.id, async () => {
      try {
        dispatch(receiveComment(await dispatch(requestChange(comment, change))));
        return null;
      } catch (error) {
        const apiError = toApiError(error);
        if (apiError.code === "not_found") dispatch(refreshComment(comment.issueId, comment.id));
        return apiError;
      } finally {
        dispatch(oldestChangeSettled(comment.id));
      }
    });
  };
