import { z } from "zod";
import { notificationEventEnum } from "../../database/schema/index.js";
import { createPageSchema } from "../../http/pagination.js";
import { timestampSchema, uuidSchema } from "../../http/validation.js";
import { userSummarySchema } from "../users/users.schemas.js";

const notificationEventSchema = z
  .enum(notificationEventEnum.enumValues)
  .meta({ id: "NotificationEvent" });
export type NotificationEvent = z.infer<typeof notificationEventSchema>;

const notificationSchema = z
  .object({
    id: uuidSchema,
    event: notificationEventSchema,
    issueId: uuidSchema,
    issueKey: z.string(),
    issueTitle: z.string(),
    commentId: uuidSchema.nullable(),
    actor: userSummarySchema,
    detail: z.string().nullable().meta({
      description:
        "The new status name, the new due date, or the new assignee's name if that is not the recipient",
    }),
    readAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Notification" });

export const notificationPageSchema = createPageSchema(notificationSchema)
  .extend({ unreadCount: z.int() })
  .meta({ id: "NotificationPage" });
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: "UnreadCount" });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const markAllReadSchema = z.object({ newestNotificationId: uuidSchema });

export const notificationPrefsSchema = z
  .object({
    assigned: z.boolean(),
    status_changed: z.boolean(),
    commented: z.boolean(),
    mentioned: z.boolean(),
    due_changed: z.boolean(),
  })
  .meta({ id: "NotificationPrefs" });
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export const notificationPrefsPatchSchema = notificationPrefsSchema
  .partial()
  .meta({ id: "NotificationPrefsPatch" });
