import { baseApi } from "@/api/base.api";

import type { AppThunk } from "./types";

/** Sends a request only for its outcome, which the HTTP client reports as reachability. */
export const probeServer =
  (): AppThunk<Promise<unknown>> =>
  (_dispatch, _getState, { httpClient }) =>
    Promise.allSettled([httpClient.get("/health")]);

export const waitForRunningQueries = (): AppThunk<Promise<unknown>> => (dispatch) =>
  Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));

/**
 * Runs writeToCache now, and again after the running queries, which the server may have answered
 * before the change. The second runs keep the order of the calls, so the newest write wins.
 */
export const writeOverRunningQueries =
  (writeToCache: () => void, isStillCurrent = () => true): AppThunk =>
  (dispatch) => {
    writeToCache();
    const runningQueries = dispatch(baseApi.util.getRunningQueriesThunk());
    if (runningQueries.length === 0) return;
    Promise.all(runningQueries).then(() => {
      if (isStillCurrent()) writeToCache();
    });
  };

/** Refetches every query that a mounted screen uses, and resolves when all have settled. */
export const refetchActiveQueries = (): AppThunk<Promise<unknown>> => (dispatch) => {
  dispatch(baseApi.internalActions.onOnline());
  return dispatch(waitForRunningQueries());
};
