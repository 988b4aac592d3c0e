import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.js";
import { createQueryArraySchema, textSchema, uuidSchema } from "../../http/validation.js";
import { LIMITS } from "../../limits.js";
import { statusCategorySchema } from "../projects/projects.schemas.js";
import { issueSummarySchema, prioritySchema } from "./issues.schemas.js";

export const UNASSIGNED = "unassigned";

const createFilterSchema = <Value extends z.ZodType>(valueSchema: Value) =>
  createQueryArraySchema(valueSchema, LIMITS.filterValueCount);

export const issueFilterSchema = z.object({
  search: textSchema.trim().max(LIMITS.searchLength).optional(),
  searchMode: z.enum(["auto", "title"]).default("auto"),
  // The scope, which also applies to a key search.
  boardId: uuidSchema.optional(),
  columnId: uuidSchema.optional(),
  statusCategory: statusCategorySchema.optional(),
  // The filter fields: AND across fields, OR within one. A key search ignores them.
  assigneeId: createFilterSchema(z.union([uuidSchema, z.literal(UNASSIGNED)])),
  reporterId: createFilterSchema(uuidSchema),
  priority: createFilterSchema(prioritySchema),
  typeName: createFilterSchema(textSchema),
  labelName: createFilterSchema(textSchema),
  columnName: createFilterSchema(textSchema),
});
export type IssueFilter = z.infer<typeof issueFilterSchema>;

const issueSortSchema = z
  .enum(["created", "updated", "priority", "dueDate"])
  .meta({ id: "IssueSort", description: "Defaults to `created`" });
export type IssueSort = z.infer<typeof issueSortSchema>;

export const issueListQuerySchema = z.object({
  ...issueFilterSchema.shape,
  sort: issueSortSchema.optional(),
  ...pageQuerySchema.shape,
  includeTotal: z.stringbool().optional().meta({ type: "boolean" }),
});
export type IssueListQuery = z.infer<typeof issueListQuerySchema>;

export const issuePageSchema = createPageSchema(issueSummarySchema)
  .extend({ totalCount: z.int().optional() })
  .meta({ id: "IssuePage" });
export type IssuePage = z.infer<typeof issuePageSchema>;

export const issueCountsSchema = z
  .object({ items: z.array(z.object({ columnId: uuidSchema, count: z.int() })) })
  .meta({ id: "IssueCounts" });
export type IssueCounts = z.infer<typeof issueCountsSchema>;
