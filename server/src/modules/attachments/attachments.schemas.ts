import { z } from "zod";
import { attachmentKindEnum } from "../../database/schema/index.js";
import { timestampSchema, uuidSchema } from "../../http/validation.js";

export const attachmentSchema = z
  .object({
    id: uuidSchema,
    issueId: uuidSchema.nullable(),
    commentId: uuidSchema.nullable(),
    fileName: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
    uploadedBy: uuidSchema,
    createdAt: timestampSchema,
    kind: z.enum(attachmentKindEnum.enumValues),
    width: z.int().nullable(),
    height: z.int().nullable(),
    url: z.string().meta({ description: "A signed path, relative to the API's base URL" }),
    thumbnailUrl: z.string().nullable(),
    urlExpiresAt: timestampSchema,
  })
  .meta({ id: "Attachment" });
export type Attachment = z.infer<typeof attachmentSchema>;
