import { textSchema } from "../http/validation.js";
import { MAX_HTML_DEPTH } from "../limits.js";
import { measureNestingDepth } from "./nesting-depth.js";

/** Limits the length and nesting of HTML input. The service sanitises it. */
export function createHtmlSchema(maxLength: number) {
  return textSchema
    .max(maxLength, { abort: true })
    .refine(
      (html) => measureNestingDepth(html) <= MAX_HTML_DEPTH,
      `must be nested at most ${MAX_HTML_DEPTH} deep`,
    );
}
