import { createSelector } from "@reduxjs/toolkit";

import { notificationsApi } from "@/api/notifications.api";

import type { RootState } from "../types";
import { applyRead } from "./applyRead";

const selectPagesQuery = notificationsApi.endpoints.listNotificationPages.select();

const selectPages = createSelector(
  (state: RootState) => selectPagesQuery(state).data?.pages,
  (state: RootState) => state.pendingReads,
  (pages, pendingReads) => pendingReads.reduce(applyRead, pages ?? []),
);

/** Newest first. Undefined until the first page is loaded or restored. */
export const selectNotifications = createSelector(selectPages, (pages) =>
  pages.length > 0 ? pages.flatMap((page) => page.items) : undefined,
);

export function selectUnreadCount(state: RootState): number {
  return selectPages(state)[0]?.unreadCount ?? 0;
}
