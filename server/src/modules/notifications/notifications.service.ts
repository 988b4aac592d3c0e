import { and, count, desc, eq, isNull, not, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { equalsAny, getFirstRow } from "../../database/queries.js";
import { issues, notifications, users } from "../../database/schema/index.js";
import { createNotFoundError } from "../../http/errors.js";
import {
  createdAtSortKeySchema,
  createPage,
  decodeCursor,
  isAfterSortKey,
  type PageQuery,
} from "../../http/pagination.js";
import { runTransaction } from "../../realtime/outbox.js";
import type { Caller } from "../auth/authentication.js";
import { userSummaryFields } from "../users/users.service.js";
import type { NotificationPage, UnreadCount } from "./notifications.schemas.js";

const SORT_COLUMNS = [notifications.createdAt, notifications.id];

export async function listNotifications(
  { database }: Context,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<NotificationPage> {
  const isAfterCursor = cursor
    ? isAfterSortKey(SORT_COLUMNS, decodeCursor(cursor, createdAtSortKeySchema), "desc")
    : undefined;
  const [rows, unreadCount] = await Promise.all([
    database
      .select({
        id: notifications.id,
        event: notifications.event,
        issueId: notifications.issueId,
        issueKey: issues.key,
        issueTitle: issues.title,
        commentId: notifications.commentId,
        actor: userSummaryFields,
        detail: notifications.detail,
        readAt: notifications.readAt,
        createdAt: notifications.createdAt,
      })
      .from(notifications)
      .innerJoin(issues, isVisibleTo(caller))
      .innerJoin(users, eq(users.id, notifications.actorId))
      .where(isAfterCursor)
      .orderBy(...SORT_COLUMNS.map(desc))
      .limit(limit + 1),
    countUnread(database, caller),
  ]);
  return { ...createPage(rows, limit, (row) => [row.createdAt, row.id]), unreadCount };
}

export async function markNotificationRead(
  context: Context,
  caller: Caller,
  id: string,
): Promise<UnreadCount> {
  await getVisibleNotification(context.database, caller, id);
  return markRead(context, caller, eq(notifications.id, id));
}

/** Leaves alone what arrived after `newestId`, which the user has not seen yet. */
export async function markAllNotificationsRead(
  context: Context,
  caller: Caller,
  newestId: string,
): Promise<UnreadCount> {
  const { createdAt, id } = await getVisibleNotification(context.database, caller, newestId);
  return markRead(context, caller, not(isAfterSortKey(SORT_COLUMNS, [createdAt, id], "asc")));
}

function markRead(context: Context, caller: Caller, condition: SQL): Promise<UnreadCount> {
  return runTransaction(context, async (transaction, outbox) => {
    const changedRows = await transaction
      .update(notifications)
      .set({ readAt: sql`now()` })
      .where(and(eq(notifications.userId, caller.userId), isNull(notifications.readAt), condition))
      .returning({ id: notifications.id });
    if (changedRows.length > 0) outbox.addUserEvent(caller.userId, "notification:read", {});
    return { unreadCount: await countUnread(transaction, caller) };
  });
}

async function countUnread(executor: Executor, caller: Caller): Promise<number> {
  const rows = await executor
    .select({ unreadCount: count() })
    .from(notifications)
    .innerJoin(issues, isVisibleTo(caller))
    .where(isNull(notifications.readAt));
  return getFirstRow(rows).unreadCount;
}

async function getVisibleNotification(executor: Executor, caller: Caller, id: string) {
  const [notification] = await executor
    .select({ id: notifications.id, createdAt: notifications.createdAt })
    .from(notifications)
    .innerJoin(issues, isVisibleTo(caller))
    .where(eq(notifications.id, id));
  if (!notification) throw createNotFoundError("notificationId", id);
  return notification;
}

/** The condition of the join with `issues`. It hides the projects that the caller has left. */
function isVisibleTo({ userId, projectIds }: Caller) {
  return and(
    eq(issues.id, notifications.issueId),
    eq(notifications.userId, userId),
    equalsAny(issues.projectId, projectIds),
  );
}
