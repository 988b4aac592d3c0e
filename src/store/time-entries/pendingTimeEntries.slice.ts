import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { TimeEntry } from "@/api/generated";

/** The new state of one entry. A null `entry` is a deletion. */
export type TimeEntryChange = { id: string; entry: TimeEntry | null };

const initialState: TimeEntryChange[] = [];

/** Changes that are shown before the server has answered. They are sent one at a time, in order. */
export const pendingTimeEntriesSlice = createSlice({
  name: "pendingTimeEntries",
  initialState,
  reducers: {
    changeStarted: (state, { payload }: PayloadAction<TimeEntryChange>) => [...state, payload],
    oldestChangeSettled: (state) => state.slice(1),
  },
});

export const { changeStarted, oldestChangeSettled } = pendingTimeEntriesSlice.actions;
