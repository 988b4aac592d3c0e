import { stringify } from "csv-stringify/sync";
import { and, between, eq } from "drizzle-orm";
import { z } from "zod";
import type { Executor } from "../../database/client.js";
import { projects, timeEntries, users } from "../../database/schema/index.js";
import { dateSchema } from "../../http/validation.js";
import { defineCommand, type CommandGroup } from "../command.js";
import { AdminError } from "../errors.js";
import { createOrganisationFilter, getProjectByKey, getUserByIdentifier } from "../lookups.js";
import { organisationOption, projectOption, userOption } from "../options.js";

const outputFields = {
  date: timeEntries.date,
  username: users.username,
  displayName: users.displayName,
  projectKey: projects.key,
  projectName: projects.name,
  minutes: timeEntries.minutes,
  note: timeEntries.note,
};

const dateOption = z
  .string()
  .trim()
  .refine((date) => dateSchema.safeParse(date).success, "must be a valid date as YYYY-MM-DD");

const options = {
  startDate: dateOption.describe("first day, as YYYY-MM-DD"),
  endDate: dateOption.describe("last day, as YYYY-MM-DD"),
  organisation: organisationOption.optional(),
  project: projectOption.optional(),
  user: userOption.optional(),
};

export const timeEntryCommands: CommandGroup = {
  list: defineCommand({
    description: "List the time entries of a date range",
    options,
    run: listTimeEntries,
  }),

  export: defineCommand({
    description: "Print the time entries of a date range as CSV",
    options,
    run: async (transaction, filter) =>
      stringify(await listTimeEntries(transaction, filter), {
        columns: Object.keys(outputFields),
        header: true,
        // Without a byte order mark, Excel does not read the file as UTF-8.
        bom: true,
        escape_formulas: true,
        // A spreadsheet that splits on ; or tabs would otherwise start a new, unescaped cell.
        quoted_string: true,
        // Printing adds the final line break.
        eof: false,
      }),
  }),
};

async function listTimeEntries(executor: Executor, filter: z.output<z.ZodObject<typeof options>>) {
  const { startDate, endDate } = filter;
  if (startDate > endDate)
    throw new AdminError(`--start-date ${startDate} is after --end-date ${endDate}`);
  const project =
    filter.project === undefined ? undefined : await getProjectByKey(executor, filter.project);
  const user =
    filter.user === undefined ? undefined : await getUserByIdentifier(executor, filter.user);
  return executor
    .select(outputFields)
    .from(timeEntries)
    .innerJoin(users, eq(users.id, timeEntries.userId))
    .innerJoin(projects, eq(projects.id, timeEntries.projectId))
    .where(
      and(
        between(timeEntries.date, startDate, endDate),
        await createOrganisationFilter(executor, projects, filter.organisation),
        project && eq(projects.id, project.id),
        user && eq(users.id, user.id),
      ),
    )
    .orderBy(timeEntries.date, users.username, timeEntries.createdAt, timeEntries.id);
}
