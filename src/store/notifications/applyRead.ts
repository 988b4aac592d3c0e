import type { NotificationPage } from "@/api/generated";

import type { PendingRead } from "./pendingReads.slice";

/** Returns pages as the server has them after the read. Applying it again changes nothing. */
export function applyRead(
  pages: NotificationPage[],
  { notificationId, includesOlder, readAt }: PendingRead,
): NotificationPage[] {
  const notifications = pages.flatMap((page) => page.items);
  const index = notifications.findIndex(({ id }) => id === notificationId);
  if (index === -1) return pages;

  const covered = notifications.slice(index, includesOlder ? undefined : index + 1);
  const changedIds = new Set(covered.filter((item) => !item.readAt).map(({ id }) => id));
  const newerUnreadCount = notifications.slice(0, index).filter((item) => !item.readAt).length;

  return pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (changedIds.has(item.id) ? { ...item, readAt } : item)),
    unreadCount: includesOlder ? newerUnreadCount : page.unreadCount - changedIds.size,
  }));
}
