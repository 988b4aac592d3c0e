import { eq } from "drizzle-orm";
import type { Executor } from "../../database/client.js";
import { getFirstRow } from "../../database/queries.js";
import { columns, issues, statusCategoryEnum } from "../../database/schema/index.js";
import { assertHasChanges, defineCommand, type CommandGroup } from "../command.js";
import { AdminError } from "../errors.js";
import { getBoardByName } from "../lookups.js";
import { assertNameAvailable, assertNotInUse, getByName, setPosition } from "../named-records.js";
import {
  boardOption,
  createChoiceOption,
  nameOption,
  positionOption,
  projectOption,
} from "../options.js";

const outputFields = { id: columns.id, name: columns.name, statusCategory: columns.statusCategory };
const boardOptions = { project: projectOption, board: boardOption };
const columnOption = nameOption.describe("column name");
const categoryOption = createChoiceOption(statusCategoryEnum.enumValues);

export const columnCommands: CommandGroup = {
  list: defineCommand({
    description: "List a board's columns",
    options: boardOptions,
    async run(transaction, { project, board }) {
      const { rows } = await loadColumns(transaction, project, board);
      return rows.map((row, index) => ({ ...row, position: index + 1 }));
    },
  }),

  create: defineCommand({
    description: "Create a column",
    options: {
      ...boardOptions,
      name: nameOption,
      category: categoryOption,
      position: positionOption,
    },
    async run(transaction, { project, board, name, category, position }) {
      const { boardId, rows } = await loadColumns(transaction, project, board);
      assertNameAvailable("column", rows, name);
      const row = getFirstRow(
        await transaction
          .insert(columns)
          .values({ boardId, name, statusCategory: category, position: rows.length })
          .returning(outputFields),
      );
      return { ...row, position: await setPosition(transaction, columns, rows, row.id, position) };
    },
  }),

  update: defineCommand({
    description: "Rename or reposition a column, or change its category",
    options: {
      ...boardOptions,
      column: columnOption,
      name: nameOption.optional(),
      category: categoryOption.optional(),
      position: positionOption,
    },
    async run(transaction, { project, board, column, name, category, position }) {
      assertHasChanges({ name, category, position });
      const { rows } = await loadColumns(transaction, project, board);
      const { id, ...current } = getByName("column", rows, column);
      const values = {
        name: name ?? current.name,
        statusCategory: category ?? current.statusCategory,
      };
      assertNameAvailable("column", rows, values.name, id);
      await transaction.update(columns).set(values).where(eq(columns.id, id));
      return {
        id,
        ...values,
        position: await setPosition(transaction, columns, rows, id, position),
      };
    },
  }),

  delete: defineCommand({
    description: "Delete a column that has no issues",
    options: { ...boardOptions, column: columnOption },
    async run(transaction, { project, board, column }) {
      const { rows } = await loadColumns(transaction, project, board);
      const row = getByName("column", rows, column);
      await assertNotInUse(transaction, "column", row, issues.columnId);
      if (rows.length === 1) {
        throw new AdminError(
          `column "${row.name}" is the board's only column and cannot be deleted`,
        );
      }
      await transaction.delete(columns).where(eq(columns.id, row.id));
      return { ...row, deleted: true };
    },
  }),
};

async function loadColumns(executor: Executor, projectKey: string, boardName: string) {
  const { id: boardId } = await getBoardByName(executor, projectKey, boardName);
  const rows = await executor
    .select(outputFields)
    .from(columns)
    .where(eq(columns.boardId, boardId))
    .orderBy(columns.position, columns.name);
  return { boardId, rows };
}
