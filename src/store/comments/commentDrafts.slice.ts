import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Attachment } from "@/api/generated";

/** `start` and `end` enclose "@Name" in the text. */
export type MentionRange = { userId: string; start: number; end: number };

/** A comment's text as it is typed. Its mentions are in text order and do not overlap. */
export type CommentBody = { text: string; mentions: MentionRange[] };

type CommentDraft = {
  body: CommentBody;
  /** Files that have finished uploading. */
  attachments: Attachment[];
  repliedCommentId: string | null;
};

const EMPTY_DRAFT: CommentDraft = {
  body: { text: "", mentions: [] },
  attachments: [],
  repliedCommentId: null,
};

/** Names the draft of an issue's next comment or, with editedCommentId, the draft of an edit. */
export type DraftTarget = { issueId: string; editedCommentId?: string };

type CommentDraftsState = {
  /** By the id of the edited comment, or else of the issue. */
  drafts: Record<string, CommentDraft>;
  /** The comment that each issue's composer is editing, by issue id. */
  editedCommentIds: Record<string, string>;
};

const initialState: CommentDraftsState = { drafts: {}, editedCommentIds: {} };

export function getDraftKey({ issueId, editedCommentId }: DraftTarget) {
  return editedCommentId ?? issueId;
}

function updateDraft(
  state: CommentDraftsState,
  target: DraftTarget,
  getChanges: (draft: CommentDraft) => Partial<CommentDraft>,
) {
  const key = getDraftKey(target);
  const previousDraft = state.drafts[key] ?? EMPTY_DRAFT;
  const draft = { ...previousDraft, ...getChanges(previousDraft) };
  const isEmpty = !draft.body.text && draft.attachments.length === 0 && !draft.repliedCommentId;
  if (isEmpty) delete state.drafts[key];
  else state.drafts[key] = draft;
}

type DraftAction<Fields> = PayloadAction<{ target: DraftTarget } & Fields>;

export const commentDraftsSlice = createSlice({
  name: "commentDrafts",
  initialState,
  reducers: {
    draftBodyChanged: (state, { payload }: DraftAction<{ body: CommentBody }>) =>
      updateDraft(state, payload.target, () => ({ body: payload.body })),
    draftAttachmentAdded: (state, { payload }: DraftAction<{ attachment: Attachment }>) =>
      updateDraft(state, payload.target, ({ attachments }) => ({
        attachments: [...attachments, payload.attachment],
      })),
    draftAttachmentRemoved: (state, { payload }: DraftAction<{ attachmentId: string }>) =>
      updateDraft(state, payload.target, ({ attachments }) => ({
        attachments: attachments.filter(({ id }) => id !== payload.attachmentId),
      })),
    /** Leaves an open edit, whose draft is kept for when that comment is edited again. */
    replyChanged: (
      state,
      { payload }: PayloadAction<{ issueId: string; repliedCommentId: string | null }>,
    ) => {
      const { issueId, repliedCommentId } = payload;
      delete state.editedCommentIds[issueId];
      updateDraft(state, { issueId }, () => ({ repliedCommentId }));
    },
    editOpened: (
      state,
      { payload }: PayloadAction<Required<DraftTarget> & { draft: CommentDraft }>,
    ) => {
      state.editedCommentIds[payload.issueId] = payload.editedCommentId;
      state.drafts[payload.editedCommentId] ??= payload.draft;
    },
    draftCleared: (state, { payload: target }: PayloadAction<DraftTarget>) => {
      delete state.drafts[getDraftKey(target)];
      if (state.editedCommentIds[target.issueId] === target.editedCommentId) {
        delete state.editedCommentIds[target.issueId];
      }
    },
  },
  selectors: {
    selectDraft: (state, target: DraftTarget) => state.drafts[getDraftKey(target)] ?? EMPTY_DRAFT,
    selectEditedCommentId: (state, issueId: string): string | undefined =>
      state.editedCommentIds[issueId],
  },
});

export const {
  draftAttachmentAdded,
  draftAttachmentRemoved,
  draftBodyChanged,
  draftCleared,
  editOpened,
  replyChanged,
} = commentDraftsSlice.actions;
export const { selectDraft, selectEditedCommentId } = commentDraftsSlice.selectors;
