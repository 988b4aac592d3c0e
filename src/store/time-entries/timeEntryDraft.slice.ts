import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { TimeEntry } from "@/api/generated";

/** A stored entry to edit, or the project and date with which a new one starts. */
export type EntryTarget = TimeEntry | Pick<TimeEntry, "projectId" | "date">;

type TimeEntryDraft = {
  id: string;
  target: EntryTarget;
  values: { projectId: string; date: string; duration: string; note: string };
};

const initialState: { current: TimeEntryDraft | null } = { current: null };

/** The open entry form, kept so that it outlasts an expired session or a restart. */
export const timeEntryDraftSlice = createSlice({
  name: "timeEntryDraft",
  initialState,
  reducers: {
    timeEntryDraftChanged: (state, { payload }: PayloadAction<TimeEntryDraft | null>) => {
      state.current = payload;
    },
  },
  selectors: { selectTimeEntryDraft: (state) => state.current },
});

export const { timeEntryDraftChanged } = timeEntryDraftSlice.actions;
export const { selectTimeEntryDraft } = timeEntryDraftSlice.selectors;
