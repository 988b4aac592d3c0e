import { z } from "zod";
import { dateSchema, textSchema, timestampSchema, uuidSchema } from "../../http/validation.js";
import { LIMITS } from "../../limits.js";

export const timeEntrySchema = z
  .object({
    id: uuidSchema,
    projectId: uuidSchema,
    projectKey: z.string(),
    projectName: z.string(),
    date: dateSchema,
    minutes: z.int(),
    note: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "TimeEntry" });
export type TimeEntry = z.infer<typeof timeEntrySchema>;

export const timeEntryListSchema = z
  .object({ items: z.array(timeEntrySchema) })
  .meta({ id: "TimeEntryList" });

export const dateRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    error: "must not be before startDate",
  });
export type DateRange = z.infer<typeof dateRangeSchema>;

const editableFieldsSchema = z.object({
  projectId: uuidSchema,
  date: dateSchema,
  minutes: z.int().min(1).max(LIMITS.minutesPerDay),
  note: textSchema
    .trim()
    .max(LIMITS.noteLength)
    .nullable()
    .transform((note) => note || null)
    .optional(),
});

export const newTimeEntrySchema = editableFieldsSchema
  .extend({ id: uuidSchema })
  .meta({ id: "NewTimeEntry" });
export type NewTimeEntry = z.infer<typeof newTimeEntrySchema>;

export const timeEntryPatchSchema = editableFieldsSchema.partial().meta({ id: "TimeEntryPatch" });
export type TimeEntryPatch = z.infer<typeof timeEntryPatchSchema>;
