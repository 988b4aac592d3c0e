import { eq } from "drizzle-orm";
import { getFirstRow } from "../../database/queries.js";
import { projects } from "../../database/schema/index.js";
import { defineCommand, type CommandGroup } from "../command.js";
import { DEFAULT_BOARD_NAME, insertBoard, insertDefaultIssueTypes } from "../defaults.js";
import { AdminError } from "../errors.js";
import { createOrganisationFilter, getOrganisation, getProjectByKey } from "../lookups.js";
import { nameOption, organisationOption, projectOption } from "../options.js";

const outputFields = {
  id: projects.id,
  orgId: projects.orgId,
  key: projects.key,
  name: projects.name,
};

const keyOption = projectOption
  .regex(/^[A-Z]{2,10}$/, "must be 2 to 10 letters from A to Z")
  .describe("permanent prefix of the issue keys, such as OPS");

export const projectCommands: CommandGroup = {
  list: defineCommand({
    description: "List the projects",
    options: { organisation: organisationOption.optional() },
    async run(transaction, { organisation }) {
      const filter = await createOrganisationFilter(transaction, projects, organisation);
      return transaction.select(outputFields).from(projects).where(filter).orderBy(projects.key);
    },
  }),

  create: defineCommand({
    description: "Create a project with a default board, columns and issue types",
    options: { organisation: organisationOption, key: keyOption, name: nameOption },
    async run(transaction, { organisation, key, name }) {
      const { id: orgId } = await getOrganisation(transaction, organisation);
      const [project] = await transaction
        .insert(projects)
        .values({ orgId, key, name })
        .onConflictDoNothing()
        .returning(outputFields);
      if (!project) throw new AdminError(`key "${key}" is already in use`);
      await insertBoard(transaction, project.id, DEFAULT_BOARD_NAME);
      await insertDefaultIssueTypes(transaction, project.id);
      return project;
    },
  }),

  update: defineCommand({
    description: "Rename a project",
    options: { project: projectOption, name: nameOption },
    async run(transaction, { project, name }) {
      const { id } = await getProjectByKey(transaction, project);
      return getFirstRow(
        await transaction
          .update(projects)
          .set({ name })
          .where(eq(projects.id, id))
          .returning(outputFields),
      );
    },
  }),
};
