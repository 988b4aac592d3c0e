import { pageQuerySchema } from "../../http/pagination.js";
import { defineRoute } from "../../http/route.js";
import { idParamsSchema } from "../../http/validation.js";
import { getNotificationPrefs, updateNotificationPrefs } from "./notification-prefs.service.js";
import {
  markAllReadSchema,
  notificationPageSchema,
  notificationPrefsPatchSchema,
  notificationPrefsSchema,
  unreadCountSchema,
} from "./notifications.schemas.js";
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from "./notifications.service.js";

export const notificationRoutes = [
  defineRoute(
    {
      operationId: "listNotifications",
      summary: "List the caller's notifications, newest first",
      method: "get",
      path: "/notifications",
      query: pageQuerySchema,
      response: notificationPageSchema,
    },
    ({ context, caller, query }) => listNotifications(context, caller, query),
  ),
  defineRoute(
    {
      operationId: "markNotificationRead",
      summary: "Mark one notification as read",
      method: "post",
      path: "/notifications/{id}/read",
      params: idParamsSchema,
      response: unreadCountSchema,
    },
    ({ context, caller, params }) => markNotificationRead(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: "markAllNotificationsRead",
      summary: "Mark a notification and all older ones as read",
      method: "post",
      path: "/notifications/read",
      body: markAllReadSchema,
      response: unreadCountSchema,
    },
    ({ context, caller, body }) =>
      markAllNotificationsRead(context, caller, body.newestNotificationId),
  ),
  defineRoute(
    {
      operationId: "getNotificationPrefs",
      summary: "Get which events notify the caller",
      method: "get",
      path: "/notification-prefs",
      response: notificationPrefsSchema,
    },
    ({ context, caller }) => getNotificationPrefs(context, caller),
  ),
  defineRoute(
    {
      operationId: "updateNotificationPrefs",
      summary: "Change which events notify the caller",
      method: "patch",
      path: "/notification-prefs",
      body: notificationPrefsPatchSchema,
      response: notificationPrefsSchema,
    },
    ({ context, caller, body }) => updateNotificationPrefs(context, caller, body),
  ),
];
