import { z } from "zod";
import { ApiError } from "./errors.js";

const MAX_REPORTED_ISSUE_COUNT = 5;
const MIN_DATE = "1900-01-01";

/** Lower-cased, so that it equals the id that PostgreSQL returns. */
export const uuidSchema = z.guid().toLowerCase().meta({ format: "uuid" });

export const idParamsSchema = z.object({ id: uuidSchema });

/** A calendar date as YYYY-MM-DD. */
export const dateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_DATE, `must not be before ${MIN_DATE}`);

/** For responses: services return a `Date`, and JSON serialises it as an ISO string. */
export const timestampSchema = z.date();

/** The base of all text input. PostgreSQL cannot store NUL. */
export const textSchema = z
  .string()
  .refine((text) => !text.includes("\0"), "must not contain NUL characters");

/** A repeatable query parameter. A single value arrives as a string, not as an array. */
export function createQueryArraySchema<Item extends z.ZodType>(itemSchema: Item, maxCount: number) {
  return z
    .preprocess(
      (value) => (typeof value === "string" ? [value] : value),
      z.array(itemSchema).max(maxCount),
    )
    .optional();
}

/** Throws `validation_failed`, naming each invalid field as `<source>.<path>`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  source: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const messages = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${[source, ...path].join(".")}: ${message}`);
  throw new ApiError("validation_failed", messages.join("; "));
}
