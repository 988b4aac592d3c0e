import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { IssuePatch, IssueSummary } from "@/api/generated";

type PendingIssue = {
  /** The newest version that the server has confirmed. */
  confirmed: IssueSummary;
  /** Unconfirmed patches, oldest first. They are sent one at a time in this order. */
  patches: (IssuePatch & { updatedAt: string })[];
};

export type PendingEdits = Record<string, PendingIssue>;

const initialState: PendingEdits = {};

/** Edits that the server has not answered yet, by issue id. Selectors overlay them on its data. */
export const pendingEditsSlice = createSlice({
  name: "pendingEdits",
  initialState,
  reducers: {
    editStarted: (
      state,
      { payload }: PayloadAction<{ issue: IssueSummary; patch: IssuePatch; updatedAt: string }>,
    ) => {
      const { issue, patch, updatedAt } = payload;
      const pendingIssue = (state[issue.id] ??= { confirmed: issue, patches: [] });
      pendingIssue.patches.push({ ...patch, updatedAt });
    },
    issueConfirmed: (state, { payload: issue }: PayloadAction<IssueSummary>) => {
      const pendingIssue = state[issue.id];
      if (pendingIssue) pendingIssue.confirmed = issue;
    },
    oldestEditSettled: (state, { payload: issueId }: PayloadAction<string>) => {
      state[issueId]?.patches.shift();
      if (state[issueId]?.patches.length === 0) delete state[issueId];
    },
  },
});

export const { editStarted, issueConfirmed, oldestEditSettled } = pendingEditsSlice.actions;
