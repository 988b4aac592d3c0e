import { z } from "zod";
import { issueTypeIconEnum, statusCategoryEnum } from "../../database/schema/index.js";
import { uuidSchema } from "../../http/validation.js";
import { userSummarySchema } from "../users/users.schemas.js";

export const statusCategorySchema = z
  .enum(statusCategoryEnum.enumValues)
  .meta({ id: "StatusCategory" });

const columnSchema = z
  .object({
    id: uuidSchema,
    boardId: uuidSchema,
    name: z.string(),
    statusCategory: statusCategorySchema,
    position: z.int(),
  })
  .meta({ id: "Column" });

const boardSchema = z
  .object({
    id: uuidSchema,
    projectId: uuidSchema,
    name: z.string(),
    position: z.int(),
    columns: z.array(columnSchema),
  })
  .meta({ id: "Board" });

const issueTypeSchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    icon: z.enum(issueTypeIconEnum.enumValues).meta({ id: "IssueTypeIcon" }),
    isSubtask: z.boolean(),
  })
  .meta({ id: "IssueType" });

const labelSchema = z
  .object({ id: uuidSchema, name: z.string(), color: z.string() })
  .meta({ id: "Label" });

const projectSchema = z
  .object({
    id: uuidSchema,
    key: z.string(),
    name: z.string(),
    boards: z.array(boardSchema),
    issueTypes: z.array(issueTypeSchema),
    labels: z.array(labelSchema),
    members: z.array(userSummarySchema),
    formerMembers: z
      .array(userSummarySchema)
      .meta({ description: "Removed or deactivated members" }),
  })
  .meta({ id: "Project" });
export type Project = z.infer<typeof projectSchema>;

export const projectListSchema = z.object({ items: z.array(projectSchema) });
