import { eq } from "drizzle-orm";
import type { Context } from "../../context.js";
import { getFirstRow } from "../../database/queries.js";
import { notificationPrefs } from "../../database/schema/index.js";
import type { Caller } from "../auth/authentication.js";
import type { NotificationPrefs } from "./notifications.schemas.js";

const DEFAULT_PREFS: NotificationPrefs = {
  assigned: true,
  status_changed: true,
  commented: true,
  mentioned: true,
  due_changed: true,
};

const { assigned, status_changed, commented, mentioned, due_changed } = notificationPrefs;
const prefsFields = { assigned, status_changed, commented, mentioned, due_changed };

export async function getNotificationPrefs(
  { database }: Context,
  { userId }: Caller,
): Promise<NotificationPrefs> {
  const [prefs] = await database
    .select(prefsFields)
    .from(notificationPrefs)
    .where(eq(notificationPrefs.userId, userId));
  return prefs ?? DEFAULT_PREFS;
}

export async function updateNotificationPrefs(
  { database }: Context,
  { userId }: Caller,
  patch: Partial<NotificationPrefs>,
): Promise<NotificationPrefs> {
  const values = { ...patch, userId };
  return getFirstRow(
    await database
      .insert(notificationPrefs)
      .values(values)
      .onConflictDoUpdate({ target: notificationPrefs.userId, set: values })
      .returning(prefsFields),
  );
}
