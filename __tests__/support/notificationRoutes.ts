import { httpError } from "./mockServer";

export const NOTIFICATION_PAGE_SIZE = 20;

/** These routes read and write data.notifications, newest first, and data.notificationPrefs. */
export function addNotificationRoutes(server, data) {
  data.notifications = [];
  data.notificationPrefs = {
    assigned: true,
    status_changed: true,
    commented: true,
    mentioned: true,
    due_changed: true,
  };
  const countUnread = () => data.notifications.filter((item) => !item.readAt).length;
  const findIndex = (id) => data.notifications.findIndex((item) => item.id === id);

  function markRead(id, includesOlder) {
    const index = findIndex(id);
    if (index === -1) return httpError(404, "not_found");
    for (const item of data.notifications.slice(index, includesOlder ? undefined : index + 1)) {
      item.readAt ??= new Date().toISOString();
    }
    return { unreadCount: countUnread() };
  }

  server.on("GET /notifications", ({ query }) => {
    const startIndex = query.cursor ? findIndex(query.cursor) + 1 : 0;
    const items = data.notifications.slice(startIndex, startIndex + NOTIFICATION_PAGE_SIZE);
    const hasNextPage = startIndex + items.length < data.notifications.length;
    return { items, nextCursor: hasNextPage ? items.at(-1).id : null, unreadCount: countUnread() };
  });
  server.on("POST /notifications/:id/read", ({ params }) => markRead(params.id, false));
  server.on("POST /notifications/read", ({ body }) => markRead(body.newestNotificationId, true));
  server.on("GET /notification-prefs", () => data.notificationPrefs);
  server.on("PATCH /notification-prefs", ({ body }) => Object.assign(data.notificationPrefs, body));
}
