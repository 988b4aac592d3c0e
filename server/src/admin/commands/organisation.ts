import { eq } from "drizzle-orm";
import { getFirstRow } from "../../database/queries.js";
import { organisations } from "../../database/schema/index.js";
import { defineCommand, type CommandGroup } from "../command.js";
import { getOrganisation } from "../lookups.js";
import { nameOption, organisationOption } from "../options.js";

const outputFields = { id: organisations.id, name: organisations.name };
const organisationNameOption = nameOption.describe("organisation name");

export const organisationCommands: CommandGroup = {
  list: defineCommand({
    description: "List the organisations",
    options: {},
    run: (transaction) =>
      transaction.select(outputFields).from(organisations).orderBy(organisations.name),
  }),

  create: defineCommand({
    description: "Create an organisation",
    options: { name: organisationNameOption },
    run: async (transaction, { name }) =>
      getFirstRow(await transaction.insert(organisations).values({ name }).returning(outputFields)),
  }),

  update: defineCommand({
    description: "Rename an organisation",
    options: { organisation: organisationOption, name: organisationNameOption },
    async run(transaction, { organisation, name }) {
      const { id } = await getOrganisation(transaction, organisation);
      await transaction.update(organisations).set({ name }).where(eq(organisations.id, id));
      return { id, name };
    },
  }),
};
