import { nanoid } from "@reduxjs/toolkit";

import type { RequestError } from "@/api/errors";
import type { NotificationPrefsPatch } from "@/api/generated";
import { notificationsApi } from "@/api/notifications.api";

import { selectCurrentUser } from "../session/session.slice";
import type { AppThunk } from "../types";
import { applyRead } from "./applyRead";
import { readSettled, readStarted, type NotificationRead } from "./pendingReads.slice";

const { endpoints, util } = notificationsApi;

const UNTRACKED = { track: false };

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

/** Resolves to the error if the server did not store patch. Does nothing once userId has left. */
export const saveNotificationPrefs =
  (userId: string, patch: NotificationPrefsPatch): AppThunk<Promise<RequestError | undefined>> =>
  async (dispatch, getState) => {
    const isSignedIn = () => selectCurrentUser(getState())?.id === userId;
    if (!isSignedIn()) return;

    const { data, error } = await dispatch(
      endpoints.updateNotificationPrefs.initiate({ notificationPrefsPatch: patch }, UNTRACKED),
    );
    await dispatch(util.getRunningQueryThunk("getNotificationPrefs", undefined));
    if (!isSignedIn()) return;

    if (data) dispatch(util.updateQueryData("getNotificationPrefs", undefined, () => data));
    return error;
  };
