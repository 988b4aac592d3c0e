import { baseApi } from "@/api/base.api";

import type { AppThunk } from "./types";

/** Sends a request only for its outcome, which the HTTP client reports as reachability. */
export const probeServer =
  (): AppThunk<Promise<unknown>> =>
  (_dispatch, _getState, { httpClient }) =>
    Promise.allSettled([httpClient.get("/health")]);

export const waitForRunningQueries = (): AppThunk<Promise<unknown>> => (dispatch) =>
  Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));

/** Refetches every query that a mounted screen uses, and resolves when all have settled. */
export const refetchActiveQueries = (): AppThunk<Promise<unknown>> => (dispatch) => {
  dispatch(baseApi.internalActions.onOnline());
  return dispatch(waitForRunningQueries());
};
