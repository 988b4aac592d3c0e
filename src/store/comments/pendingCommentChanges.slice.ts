import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type CommentChange =
  { type: "addReaction" | "removeReaction"; emoji: string; userId: string } | { type: "delete" };

/** Each comment's changes are oldest first, and are sent one at a time in that order. */
export type PendingCommentChanges = Record<string, CommentChange[]>;

const initialState: PendingCommentChanges = {};

/** Reactions and deletions that the server has not answered yet, by comment id. */
export const pendingCommentChangesSlice = createSlice({
  name: "pendingCommentChanges",
  initialState,
  reducers: {
    changeStarted: (
      state,
      { payload }: PayloadAction<{ commentId: string; change: CommentChange }>,
    ) => {
      (state[payload.commentId] ??= []).push(payload.change);
    },
    oldestChangeSettled: (state, { payload: commentId }: PayloadAction<string>) => {
      state[commentId]?.shift();
      if (state[commentId]?.length === 0) delete state[commentId];
    },
  },
});

export const { changeStarted, oldestChangeSettled } = pendingCommentChangesSlice.actions;
