import { hashPassword } from "../../modules/auth/passwords.js";
import { clearTwoFactor } from "../../modules/auth/security.service.js";
import { revokeUserSessions } from "../../modules/auth/sessions.service.js";
import { defineCommand, type CommandGroup } from "../command.js";
import { getUserByIdentifier } from "../lookups.js";
import { userOption } from "../options.js";
import { generatePassword, toUserOutput, updateUser } from "../user-records.js";

const options = { user: userOption };

export const userAccessCommands: CommandGroup = {
  "reset-password": defineCommand({
    description: "Print a new random password once, and end the user's sessions",
    options,
    async run(transaction, { user }) {
      const { id } = await getUserByIdentifier(transaction, user);
      const password = generatePassword();
      const output = await updateUser(transaction, id, {
        passwordHash: await hashPassword(password),
      });
      await revokeUserSessions(transaction, id);
      return { ...output, password };
    },
  }),

  "reset-2fa": defineCommand({
    description: "Turn off two-step verification, and end the user's sessions",
    options,
    async run(transaction, { user }) {
      const { id } = await getUserByIdentifier(transaction, user);
      await clearTwoFactor(transaction, id);
      await revokeUserSessions(transaction, id);
      return toUserOutput(await getUserByIdentifier(transaction, user));
    },
  }),

  deactivate: defineCommand({
    description: "Block sign-in and end the user's sessions; their name stays in history",
    options,
    async run(transaction, { user }) {
      const { id, deactivatedAt } = await getUserByIdentifier(transaction, user);
      const output = await updateUser(transaction, id, {
        deactivatedAt: deactivatedAt ?? new Date(),
      });
      await revokeUserSessions(transaction, id);
      return output;
    },
  }),

  reactivate: defineCommand({
    description: "Allow sign-in again, with the previous password and projects",
    options,
    async run(transaction, { user }) {
      const { id } = await getUserByIdentifier(transaction, user);
      return updateUser(transaction, id, { deactivatedAt: null });
    },
  }),
};
