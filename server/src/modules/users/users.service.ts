import { eq, or } from "drizzle-orm";
import type { Executor } from "../../database/client.js";
import { getFirstRow } from "../../database/queries.js";
import { users } from "../../database/schema/index.js";
import type { User } from "./users.schemas.js";

/** Selects a `UserSummary`. */
export const userSummaryFields = {
  id: users.id,
  username: users.username,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
};

/** The form in which usernames and emails are stored and compared. */
export function normalizeIdentifier(identifier: string): string {
  return identifier.trim().normalize("NFC").toLowerCase();
}

/** Also finds a deactivated user. */
export async function findUser(executor: Executor, usernameOrEmail: string) {
  const identifier = normalizeIdentifier(usernameOrEmail);
  const [user] = await executor
    .select()
    .from(users)
    .where(or(eq(users.username, identifier), eq(users.email, identifier)));
  return user;
}

export async function getUser(executor: Executor, userId: string): Promise<User> {
  const { orgId, email, twoFactorEnabled } = users;
  return getFirstRow(
    await executor
      .select({ ...userSummaryFields, orgId, email, twoFactorEnabled })
      .from(users)
      .where(eq(users.id, userId)),
  );
}
