import { randomInt } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Executor } from "../database/client.js";
import { getFirstRow } from "../database/queries.js";
import { users } from "../database/schema/index.js";

/** Omits characters that look alike, because the password is typed on a phone. */
const PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789";

type UserRow = typeof users.$inferSelect;

/** Returns four groups of four characters, about 79 bits. */
export function generatePassword(): string {
  const generateCharacter = () => PASSWORD_ALPHABET.charAt(randomInt(PASSWORD_ALPHABET.length));
  const generateGroup = () => Array.from({ length: 4 }, generateCharacter).join("");
  return Array.from({ length: 4 }, generateGroup).join("-");
}

/** The fields of a user that commands print. */
export function toUserOutput(user: UserRow) {
  const { id, orgId, username, email, displayName, twoFactorEnabled, avatarUrl } = user;
  const isActive = user.deactivatedAt === null;
  return { id, orgId, username, email, displayName, isActive, twoFactorEnabled, avatarUrl };
}

export async function updateUser(executor: Executor, userId: string, changes: Partial<UserRow>) {
  const rows = await executor.update(users).set(changes).where(eq(users.id, userId)).returning();
  return toUserOutput(getFirstRow(rows));
}
