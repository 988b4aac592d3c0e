import { textSchema } from "../http/validation.js";
import { LIMITS, MAX_HTML_DEPTH } from "../limits.js";
import { measureNestingDepth } from "./nesting-depth.js";
import { sanitizeComment, sanitizeDescription } from "./sanitize.js";

/** Parsing sanitises, so services receive only HTML that is safe to store. */
export const descriptionHtmlSchema = createHtmlSchema(
  LIMITS.descriptionLength,
  sanitizeDescription,
);
export const commentHtmlSchema = createHtmlSchema(LIMITS.commentLength, sanitizeComment);

function createHtmlSchema(maxLength: number, sanitize: (html: string) => string) {
  return textSchema
    .max(maxLength, { abort: true })
    .refine((html) => measureNestingDepth(html) <= MAX_HTML_DEPTH, {
      error: `must be nested at most ${MAX_HTML_DEPTH} deep`,
    })
    .transform(sanitize);
}
