import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import {
  cascadingReferenceColumn,
  createdAtColumn,
  idColumn,
  referenceColumn,
  timestampColumn,
} from "./column-builders.js";

export const organisations = pgTable("organisations", {
  id: idColumn(),
  name: text().notNull(),
  createdAt: createdAtColumn(),
});

export const users = pgTable(
  "users",
  {
    id: idColumn(),
    orgId: referenceColumn(() => organisations.id),
    /** Stored as `normalizeIdentifier` returns it, like `email`. */
    username: text().notNull().unique(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    avatarUrl: text(),
    passwordHash: text().notNull(),
    twoFactorEnabled: boolean().notNull().default(false),
    /** Encrypted. While `twoFactorEnabled` is false, it belongs to an unconfirmed set-up. */
    totpSecret: text(),
    /** The time step of the last accepted code, which makes each code single-use. */
    totpLastStep: integer(),
    deactivatedAt: timestampColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    // Together these keep a sign-in identifier from matching two users.
    check("users_username_check", sql`${table.username} ~ '^[^@A-Z]+$'`),
    check("users_email_check", sql`${table.email} ~ '^[^A-Z]+@[^A-Z]+$'`),
    check(
      "users_totp_check",
      sql`not ${table.twoFactorEnabled} or ${table.totpSecret} is not null`,
    ),
  ],
);

export const sessions = pgTable(
  "sessions",
  {
    id: idColumn(),
    userId: cascadingReferenceColumn(() => users.id),
    accessTokenHash: text().notNull().unique("sessions_access_token_hash_unique"),
    accessExpiresAt: timestampColumn().notNull(),
    refreshTokenHash: text().notNull().unique("sessions_refresh_token_hash_unique"),
    /** Valid until its successor is used, because a refresh response can get lost. */
    previousRefreshTokenHash: text().unique("sessions_previous_refresh_token_hash_unique"),
    refreshExpiresAt: timestampColumn().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index("sessions_user_index").on(table.userId)],
);

export const twoFactorChallenges = pgTable(
  "two_factor_challenges",
  {
    id: idColumn(),
    userId: cascadingReferenceColumn(() => users.id),
    attemptCount: integer().notNull().default(0),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index("two_factor_challenges_user_index").on(table.userId)],
);

export const recoveryCodes = pgTable(
  "recovery_codes",
  {
    userId: cascadingReferenceColumn(() => users.id),
    codeHash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.codeHash] })],
);
