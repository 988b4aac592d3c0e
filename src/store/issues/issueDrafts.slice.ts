import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { NewIssue } from "@/api/generated";

type TitleDraft = {
  text: string;
  /** The issue's title when editing began. A different title since then is a conflict. */
  baseTitle: string;
};

/** `id` is generated once, so that a retry cannot create a second issue. */
export type NewIssueDraft = Pick<NewIssue, "id" | "title"> &
  Partial<
    Pick<NewIssue, "projectId" | "boardId" | "columnId" | "typeId" | "priority" | "assigneeId">
  >;

type IssueDraftsState = {
  /** By issue id. */
  titles: Record<string, TitleDraft>;
  /** By getNewIssueDraftKey. */
  newIssues: Record<string, NewIssueDraft>;
};

const initialState: IssueDraftsState = { titles: {}, newIssues: {} };

/** A sub-issue's draft belongs to its parent. */
export function getNewIssueDraftKey(parentId: string | undefined) {
  return parentId ?? "root";
}

/** Typed titles that are not saved yet. They outlast a restart and an expired session. */
export const issueDraftsSlice = createSlice({
  name: "issueDrafts",
  initialState,
  reducers: {
    titleDraftChanged: (
      state,
      { payload }: PayloadAction<{ issueId: string; draft: TitleDraft }>,
    ) => {
      state.titles[payload.issueId] = payload.draft;
    },
    titleDraftCleared: (state, { payload: issueId }: PayloadAction<string>) => {
      delete state.titles[issueId];
    },
    newIssueDraftChanged: (
      state,
      { payload }: PayloadAction<{ draftKey: string; draft: NewIssueDraft }>,
    ) => {
      state.newIssues[payload.draftKey] = payload.draft;
    },
    newIssueDraftCleared: (state, { payload: draftKey }: PayloadAction<string>) => {
      delete state.newIssues[draftKey];
    },
  },
});

export const { titleDraftChanged, titleDraftCleared, newIssueDraftChanged, newIssueDraftCleared } =
  issueDraftsSlice.actions;
