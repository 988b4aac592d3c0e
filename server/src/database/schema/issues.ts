import { sql } from "drizzle-orm";
import {
  check,
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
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
import { boards, columns, issueTypes, labels } from "./projects.js";

/** PostgreSQL sorts an enum in the order of its declaration. */
export const priorityEnum = pgEnum("priority", ["lowest", "low", "medium", "high", "highest"]);

/** An inverse relation, such as "is blocked by", is stored with its two ends swapped. */
export const storedLinkRelationEnum = pgEnum("link_relation", [
  "blocks",
  "relates_to",
  "duplicates",
]);

export const issues = pgTable(
  "issues",
  {
    id: idColumn(),
    projectId: uuid().notNull(),
    boardId: uuid().notNull(),
    columnId: uuid().notNull(),
    typeId: uuid().notNull(),
    assigneeId: uuid().references(() => users.id),
    reporterId: referenceColumn(() => users.id),
    parentId: uuid(),
    createdAt: createdAtColumn(),
    updatedAt: timestampColumn().notNull().defaultNow(),
    priority: priorityEnum().notNull(),
    dueDate: date(),
    /**
     * Highest for the earliest due date and lowest for none. With it every sort is descending in
     * all its columns, so one row comparison finds the next page in the index.
     */
    dueDateRank: integer()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(date '9999-12-31' - due_date, -1)`),
    key: text().notNull().unique(),
    title: text().notNull(),
    /** `foldText(title)`, which title searches match against. */
    foldedTitle: text().notNull(),
    descriptionHtml: text().notNull().default(""),
  },
  (table) => [
    // The composite keys keep an issue's board, column, type and parent inside its project.
    unique("issues_project_id_unique").on(table.projectId, table.id),
    foreignKey({
      name: "issues_board_fk",
      columns: [table.projectId, table.boardId],
      foreignColumns: [boards.projectId, boards.id],
    }),
    foreignKey({
      name: "issues_column_fk",
      columns: [table.boardId, table.columnId],
      foreignColumns: [columns.boardId, columns.id],
    }),
    foreignKey({
      name: "issues_type_fk",
      columns: [table.projectId, table.typeId],
      foreignColumns: [issueTypes.projectId, issueTypes.id],
    }),
    foreignKey({
      name: "issues_parent_fk",
      columns: [table.projectId, table.parentId],
      foreignColumns: [table.projectId, table.id],
    }),
    check("issues_title_check", sql`char_length(${table.title}) between 1 and 200`),
    check("issues_parent_check", sql`${table.parentId} <> ${table.id}`),

    index("issues_created_index").on(table.createdAt, table.id),
    index("issues_updated_index").on(table.updatedAt, table.id),
    index("issues_priority_index").on(table.priority, table.createdAt, table.id),
    index("issues_due_date_index").on(table.dueDateRank, table.priority, table.createdAt, table.id),
    index("issues_column_priority_index").on(
      table.columnId,
      table.priority,
      table.createdAt,
      table.id,
    ),
    index("issues_column_updated_index").on(table.columnId, table.updatedAt, table.id),
    index("issues_assignee_index").on(table.assigneeId, table.createdAt, table.id),
    index("issues_reporter_index").on(table.reporterId),
    index("issues_parent_index")
      .on(table.parentId)
      .where(sql`${table.parentId} is not null`),
    // With fastupdate, every search would also scan a list of recent writes.
    index("issues_folded_title_index")
      .using("gin", table.foldedTitle.op("gin_trgm_ops"))
      .with({ fastupdate: "off" }),
  ],
);

/** Maintained by triggers on `issues`, so that an unfiltered count reads one row per column. */
export const columnIssueCounts = pgTable("column_issue_counts", {
  columnId: cascadingReferenceColumn(() => columns.id).primaryKey(),
  issueCount: integer().notNull(),
});

export const issueLabels = pgTable(
  "issue_labels",
  {
    issueId: cascadingReferenceColumn(() => issues.id),
    labelId: referenceColumn(() => labels.id),
  },
  (table) => [
    primaryKey({ columns: [table.issueId, table.labelId] }),
    index("issue_labels_label_index").on(table.labelId, table.issueId),
  ],
);

export const issueLinks = pgTable(
  "issue_links",
  {
    id: idColumn(),
    fromIssueId: cascadingReferenceColumn(() => issues.id),
    toIssueId: cascadingReferenceColumn(() => issues.id),
    relation: storedLinkRelationEnum().notNull(),
    createdBy: referenceColumn(() => users.id),
    createdAt: createdAtColumn(),
  },
  (table) => [
    check("issue_links_ends_check", sql`${table.fromIssueId} <> ${table.toIssueId}`),
    uniqueIndex("issue_links_pair_unique").on(
      sql`least(${table.fromIssueId}, ${table.toIssueId})`,
      sql`greatest(${table.fromIssueId}, ${table.toIssueId})`,
      table.relation,
    ),
    index("issue_links_from_index").on(table.fromIssueId),
    index("issue_links_to_index").on(table.toIssueId),
  ],
);

export const watches = pgTable(
  "watches",
  {
    issueId: cascadingReferenceColumn(() => issues.id),
    userId: cascadingReferenceColumn(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.issueId, table.userId] })],
);
