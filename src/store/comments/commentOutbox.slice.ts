import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { commentsApi } from "@/api/comments.api";
import type { ApiError } from "@/api/errors";
import type { Comment } from "@/api/generated";

import { signedIn } from "../session/session.slice";

export type OutboxEntry = {
  /** The comment as it is shown until the server confirms it. Its id makes a retry idempotent. */
  comment: Comment;
  /** Both are true for a new comment that was edited after a failed attempt. */
  needsCreate: boolean;
  needsUpdate: boolean;
  /** Null while the request is running. */
  error: ApiError | null;
};

type CommentOutbox = Record<string, OutboxEntry>;

const initialState: CommentOutbox = {};

const INTERRUPTED_ERROR: ApiError = {
  code: "network_error",
  message: "The session ended before the server replied",
};

/** A comment that the server serves was created, even if the reply to its request was lost. */
function confirmCreate(outbox: CommentOutbox, { id }: Comment) {
  const entry = outbox[id];
  if (entry?.needsUpdate) entry.needsCreate = false;
  else if (entry) delete outbox[id];
}

/** New and edited comments that the server has not confirmed, by comment id. */
export const commentOutboxSlice = createSlice({
  name: "commentOutbox",
  initialState,
  reducers: {
    sendStarted: (state, { payload }: PayloadAction<Omit<OutboxEntry, "error">>) => {
      state[payload.comment.id] = { ...payload, error: null };
    },
    sendFailed: (state, { payload }: PayloadAction<{ commentId: string; error: ApiError }>) => {
      const entry = state[payload.commentId];
      if (entry) entry.error = payload.error;
    },
    commentReceived: (state, { payload }: PayloadAction<Comment>) => confirmCreate(state, payload),
    outboxEntryRemoved: (state, { payload: commentId }: PayloadAction<string>) => {
      delete state[commentId];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state) => {
        for (const entry of Object.values(state)) entry.error ??= INTERRUPTED_ERROR;
      })
      .addMatcher(commentsApi.endpoints.listIssueComments.matchFulfilled, (state, { payload }) => {
        for (const comment of payload) confirmCreate(state, comment);
      });
  },
});

export const { commentReceived, outboxEntryRemoved, sendFailed, sendStarted } =
  commentOutboxSlice.actions;
