import { Image } from "expo-image";

import { toApiError } from "@/api/errors";
import type { Session } from "@/api/generated";

import { eraseQueryCaches } from "../offline/queryStorage";
import { eraseAccountSlices, loadAccountSlices, loadSettings } from "../offline/sliceStorage";
import { slicesLoaded } from "../rootReducer";
import { settingsChanged } from "../settings.slice";
import type { AppThunk } from "../types";
import {
  appRestored,
  sessionExpired,
  sessionRefreshed,
  signedIn,
  signedOut,
} from "./session.slice";

export const startSession =
  (session: Session): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await eraseQueryCaches({ exceptUserId: session.user.id });
    dispatch(slicesLoaded(await loadAccountSlices(session.user.id)));
    dispatch(signedIn(session));
  };

/** Reads the device's settings and stored session. Needs no network. */
export const restoreApp =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { adapters }) => {
    try {
      dispatch(settingsChanged(await loadSettings()));
      const storedSession = await adapters.tokenStorage.load();
      if (storedSession) await dispatch(startSession(JSON.parse(storedSession)));
    } catch {
      // The keystore is unreadable after a restore onto another phone. Signing in replaces it.
    }
    dispatch(appRestored());
  };

/**
 * Exchanges the refresh token unless rejectedToken has been replaced already. Resolves to false if
 * the session has ended. A network error or a 5xx rejects and leaves the session as it is.
 */
export const refreshSession =
  (rejectedToken: string | undefined): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { httpClient }) => {
    const session = getState().session.current;
    if (!session) return false;
    if (session.accessToken !== rejectedToken) return true;

    const { refreshToken } = session;
    const isSameSession = () => getState().session.current?.refreshToken === refreshToken;
    try {
      const config = { skipTokenRefresh: true };
      const { data } = await httpClient.post<Session>("/auth/refresh", { refreshToken }, config);
      if (!isSameSession()) return false;
      dispatch(sessionRefreshed(data));
      return true;
    } catch (error) {
      if (toApiError(error).code !== "unauthorized") throw error;
      if (isSameSession()) dispatch(sessionExpired());
      return false;
    }
  };

/** Ends the session and erases the account's data on this device, also when offline. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { httpClient }) => {
    const session = getState().session.current;
    if (!session) return;

    dispatch(signedOut());
    await Promise.allSettled([
      httpClient.post("/auth/logout", { refreshToken: session.refreshToken }),
      eraseQueryCaches(),
      eraseAccountSlices(session.user.id),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
  };
