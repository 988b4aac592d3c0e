import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";
import { users } from "./accounts.js";
import {
  cascadingReferenceColumn,
  createdAtColumn,
  idColumn,
  referenceColumn,
  timestampColumn,
} from "./column-builders.js";
import { issues } from "./issues.js";

export const attachmentKindEnum = pgEnum("attachment_kind", ["image", "video", "file"]);

export const comments = pgTable(
  "comments",
  {
    id: idColumn(),
    issueId: cascadingReferenceColumn(() => issues.id),
    parentCommentId: uuid().references((): AnyPgColumn => comments.id),
    authorId: referenceColumn(() => users.id),
    bodyHtml: text().notNull(),
    editedAt: timestampColumn(),
    deleted: boolean().notNull().default(false),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index("comments_issue_index").on(table.issueId, table.createdAt, table.id),
    index("comments_parent_index").on(table.parentCommentId),
  ],
);

export const mentions = pgTable(
  "mentions",
  {
    commentId: cascadingReferenceColumn(() => comments.id),
    userId: cascadingReferenceColumn(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.commentId, table.userId] })],
);

export const reactions = pgTable(
  "reactions",
  {
    commentId: cascadingReferenceColumn(() => comments.id),
    userId: cascadingReferenceColumn(() => users.id),
    emoji: text().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [primaryKey({ columns: [table.commentId, table.userId, table.emoji] })],
);

/** An upload that is not attached yet has neither `issueId` nor `commentId`. */
export const attachments = pgTable(
  "attachments",
  {
    id: idColumn(),
    issueId: uuid().references(() => issues.id),
    commentId: uuid().references(() => comments.id),
    objectKey: text().notNull().unique("attachments_object_key_unique"),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    kind: attachmentKindEnum().notNull(),
    sizeBytes: integer().notNull(),
    width: integer(),
    height: integer(),
    uploadedBy: referenceColumn(() => users.id),
    createdAt: createdAtColumn(),
  },
  (table) => [
    check("attachments_size_check", sql`${table.sizeBytes} >= 0`),
    index("attachments_issue_index").on(table.issueId),
    index("attachments_comment_index").on(table.commentId),
    index("attachments_unattached_index")
      .on(table.createdAt)
      .where(sql`${table.issueId} is null and ${table.commentId} is null`),
  ],
);
