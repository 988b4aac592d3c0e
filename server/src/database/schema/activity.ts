import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./accounts.js";
import {
  cascadingReferenceColumn,
  createdAtColumn,
  idColumn,
  referenceColumn,
  timestampColumn,
} from "./column-builders.js";
import { comments } from "./comments.js";
import { issues } from "./issues.js";
import { projects } from "./projects.js";

export const notificationEventEnum = pgEnum("notification_event", [
  "assigned",
  "status_changed",
  "commented",
  "mentioned",
  "due_changed",
]);

export const notifications = pgTable(
  "notifications",
  {
    id: idColumn(),
    userId: cascadingReferenceColumn(() => users.id),
    issueId: cascadingReferenceColumn(() => issues.id),
    commentId: uuid().references(() => comments.id, { onDelete: "set null" }),
    actorId: referenceColumn(() => users.id),
    event: notificationEventEnum().notNull(),
    /** The new status name, the new due date, or the new assignee's name unless it is `userId`. */
    detail: text(),
    readAt: timestampColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index("notifications_user_index").on(table.userId, table.createdAt, table.id),
    index("notifications_unread_index")
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
    index("notifications_comment_index")
      .on(table.commentId)
      .where(sql`${table.commentId} is not null`),
  ],
);

/** The properties are named after the events. A user without a row has every event enabled. */
export const notificationPrefs = pgTable("notification_prefs", {
  userId: cascadingReferenceColumn(() => users.id).primaryKey(),
  assigned: boolean().notNull().default(true),
  status_changed: boolean().notNull().default(true),
  commented: boolean().notNull().default(true),
  mentioned: boolean().notNull().default(true),
  due_changed: boolean().notNull().default(true),
});

export const timeEntries = pgTable(
  "time_entries",
  {
    id: idColumn(),
    userId: referenceColumn(() => users.id),
    projectId: referenceColumn(() => projects.id),
    date: date().notNull(),
    minutes: integer().notNull(),
    note: text(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    check("time_entries_minutes_check", sql`${table.minutes} between 1 and 1440`),
    index("time_entries_user_date_index").on(table.userId, table.date),
  ],
);
