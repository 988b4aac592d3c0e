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
  unique,
  uniqueIndex,
} from "drizzle-orm/pg-core";
import { organisations, users } from "./accounts.js";
import {
  cascadingReferenceColumn,
  createdAtColumn,
  idColumn,
  referenceColumn,
} from "./column-builders.js";

export const statusCategoryEnum = pgEnum("status_category", ["todo", "in_progress", "done"]);
export const issueTypeIconEnum = pgEnum("issue_type_icon", [
  "bug",
  "story",
  "task",
  "subtask",
  "epic",
]);

export const projects = pgTable(
  "projects",
  {
    id: idColumn(),
    orgId: referenceColumn(() => organisations.id),
    key: text().notNull().unique(),
    name: text().notNull(),
    nextNumber: integer().notNull().default(1),
    createdAt: createdAtColumn(),
  },
  (table) => [check("projects_key_check", sql`${table.key} ~ '^[A-Z]{2,10}$'`)],
);

export const projectMembers = pgTable(
  "project_members",
  {
    projectId: cascadingReferenceColumn(() => projects.id),
    userId: cascadingReferenceColumn(() => users.id),
  },
  (table) => [
    primaryKey({ columns: [table.projectId, table.userId] }),
    index("project_members_user_index").on(table.userId, table.projectId),
  ],
);

/** Users who were removed from a project, so that its issues and comments still show their names. */
export const formerProjectMembers = pgTable(
  "former_project_members",
  {
    projectId: cascadingReferenceColumn(() => projects.id),
    userId: cascadingReferenceColumn(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.userId] })],
);

export const boards = pgTable(
  "boards",
  {
    id: idColumn(),
    projectId: cascadingReferenceColumn(() => projects.id),
    name: text().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    unique("boards_project_id_unique").on(table.projectId, table.id),
    uniqueIndex("boards_name_unique").on(table.projectId, sql`lower(${table.name})`),
  ],
);

export const columns = pgTable(
  "columns",
  {
    id: idColumn(),
    boardId: cascadingReferenceColumn(() => boards.id),
    name: text().notNull(),
    statusCategory: statusCategoryEnum().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    unique("columns_board_id_unique").on(table.boardId, table.id),
    uniqueIndex("columns_name_unique").on(table.boardId, sql`lower(${table.name})`),
  ],
);

export const issueTypes = pgTable(
  "issue_types",
  {
    id: idColumn(),
    projectId: cascadingReferenceColumn(() => projects.id),
    name: text().notNull(),
    icon: issueTypeIconEnum().notNull(),
    isSubtask: boolean().notNull().default(false),
    position: integer().notNull(),
  },
  (table) => [
    unique("issue_types_project_id_unique").on(table.projectId, table.id),
    uniqueIndex("issue_types_name_unique").on(table.projectId, sql`lower(${table.name})`),
  ],
);

export const labels = pgTable(
  "labels",
  {
    id: idColumn(),
    projectId: cascadingReferenceColumn(() => projects.id),
    name: text().notNull(),
    color: text().notNull(),
  },
  (table) => [
    uniqueIndex("labels_name_unique").on(table.projectId, sql`lower(${table.name})`),
    check("labels_color_check", sql`${table.color} ~* '^#[0-9a-f]{6}$'`),
  ],
);
