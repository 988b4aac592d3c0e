import type { Notification } from "@/api/generated";
import { toCalendarDate } from "@/utils/dates";

export type ListItem = { key: string } & (
  | { type: "header"; date: string }
  | { type: "row"; date: string; notification: Notification; isFirst: boolean; isLast: boolean }
  | { type: "nextPage" }
);

/** Groups notifications, which are newest first, by their day in the device's time zone. */
export function createListItems(notifications: Notification[], hasNextPage: boolean): ListItem[] {
  const items: ListItem[] = [];
  const dates = notifications.map(({ createdAt }) => toCalendarDate(new Date(createdAt)));

  notifications.forEach((notification, index) => {
    const date = dates[index] ?? "";
    const isFirst = date !== dates[index - 1];
    const isLast = date !== dates[index + 1];
    // FlashList follows the first visible key. A constant one keeps a list that is at the top there
    // when a new day is inserted.
    if (isFirst) items.push({ type: "header", key: index === 0 ? "firstHeader" : date, date });
    items.push({ type: "row", key: notification.id, date, notification, isFirst, isLast });
  });
  if (hasNextPage) items.push({ type: "nextPage", key: "nextPage" });
  return items;
}
