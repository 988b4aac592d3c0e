import type { Column } from "drizzle-orm";
import { z } from "zod";
import { issues } from "../../database/schema/index.js";
import {
  createdAtSortKeySchema,
  cursorTimestampSchema,
  type SortKey,
} from "../../http/pagination.js";
import { uuidSchema } from "../../http/validation.js";
import type { IssueSort } from "./issue-list.schemas.js";
import { prioritySchema, type IssueSummary } from "./issues.schemas.js";

interface SortDefinition {
  /** All descending. Each list of columns has an index. */
  columns: Column[];
  sortKeySchema: z.ZodType<SortKey>;
  getSortKey: (issue: IssueSummary & { dueDateRank: number }) => SortKey;
}

export const ISSUE_SORTS: Record<IssueSort, SortDefinition> = {
  created: {
    columns: [issues.createdAt, issues.id],
    sortKeySchema: createdAtSortKeySchema,
    getSortKey: (issue) => [issue.createdAt, issue.id],
  },
  updated: {
    columns: [issues.updatedAt, issues.id],
    sortKeySchema: z.tuple([cursorTimestampSchema, uuidSchema]),
    getSortKey: (issue) => [issue.updatedAt, issue.id],
  },
  priority: {
    columns: [issues.priority, issues.createdAt, issues.id],
    sortKeySchema: z.tuple([prioritySchema, cursorTimestampSchema, uuidSchema]),
    getSortKey: (issue) => [issue.priority, issue.createdAt, issue.id],
  },
  dueDate: {
    columns: [issues.dueDateRank, issues.priority, issues.createdAt, issues.id],
    sortKeySchema: z.tuple([z.int32(), prioritySchema, cursorTimestampSchema, uuidSchema]),
    getSortKey: (issue) => [issue.dueDateRank, issue.priority, issue.createdAt, issue.id],
  },
};
