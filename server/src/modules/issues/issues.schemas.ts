import { z } from "zod";
import { priorityEnum } from "../../database/schema/index.js";
import { dateSchema, textSchema, timestampSchema, uuidSchema } from "../../http/validation.js";
import { LIMITS, MAX_LABELS_PER_ISSUE } from "../../limits.js";
import { descriptionHtmlSchema } from "../../rich-text/schemas.js";
import { attachmentSchema } from "../attachments/attachments.schemas.js";

export const prioritySchema = z.enum(priorityEnum.enumValues).meta({ id: "Priority" });

const summaryShape = {
  id: uuidSchema,
  key: z.string(),
  title: z.string(),
  projectId: uuidSchema,
  boardId: uuidSchema,
  columnId: uuidSchema,
  typeId: uuidSchema,
  priority: prioritySchema,
  assigneeId: uuidSchema.nullable(),
  reporterId: uuidSchema,
  dueDate: dateSchema.nullable(),
  parentId: uuidSchema.nullable(),
  labelIds: z.array(uuidSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

export const issueSummarySchema = z.object(summaryShape).meta({ id: "IssueSummary" });
export type IssueSummary = z.infer<typeof issueSummarySchema>;

const linkRelationSchema = z
  .enum(["blocks", "is_blocked_by", "relates_to", "duplicates", "is_duplicated_by"])
  .meta({ id: "LinkRelation", description: "As read from the issue that the request names" });
export type LinkRelation = z.infer<typeof linkRelationSchema>;

export const issueLinkSchema = z
  .object({ id: uuidSchema, relation: linkRelationSchema, issue: issueSummarySchema })
  .meta({ id: "IssueLink" });
export type IssueLink = z.infer<typeof issueLinkSchema>;

export const newIssueLinkSchema = z
  .object({ id: uuidSchema, toIssueId: uuidSchema, relation: linkRelationSchema })
  .meta({ id: "NewIssueLink" });
export type NewIssueLink = z.infer<typeof newIssueLinkSchema>;

export const issueLinkParamsSchema = z.object({ id: uuidSchema, linkId: uuidSchema });

export const issueSchema = z
  .object({
    ...summaryShape,
    descriptionHtml: z.string(),
    isWatching: z.boolean(),
    parent: z.union([issueSummarySchema, z.null()]),
    subIssues: z.array(issueSummarySchema),
    links: z.array(issueLinkSchema),
    attachments: z.array(attachmentSchema),
  })
  .meta({ id: "Issue" });
export type Issue = z.infer<typeof issueSchema>;

const editableFieldsSchema = z.object({
  // A pasted title can contain line breaks.
  title: textSchema
    .overwrite((title) => title.replace(/[\r\n]+/g, " "))
    .trim()
    .min(1)
    .max(LIMITS.titleLength),
  boardId: uuidSchema,
  columnId: uuidSchema,
  typeId: uuidSchema,
  priority: prioritySchema,
  descriptionHtml: descriptionHtmlSchema.optional(),
  assigneeId: uuidSchema.nullish(),
  dueDate: dateSchema.nullish(),
  parentId: uuidSchema.nullish(),
  // Sorted like the stored ids, so that equal sets are equal arrays.
  labelIds: z
    .array(uuidSchema)
    .max(MAX_LABELS_PER_ISSUE)
    .overwrite((ids) => [...new Set(ids)].sort())
    .optional(),
});

export const newIssueSchema = z
  .object({ id: uuidSchema, projectId: uuidSchema, ...editableFieldsSchema.shape })
  .meta({ id: "NewIssue" });
export type NewIssue = z.infer<typeof newIssueSchema>;

export const issuePatchSchema = editableFieldsSchema.partial().meta({ id: "IssuePatch" });
export type IssuePatch = z.infer<typeof issuePatchSchema>;
