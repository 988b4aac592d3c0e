import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";
import type { AxiosInstance } from "axios";

import type { Adapters } from "@/adapters/types";

import type { RootState } from "./rootReducer";

export type { RootState };

/** The third argument of every thunk. */
export type Services = {
  adapters: Adapters;
  httpClient: AxiosInstance;
  /**
   * Runs the requests with one key, usually a record's id, in turn, so an older reply never
   * overwrites a newer. Resolves to null, unsent, if another account has signed in by its turn.
   */
  enqueueRequest: <Result>(
    key: string,
    sendRequest: () => Promise<Result>,
  ) => Promise<Result | null>;
  refreshAccessToken: (rejectedToken: string | undefined) => Promise<boolean>;
};

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Services>;
