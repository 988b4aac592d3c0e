import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { generatedApi, type Session, type User } from "@/api/generated";

type SessionState = {
  /** False until the stored settings and session have been read. */
  isRestored: boolean;
  current: Session | null;
  /** The user whose session the server ended, until somebody signs in. */
  expiredUser: User | null;
  /** True if the current session follows an expired one of the same user. */
  isResumed: boolean;
};

const initialState: SessionState = {
  isRestored: false,
  current: null,
  expiredUser: null,
  isResumed: false,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    appRestored: (state) => {
      state.isRestored = true;
    },
    signedIn: (state, { payload }: PayloadAction<Session>) => {
      state.current = payload;
      state.isResumed = state.expiredUser?.id === payload.user.id;
      state.expiredUser = null;
    },
    sessionRefreshed: (state, { payload }: PayloadAction<Session>) => {
      state.current = payload;
    },
    twoFactorChanged: (state, { payload: isEnabled }: PayloadAction<boolean>) => {
      if (state.current) state.current.user.twoFactorEnabled = isEnabled;
    },
    sessionExpired: (state) => {
      state.expiredUser = state.current?.user ?? null;
      state.current = null;
    },
    signedOut: (state) => {
      state.current = null;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(generatedApi.endpoints.getCurrentUser.matchFulfilled, (state, action) => {
      if (state.current?.user.id === action.payload.id) state.current.user = action.payload;
    });
  },
  selectors: {
    selectCurrentUser: (state) => state.current?.user ?? null,
    selectAccessToken: (state) => state.current?.accessToken,
  },
});

export const {
  appRestored,
  signedIn,
  sessionRefreshed,
  sessionExpired,
  signedOut,
  twoFactorChanged,
} = sessionSlice.actions;
export const { selectCurrentUser, selectAccessToken } = sessionSlice.selectors;
