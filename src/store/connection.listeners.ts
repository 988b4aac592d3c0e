import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { reachabilityChanged, realtimeEventReceived, resyncRequested } from "./connection.slice";
import { probeServer, refetchActiveQueries, waitForRunningQueries } from "./connection.thunks";
import { isSessionEnded } from "./session/session.listeners";
import { selectAccessToken, signedIn } from "./session/session.slice";
import type { AppThunk, RootState, StartListening } from "./types";

const OFFLINE_PROBE_INTERVAL_MS = 3000;

/** Subscribes to the socket, the network and the app's state. Returns the unsubscribe function. */
const subscribeToConnection =
  (): AppThunk<() => void> =>
  (dispatch, getState, { adapters, refreshAccessToken }) => {
    const closeRealtime = adapters.connectRealtime({
      apiUrl: adapters.apiUrl,
      getAccessToken: () => selectAccessToken(getState()),
      onUnauthorized: (accessToken) => Promise.allSettled([refreshAccessToken(accessToken)]),
      onConnect: () => dispatch(resyncRequested()),
      onDisconnect: () => dispatch(probeServer()),
      onEvent: (event) => dispatch(realtimeEventReceived(event)),
    });

    // NetInfo's own probe would call a third party; probeServer asks our server instead.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) dispatch(reachabilityChanged(false));
      else if (getState().connection.isOffline) dispatch(probeServer());
    });

    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") dispatch(resyncRequested());
    });

    return () => {
      closeRealtime();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  };

function isSignedInOffline(state: RootState) {
  return state.connection.isOffline && state.session.current !== null;
}

export function addConnectionListeners(startListening: StartListening) {
  startListening({
    actionCreator: signedIn,
    effect: async (_action, { condition, dispatch }) => {
      const unsubscribe = dispatch(subscribeToConnection());
      await condition(isSessionEnded).finally(unsubscribe);
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      isSignedInOffline(state) && !isSignedInOffline(previousState),
    effect: async (_action, { cancelActiveListeners, condition, dispatch }) => {
      cancelActiveListeners();
      const probeTimer = setInterval(() => dispatch(probeServer()), OFFLINE_PROBE_INTERVAL_MS);
      await condition((_nextAction, state) => !isSignedInOffline(state)).finally(() =>
        clearInterval(probeTimer),
      );
      dispatch(resyncRequested());
    },
  });

  startListening({
    actionCreator: resyncRequested,
    effect: async (_action, { cancelActiveListeners, dispatch, pause }) => {
      cancelActiveListeners();
      // A running query is not refetched, and its reply may predate the missed events.
      await pause(dispatch(waitForRunningQueries()));
      await dispatch(refetchActiveQueries());
    },
  });
}
