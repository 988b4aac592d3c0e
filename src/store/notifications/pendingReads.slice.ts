import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type NotificationRead = {
  notificationId: string;
  /** True for "Mark all read", which also covers the pages that are not loaded. */
  includesOlder: boolean;
};

export type PendingRead = NotificationRead & { requestId: string; readAt: string };

const initialState: PendingRead[] = [];

/** Reads that the server has not answered yet. Selectors overlay them on its data. */
export const pendingReadsSlice = createSlice({
  name: "pendingReads",
  initialState,
  reducers: {
    readStarted: (state, { payload }: PayloadAction<PendingRead>) => [...state, payload],
    readSettled: (state, { payload: requestId }: PayloadAction<string>) =>
      state.filter((read) => read.requestId !== requestId),
  },
});

export const { readStarted, readSettled } = pendingReadsSlice.actions;
