import { z } from "zod";
import type { Executor } from "../../database/client.js";
import { getFirstRow } from "../../database/queries.js";
import { users } from "../../database/schema/index.js";
import { hashPassword } from "../../modules/auth/passwords.js";
import { findUser, normalizeIdentifier } from "../../modules/users/users.service.js";
import { assertHasChanges, defineCommand, type CommandGroup } from "../command.js";
import { AdminError } from "../errors.js";
import { createOrganisationFilter, getOrganisation, getUserByIdentifier } from "../lookups.js";
import { nameOption, organisationOption, userOption } from "../options.js";
import { generatePassword, toUserOutput, updateUser } from "../user-records.js";

const MAX_EMAIL_LENGTH = 254;

const identifierSchema = z.string().overwrite(normalizeIdentifier);

const usernameOption = identifierSchema
  .regex(
    /^[\p{L}\p{M}\p{N}._-]{1,64}$/u,
    "must be 1 to 64 letters, digits, dots, hyphens or underscores",
  )
  .describe("username, unique on this server");

const emailOption = identifierSchema
  .max(MAX_EMAIL_LENGTH, `must have at most ${MAX_EMAIL_LENGTH} characters`)
  .regex(z.regexes.unicodeEmail, "must be an address such as name@example.com")
  .describe("email, unique on this server");

const avatarUrlOption = z
  .string()
  .trim()
  .transform((url) => url || null)
  // iOS and Android refuse to load an image over plain HTTP.
  .pipe(z.url({ protocol: /^https$/, error: "must be an https:// URL" }).nullable())
  .describe('https:// URL of a picture, or "" to remove it');

export const userCommands: CommandGroup = {
  list: defineCommand({
    description: "List the users",
    options: { organisation: organisationOption.optional() },
    async run(transaction, { organisation }) {
      const filter = await createOrganisationFilter(transaction, users, organisation);
      const rows = await transaction.select().from(users).where(filter).orderBy(users.username);
      return rows.map(toUserOutput);
    },
  }),

  create: defineCommand({
    description: "Create a user and print a random password once",
    options: {
      organisation: organisationOption,
      email: emailOption,
      username: usernameOption,
      name: nameOption,
    },
    async run(transaction, { organisation, email, username, name }) {
      const { id: orgId } = await getOrganisation(transaction, organisation);
      await assertIdentifiersAvailable(transaction, { email, username });
      const password = generatePassword();
      const passwordHash = await hashPassword(password);
      const rows = await transaction
        .insert(users)
        .values({ orgId, email, username, displayName: name, passwordHash })
        .returning();
      return { ...toUserOutput(getFirstRow(rows)), password };
    },
  }),

  update: defineCommand({
    description: "Change a user's email, username, name or picture",
    options: {
      user: userOption,
      email: emailOption.optional(),
      username: usernameOption.optional(),
      name: nameOption.optional(),
      avatarUrl: avatarUrlOption.optional(),
    },
    async run(transaction, { user, email, username, name, avatarUrl }) {
      assertHasChanges({ email, username, name, avatarUrl });
      const { id } = await getUserByIdentifier(transaction, user);
      await assertIdentifiersAvailable(transaction, { email, username }, id);
      return updateUser(transaction, id, { email, username, displayName: name, avatarUrl });
    },
  }),
};

async function assertIdentifiersAvailable(
  executor: Executor,
  identifiers: Record<"email" | "username", string | undefined>,
  ownId?: string,
): Promise<void> {
  for (const [field, identifier] of Object.entries(identifiers)) {
    const owner = identifier && (await findUser(executor, identifier));
    if (owner && owner.id !== ownId)
      throw new AdminError(`${field} "${identifier}" is already in use`);
  }
}
