import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Executor } from "../../database/client.js";
import { getFirstRow } from "../../database/queries.js";
import { issueLabels, labels } from "../../database/schema/index.js";
import { assertHasChanges, defineCommand, type CommandGroup } from "../command.js";
import { getProjectByKey } from "../lookups.js";
import { assertNameAvailable, assertNotInUse, getByName } from "../named-records.js";
import { nameOption, projectOption } from "../options.js";

const DEFAULT_COLOR = "#6e7a91";

const outputFields = { id: labels.id, name: labels.name, color: labels.color };
const labelOption = nameOption.describe("label name");

// The # is optional, because a shell takes an unquoted one for the start of a comment.
const colorOption = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^#?[0-9a-f]{6}$/, "must be six hexadecimal digits, such as 7a5af8")
  .transform((color) => color.padStart(7, "#"))
  .optional()
  .describe("six hexadecimal digits, such as 7a5af8");

export const labelCommands: CommandGroup = {
  list: defineCommand({
    description: "List a project's labels",
    options: { project: projectOption },
    run: async (transaction, { project }) => (await loadLabels(transaction, project)).rows,
  }),

  create: defineCommand({
    description: "Create a label",
    options: { project: projectOption, name: nameOption, color: colorOption },
    async run(transaction, { project, name, color = DEFAULT_COLOR }) {
      const { projectId, rows } = await loadLabels(transaction, project);
      assertNameAvailable("label", rows, name);
      return getFirstRow(
        await transaction.insert(labels).values({ projectId, name, color }).returning(outputFields),
      );
    },
  }),

  update: defineCommand({
    description: "Rename a label or change its colour",
    options: {
      project: projectOption,
      label: labelOption,
      name: nameOption.optional(),
      color: colorOption,
    },
    async run(transaction, { project, label, name, color }) {
      assertHasChanges({ name, color });
      const { rows } = await loadLabels(transaction, project);
      const { id, ...current } = getByName("label", rows, label);
      const values = { name: name ?? current.name, color: color ?? current.color };
      assertNameAvailable("label", rows, values.name, id);
      await transaction.update(labels).set(values).where(eq(labels.id, id));
      return { id, ...values };
    },
  }),

  delete: defineCommand({
    description: "Delete a label that no issue has",
    options: { project: projectOption, label: labelOption },
    async run(transaction, { project, label }) {
      const { rows } = await loadLabels(transaction, project);
      const row = getByName("label", rows, label);
      await assertNotInUse(transaction, "label", row, issueLabels.labelId);
      await transaction.delete(labels).where(eq(labels.id, row.id));
      return { ...row, deleted: true };
    },
  }),
};

async function loadLabels(executor: Executor, projectKey: string) {
  const { id: projectId } = await getProjectByKey(executor, projectKey);
  const rows = await executor
    .select(outputFields)
    .from(labels)
    .where(eq(labels.projectId, projectId))
    .orderBy(labels.name);
  return { projectId, rows };
}
