import { eq } from "drizzle-orm";
import type { Executor } from "../database/client.js";
import { getFirstRow } from "../database/queries.js";
import { users } from "../database/schema/index.js";
import { generateReadableCode } from "../utils/crypto.js";

const PASSWORD_GROUP_COUNT = 4;

type UserRow = typeof users.$inferSelect;

export function generatePassword(): string {
  return generateReadableCode(PASSWORD_GROUP_COUNT);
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
