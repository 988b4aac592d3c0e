import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ThemePreference } from "@/styles/theme";

import { signedOut } from "./session/session.slice";

/** Settings of the device. The theme and the haptics outlast a sign-out. */
export type LocalSettings = {
  theme: ThemePreference;
  hapticsEnabled: boolean;
  lastProjectId: string | null;
  lastBoardId: string | null;
};

const initialState: LocalSettings = {
  theme: "system",
  hapticsEnabled: true,
  lastProjectId: null,
  lastBoardId: null,
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<LocalSettings>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, (state) => ({ ...state, lastProjectId: null, lastBoardId: null }));
  },
});

export const { settingsChanged } = settingsSlice.actions;
