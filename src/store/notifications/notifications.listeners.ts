import { notificationsApi } from "@/api/notifications.api";

import { realtimeEventReceived } from "../connection.slice";
import { isSessionEnded } from "../session/session.listeners";
import { selectCurrentUser, signedIn } from "../session/session.slice";
import type { StartListening } from "../types";
import { waitForRunningPages } from "./notifications.thunks";

export function addNotificationListeners(startListening: StartListening) {
  startListening({
    predicate: (action) =>
      realtimeEventReceived.match(action) && action.payload.name.startsWith("notification:"),
    effect: async (_action, { cancelActiveListeners, dispatch, getState, pause }) => {
      // All events that arrive during one request share the next one.
      cancelActiveListeners();
      await pause(dispatch(waitForRunningPages()));
      if (!selectCurrentUser(getState())) return;
      const options = { forceRefetch: true, subscribe: false };
      dispatch(notificationsApi.endpoints.listNotificationPages.initiate(undefined, options));
    },
  });

  startListening({
    actionCreator: signedIn,
    effect: async (_action, { condition, extra }) => {
      const { pushService } = extra.adapters;
      if (!pushService) return;
      // The list and the badge work without push, so its failures are not shown.
      pushService.register().catch(() => {});
      await condition(isSessionEnded);
      pushService.unregister().catch(() => {});
    },
  });
}
