import { eq } from "drizzle-orm";
import { boards, issues } from "../../database/schema/index.js";
import { assertHasChanges, defineCommand, type CommandGroup } from "../command.js";
import { insertBoard } from "../defaults.js";
import { getBoardByName, loadBoards } from "../lookups.js";
import { assertNameAvailable, assertNotInUse, getByName, setPosition } from "../named-records.js";
import { boardOption, nameOption, positionOption, projectOption } from "../options.js";

export const boardCommands: CommandGroup = {
  list: defineCommand({
    description: "List a project's boards",
    options: { project: projectOption },
    async run(transaction, { project }) {
      const { rows } = await loadBoards(transaction, project);
      return rows.map(({ id, name }, index) => ({ id, name, position: index + 1 }));
    },
  }),

  create: defineCommand({
    description: "Create a board with the default columns",
    options: { project: projectOption, name: nameOption, position: positionOption },
    async run(transaction, { project, name, position }) {
      const { projectId, rows } = await loadBoards(transaction, project);
      assertNameAvailable("board", rows, name);
      const id = await insertBoard(transaction, projectId, name);
      return { id, name, position: await setPosition(transaction, boards, rows, id, position) };
    },
  }),

  update: defineCommand({
    description: "Rename or reposition a board",
    options: {
      project: projectOption,
      board: boardOption,
      name: nameOption.optional(),
      position: positionOption,
    },
    async run(transaction, { project, board, name, position }) {
      assertHasChanges({ name, position });
      const { rows } = await loadBoards(transaction, project);
      const { id, ...current } = getByName("board", rows, board);
      const values = { name: name ?? current.name };
      assertNameAvailable("board", rows, values.name, id);
      await transaction.update(boards).set(values).where(eq(boards.id, id));
      return {
        id,
        ...values,
        position: await setPosition(transaction, boards, rows, id, position),
      };
    },
  }),

  delete: defineCommand({
    description: "Delete a board that has no issues",
    options: { project: projectOption, board: boardOption },
    async run(transaction, { project, board }) {
      const { id, name } = await getBoardByName(transaction, project, board);
      await assertNotInUse(transaction, "board", { id, name }, issues.boardId);
      await transaction.delete(boards).where(eq(boards.id, id));
      return { id, name, deleted: true };
    },
  }),
};
