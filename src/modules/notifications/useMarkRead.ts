import { describeError } from "@/api/errors";
import type { Notification } from "@/api/generated";
import { useHaptics } from "@/hooks/useHaptics";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { useAppDispatch } from "@/store/hooks";
import { markRead } from "@/store/notifications/notifications.thunks";
import type { NotificationRead } from "@/store/notifications/pendingReads.slice";
import { showToast } from "@/utils/toast";

export function useMarkRead() {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const runIfOnline = useOnlineGuard();

  function requestRead(read: NotificationRead) {
    runIfOnline(async () => {
      playHaptic("selection");
      const error = await dispatch(markRead(read));
      if (!error) return;
      showToast({ tone: "error", message: `Couldn’t mark as read. ${describeError(error)}` });
    });
  }

  return {
    markOneRead: (notificationId: string) => requestRead({ notificationId, includesOlder: false }),
    markAllRead: (newestId: string) =>
      requestRead({ notificationId: newestId, includesOlder: true }),
    /** The user asked for the issue, so a failure, such as being offline, only leaves it unread. */
    markOpened: ({ id, readAt }: Notification) => {
      if (!readAt) dispatch(markRead({ notificationId: id, includesOlder: false }));
    },
  };
}
