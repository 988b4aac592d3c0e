import { z } from "zod";
import { createPageSchema } from "../../http/pagination.js";
import { idParamsSchema, timestampSchema, uuidSchema } from "../../http/validation.js";
import { LIMITS } from "../../limits.js";
import { commentHtmlSchema } from "../../rich-text/schemas.js";
import { attachmentSchema } from "../attachments/attachments.schemas.js";

const EMOJI_PATTERN = new RegExp("^\\p{RGI_Emoji}$", "v");
const EMOJI_VARIATION_SELECTOR = "\uFE0F";

const reactionSchema = z
  .object({ emoji: z.string(), userIds: z.array(uuidSchema) })
  .meta({ id: "Reaction" });
export type Reaction = z.infer<typeof reactionSchema>;

export const commentSchema = z
  .object({
    id: uuidSchema,
    issueId: uuidSchema,
    parentCommentId: uuidSchema.nullable(),
    authorId: uuidSchema,
    bodyHtml: z.string(),
    editedAt: timestampSchema.nullable(),
    deleted: z.boolean(),
    createdAt: timestampSchema,
    attachments: z.array(attachmentSchema),
    reactions: z.array(reactionSchema),
  })
  .meta({ id: "Comment" });
export type Comment = z.infer<typeof commentSchema>;

export const commentPageSchema = createPageSchema(commentSchema).meta({ id: "CommentPage" });
export type CommentPage = z.infer<typeof commentPageSchema>;

const contentShape = {
  bodyHtml: commentHtmlSchema,
  attachmentIds: z.array(uuidSchema).max(LIMITS.attachmentsPerComment).optional(),
};

export const newCommentSchema = z
  .object({ id: uuidSchema, parentCommentId: uuidSchema.nullish(), ...contentShape })
  .meta({ id: "NewComment" });
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentPatchSchema = z.object(contentShape).meta({ id: "CommentPatch" });
export type CommentPatch = z.infer<typeof commentPatchSchema>;

export const reactionParamsSchema = idParamsSchema.extend({
  emoji: z
    .string()
    .overwrite(normalizeEmoji)
    .refine((emoji) => EMOJI_PATTERN.test(emoji), "must be exactly one emoji"),
});

/** Keyboards differ in whether they append the variation selector. Both forms are one reaction. */
function normalizeEmoji(emoji: string): string {
  const baseEmoji = emoji.endsWith(EMOJI_VARIATION_SELECTOR) ? emoji.slice(0, -1) : emoji;
  return EMOJI_PATTERN.test(baseEmoji) ? baseEmoji : baseEmoji + EMOJI_VARIATION_SELECTOR;
}
