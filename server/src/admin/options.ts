import { z } from "zod";

const MAX_NAME_LENGTH = 100;

export const nameOption = z
  .string()
  .trim()
  .normalize("NFC")
  .min(1, "must not be empty")
  .max(MAX_NAME_LENGTH, `must have at most ${MAX_NAME_LENGTH} characters`)
  .regex(/^\P{Cc}*$/u, "must not contain line breaks or other control characters")
  .describe("name as the app shows it");

export const organisationOption = z.string().trim().describe("organisation id or name");
export const projectOption = z.string().trim().toUpperCase().describe("project key");
export const userOption = z.string().describe("username or email");
export const boardOption = nameOption.describe("board name");

export const positionOption = z.coerce
  .number("must be a whole number")
  .int("must be a whole number")
  .min(1, "must be at least 1")
  .optional()
  .describe("position, counted from 1");

/** Ignores case and separators, so that `In progress` selects `in_progress`. */
export function createChoiceOption<Choice extends string>(choices: readonly Choice[]) {
  const normalize = (text: string) => text.toLowerCase().replace(/[\s_-]/g, "");
  return z
    .string()
    .transform(
      (text): string => choices.find((choice) => normalize(choice) === normalize(text)) ?? text,
    )
    .pipe(z.enum(choices, `must be one of ${choices.join(", ")}`))
    .describe(choices.join(", "));
}
