import { createSlice } from "@reduxjs/toolkit";

import { issuesApi } from "@/api/issues.api";

const initialState: { timestamp: number | null } = { timestamp: null };

/** When the user's issues were last loaded from the server. The offline banner shows it. */
export const lastSyncSlice = createSlice({
  name: "lastSync",
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(issuesApi.endpoints.listAssignedIssues.matchFulfilled, (state, action) => {
      state.timestamp = action.meta.fulfilledTimeStamp;
    });
  },
});
