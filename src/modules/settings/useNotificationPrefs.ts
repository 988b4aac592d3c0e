import { useState } from "react";

import { describeError } from "@/api/errors";
import type { NotificationEvent, NotificationPrefs, NotificationPrefsPatch } from "@/api/generated";
import { useGetNotificationPrefsQuery } from "@/api/notifications.api";
import { useAppDispatch } from "@/store/hooks";
import { saveNotificationPrefs } from "@/store/notifications/notifications.thunks";
import { showToast } from "@/utils/toast";

/** The server's preferences, with the changes that it has not answered yet applied. */
export function useNotificationPrefs() {
  const dispatch = useAppDispatch();
  const { data, error, isFetching, refetch } = useGetNotificationPrefsQuery();
  const [pendingPatches, setPendingPatches] = useState<NotificationPrefsPatch[]>([]);

  async function changePref(event: NotificationEvent, isEnabled: boolean) {
    const patch = { [event]: isEnabled };
    setPendingPatches((patches) => [...patches, patch]);
    const saveError = await dispatch(saveNotificationPrefs(patch));
    setPendingPatches((patches) => patches.filter((other) => other !== patch));
    if (!saveError) return;
    showToast({ tone: "error", message: `Couldn’t save that. ${describeError(saveError)}` });
  }

  const prefs: NotificationPrefs | undefined = data && Object.assign({}, data, ...pendingPatches);
  return { prefs, hasFailed: error !== undefined && !isFetching, refetch, changePref };
}
