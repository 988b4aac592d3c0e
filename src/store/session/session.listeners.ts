import { isAnyOf } from "@reduxjs/toolkit";

import { baseApi } from "@/api/base.api";
import { hideToast } from "@/utils/toast";

import type { StartListening } from "../types";
import { sessionExpired, signedOut } from "./session.slice";

export const isSessionEnded = isAnyOf(signedOut, sessionExpired);

export function addSessionListeners(startListening: StartListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      state.session.current !== previousState.session.current,
    effect: (_action, { getState, extra }) => {
      const { tokenStorage } = extra.adapters;
      const session = getState().session.current;
      return session ? tokenStorage.save(JSON.stringify(session)) : tokenStorage.clear();
    },
  });

  startListening({
    matcher: isSessionEnded,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
      // A toast can name an issue of the account, and offer to undo its edit.
      hideToast();
    },
  });
}
