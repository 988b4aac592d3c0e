import { nanoid } from "@reduxjs/toolkit";

import { UNTRACKED } from "@/api/base.api";
import type { RequestError } from "@/api/errors";
import type { NotificationPrefsPatch } from "@/api/generated";
import { notificationsApi } from "@/api/notifications.api";

import { selectCurrentUser } from "../session/session.slice";
import type { AppThunk } from "../types";
import { applyRead } from "./applyRead";
import { readSettled, readStarted, type NotificationRead } from "./pendingReads.slice";

const { endpoints, util } = notificationsApi;

/** A request that is running now may have been answered before the latest change. */
export const waitForRunningPages = (): AppThunk<Promise<unknown>> => async (dispatch) =>
  dispatch(util.getRunningQueryThunk("listNotificationPages", undefined));

/** Shows the read at once and sends it. Resolves to the error if it was rolled back. */
export const markRead =
  (read: NotificationRead): AppThunk<Promise<RequestError | undefined>> =>
  async (dispatch) => {
    const pendingRead = { ...read, requestId: nanoid(), readAt: new Date().toISOString() };
    dispatch(readStarted(pendingRead));

    const id = read.notificationId;
    const body = { newestNotificationId: id };
    const { error } = await (read.includesOlder
      ? dispatch(endpoints.markAllNotificationsRead.initiate({ body }, UNTRACKED))
      : dispatch(endpoints.markNotificationRead.initiate({ id }, UNTRACKED)));

    if (!error) {
      await dispatch(waitForRunningPages());
      dispatch(
        util.updateQueryData("listNotificationPages", undefined, (data) => {
          data.pages = applyRead(data.pages, pendingRead);
        }),
      );
    }
    dispatch(readSettled(pendingRead.requestId));
    return error;
  };

/** Resolves to the error if the server did not store patch. The last call is also the last write. */
export const saveNotificationPrefs =
  (patch: NotificationPrefsPatch): AppThunk<Promise<RequestError | null>> =>
  (dispatch, getState, { enqueueRequest }) =>
    enqueueRequest("notificationPrefs", async () => {
      const isSignedIn = () => selectCurrentUser(getState()) !== null;
      if (!isSignedIn()) return null;

      const { data, error } = await dispatch(
        endpoints.updateNotificationPrefs.initiate({ notificationPrefsPatch: patch }, UNTRACKED),
      );
      await dispatch(util.getRunningQueryThunk("getNotificationPrefs", undefined));
      if (!isSignedIn()) return null;

      if (data) dispatch(util.updateQueryData("getNotificationPrefs", undefined, () => data));
      return error ?? null;
    });
