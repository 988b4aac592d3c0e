import { eq } from "drizzle-orm";
import { z } from "zod";
import type { Executor } from "../../database/client.js";
import { getFirstRow } from "../../database/queries.js";
import { issues, issueTypeIconEnum, issueTypes } from "../../database/schema/index.js";
import { assertHasChanges, defineCommand, type CommandGroup } from "../command.js";
import { AdminError } from "../errors.js";
import { getProjectByKey } from "../lookups.js";
import { assertNameAvailable, assertNotInUse, getByName, setPosition } from "../named-records.js";
import { createChoiceOption, nameOption, positionOption, projectOption } from "../options.js";

const outputFields = {
  id: issueTypes.id,
  name: issueTypes.name,
  icon: issueTypes.icon,
  isSubtask: issueTypes.isSubtask,
};
const typeOption = nameOption.describe("issue type name");

const attributeOptions = {
  icon: createChoiceOption(issueTypeIconEnum.enumValues).optional(),
  subtask: z
    .string()
    .trim()
    .pipe(z.stringbool({ error: "must be yes or no" }))
    .optional()
    .describe("yes if the type is for sub-issues, otherwise no"),
  position: positionOption,
};

export const typeCommands: CommandGroup = {
  list: defineCommand({
    description: "List a project's issue types",
    options: { project: projectOption },
    async run(transaction, { project }) {
      const { rows } = await loadIssueTypes(transaction, project);
      return rows.map((row, index) => ({ ...row, position: index + 1 }));
    },
  }),

  create: defineCommand({
    description: "Create an issue type",
    options: { project: projectOption, name: nameOption, ...attributeOptions },
    async run(transaction, { project, name, icon = "task", subtask, position }) {
      const { projectId, rows } = await loadIssueTypes(transaction, project);
      assertNameAvailable("type", rows, name);
      const { id, ...values } = getFirstRow(
        await transaction
          .insert(issueTypes)
          .values({ projectId, name, icon, isSubtask: subtask, position: rows.length })
          .returning(outputFields),
      );
      return {
        id,
        ...values,
        position: await setPosition(transaction, issueTypes, rows, id, position),
      };
    },
  }),

  update: defineCommand({
    description: "Rename, reposition or otherwise change an issue type",
    options: {
      project: projectOption,
      type: typeOption,
      name: nameOption.optional(),
      ...attributeOptions,
    },
    async run(transaction, { project, type, name, icon, subtask, position }) {
      assertHasChanges({ name, icon, subtask, position });
      const { rows } = await loadIssueTypes(transaction, project);
      const { id, ...current } = getByName("type", rows, type);
      const values = {
        name: name ?? current.name,
        icon: icon ?? current.icon,
        isSubtask: subtask ?? current.isSubtask,
      };
      assertNameAvailable("type", rows, values.name, id);
      if (values.isSubtask) assertHasOtherTopLevelType(rows, id);
      await transaction.update(issueTypes).set(values).where(eq(issueTypes.id, id));
      return {
        id,
        ...values,
        position: await setPosition(transaction, issueTypes, rows, id, position),
      };
    },
  }),

  delete: defineCommand({
    description: "Delete an issue type that no issue has",
    options: { project: projectOption, type: typeOption },
    async run(transaction, { project, type }) {
      const { rows } = await loadIssueTypes(transaction, project);
      const row = getByName("type", rows, type);
      await assertNotInUse(transaction, "type", row, issues.typeId);
      assertHasOtherTopLevelType(rows, row.id);
      await transaction.delete(issueTypes).where(eq(issueTypes.id, row.id));
      return { ...row, deleted: true };
    },
  }),
};

async function loadIssueTypes(executor: Executor, projectKey: string) {
  const { id: projectId } = await getProjectByKey(executor, projectKey);
  const rows = await executor
    .select(outputFields)
    .from(issueTypes)
    .where(eq(issueTypes.projectId, projectId))
    .orderBy(issueTypes.position, issueTypes.name);
  return { projectId, rows };
}

/** Without such a type, nobody could create an issue in the project. */
function assertHasOtherTopLevelType(
  rows: { id: string; isSubtask: boolean }[],
  typeId: string,
): void {
  if (!rows.some((row) => row.id !== typeId && !row.isSubtask)) {
    throw new AdminError("the project must keep at least one type that is not for sub-issues");
  }
}
