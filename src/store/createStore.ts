import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";

import type { Adapters } from "@/adapters/types";
import { baseApi } from "@/api/base.api";
import { createHttpClient, isOtherAccount } from "@/api/httpClient";
import { createTaskQueue } from "@/utils/taskQueue";

import { addCommentListeners } from "./comments/comments.listeners";
import { addConnectionListeners } from "./connection.listeners";
import { reachabilityChanged } from "./connection.slice";
import { addIssueListeners } from "./issues/issues.listeners";
import { addNotificationListeners } from "./notifications/notifications.listeners";
import { addPrefetchListeners } from "./offline/prefetch.listeners";
import { addQueryCacheListeners } from "./offline/queryCache.listeners";
import { addSliceStorageListeners } from "./offline/sliceStorage";
import { rootReducer } from "./rootReducer";
import { addSessionListeners } from "./session/session.listeners";
import { selectAccessToken, selectCurrentUser } from "./session/session.slice";
import { refreshSession } from "./session/session.thunks";
import type { AppDispatch, RootState, Services } from "./types";

export function createStore(adapters: Adapters) {
  const enqueueTask = createTaskQueue();
  let runningRefresh: Promise<boolean> | undefined;

  function getUserId(): string | undefined {
    return selectCurrentUser(store.getState())?.id;
  }

  function enqueueRequest<Result>(key: string, sendRequest: () => Promise<Result>) {
    const userId = getUserId();
    return enqueueTask(key, async () =>
      isOtherAccount(userId, getUserId()) ? null : sendRequest(),
    );
  }

  /** Requests that meet an expired token together share one refresh. */
  function refreshAccessToken(rejectedToken: string | undefined): Promise<boolean> {
    runningRefresh ??= store.dispatch(refreshSession(rejectedToken)).finally(() => {
      runningRefresh = undefined;
    });
    return runningRefresh;
  }

  const httpClient = createHttpClient({
    apiUrl: adapters.apiUrl,
    getAccessToken: (): string | undefined => selectAccessToken(store.getState()),
    getUserId,
    refreshAccessToken,
    onReachabilityChange: (isReachable): void => {
      store.dispatch(reachabilityChanged(isReachable));
    },
  });
  const services: Services = { adapters, httpClient, enqueueRequest, refreshAccessToken };

  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  addSessionListeners(listeners.startListening);
  addSliceStorageListeners(listeners.startListening);
  addQueryCacheListeners(listeners.startListening);
  addPrefetchListeners(listeners.startListening);
  addConnectionListeners(listeners.startListening);
  addIssueListeners(listeners.startListening);
  addNotificationListeners(listeners.startListening);
  addCommentListeners(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole state, thousands of issues, on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  return store;
}
