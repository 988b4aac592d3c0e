import { useListNotificationPagesInfiniteQuery } from "@/api/notifications.api";
import { useAppSelector } from "@/store/hooks";
import { selectUnreadCount } from "@/store/notifications/notifications.selectors";

/** Keeps the notifications loaded, also before their tab is first opened. */
export function useUnreadCount(): number {
  useListNotificationPagesInfiniteQuery(undefined, { selectFromResult: () => ({}) });
  return useAppSelector(selectUnreadCount);
}
