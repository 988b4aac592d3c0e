import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RealtimeEvent } from "@/api/generated";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { isOffline: false },
  reducers: {
    reachabilityChanged: (state, { payload: isReachable }: PayloadAction<boolean>) => {
      state.isOffline = !isReachable;
    },
  },
  selectors: { selectIsOffline: (state) => state.isOffline },
});

export const { reachabilityChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;

/** Events may have been missed, so every query that a screen shows must be refetched. */
export const resyncRequested = createAction("connection/resyncRequested");

export const realtimeEventReceived = createAction<RealtimeEvent>(
  "connection/realtimeEventReceived",
);
