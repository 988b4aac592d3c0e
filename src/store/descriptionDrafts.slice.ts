import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

type DescriptionDraft = {
  html: string;
  /** The description when editing began. If the issue's differs now, someone else changed it. */
  baseHtml: string;
};

/** By issue id. A draft exists only while there are unsaved changes. */
const initialState: Record<string, DescriptionDraft> = {};

export const descriptionDraftsSlice = createSlice({
  name: "descriptionDrafts",
  initialState,
  reducers: {
    descriptionDraftChanged: (
      state,
      { payload }: PayloadAction<{ issueId: string; draft: DescriptionDraft }>,
    ) => {
      state[payload.issueId] = payload.draft;
    },
    descriptionDraftCleared: (state, { payload: issueId }: PayloadAction<string>) => {
      delete state[issueId];
    },
  },
  selectors: {
    selectDescriptionDraft: (state, issueId: string): DescriptionDraft | undefined =>
      state[issueId],
  },
});

export const { descriptionDraftChanged, descriptionDraftCleared } = descriptionDraftsSlice.actions;
export const { selectDescriptionDraft } = descriptionDraftsSlice.selectors;
