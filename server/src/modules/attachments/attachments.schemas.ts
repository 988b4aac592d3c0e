import { z } from "zod";
import { attachmentKindEnum } from "../../database/schema/index.js";
import { textSchema, timestampSchema, uuidSchema } from "../../http/validation.js";

const MAX_FILE_NAME_LENGTH = 255;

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

/** The text fields of the multipart body. */
export const uploadFieldsSchema = z.object({ id: uuidSchema, issueId: uuidSchema.optional() });

export const fileNameSchema = textSchema.min(1).max(MAX_FILE_NAME_LENGTH);

export const contentQuerySchema = z.object({
  variant: z.enum(["original", "thumbnail"]),
  expires: z.coerce.number().int().meta({ description: "Seconds since the Unix epoch" }),
  signature: z.string(),
});
export type ContentQuery = z.infer<typeof contentQuerySchema>;
export type ContentVariant = ContentQuery["variant"];
