import { and, eq, isNull, ne, sql } from "drizzle-orm";
import type { Executor } from "../../database/client.js";
import { definePreparedQuery } from "../../database/queries.js";
import {
  notificationPrefs,
  notifications,
  projectMembers,
  users,
  watches,
} from "../../database/schema/index.js";
import type { Outbox } from "../../realtime/outbox.js";
import type { NotificationEvent } from "./notifications.schemas.js";

/** One thing that an action did. */
export interface Activity {
  event: NotificationEvent;
  /** Defaults to the issue's watchers and its assignee. */
  recipientIds?: string[];
  detail?: string | null;
}

interface Action {
  /** As of the end of the action. */
  issue: { id: string; projectId: string; assigneeId?: string | null };
  actorId: string;
  commentId?: string;
  /** Most important first. */
  activities: Activity[];
}

/** The project's active members other than the actor. Nobody else is ever notified. */
const selectCandidates = definePreparedQuery("select_notification_candidates", (executor) =>
  executor
    .select({
      userId: users.id,
      isWatching: sql<boolean>`${watches.userId} is not null`,
      prefs: notificationPrefs,
    })
    .from(projectMembers)
    .innerJoin(users, eq(users.id, projectMembers.userId))
    .leftJoin(
      watches,
      and(eq(watches.issueId, sql.placeholder("issueId")), eq(watches.userId, users.id)),
    )
    .leftJoin(notificationPrefs, eq(notificationPrefs.userId, users.id))
    .where(
      and(
        eq(projectMembers.projectId, sql.placeholder("projectId")),
        ne(users.id, sql.placeholder("actorId")),
        isNull(users.deactivatedAt),
      ),
    ),
);

/**
 * Gives each member at most one notification of an action: for the first of its activities that
 * concerns them and that their preferences enable.
 */
export async function createNotifications(
  transaction: Executor,
  outbox: Outbox,
  { issue, actorId, commentId, activities }: Action,
): Promise<void> {
  if (activities.length === 0) return;
  const { id: issueId, projectId, assigneeId } = issue;
  const candidates = await selectCandidates(transaction).execute({ issueId, projectId, actorId });

  const newRows = candidates.flatMap(({ userId, isWatching, prefs }) => {
    const activity = activities.find(({ event, recipientIds }) => {
      const isRecipient = recipientIds?.includes(userId) ?? (isWatching || userId === assigneeId);
      return isRecipient && (prefs?.[event] ?? true);
    });
    if (!activity) return [];
    return { userId, issueId, actorId, commentId, event: activity.event, detail: activity.detail };
  });
  if (newRows.length === 0) return;

  const createdRows = await transaction
    .insert(notifications)
    .values(newRows)
    .returning({ notificationId: notifications.id, userId: notifications.userId });
  for (const { notificationId, userId } of createdRows) {
    outbox.addUserEvent(userId, "notification:new", { notificationId, issueId });
  }
}
