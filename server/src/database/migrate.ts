import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { ConfigError } from "../config.js";
import { closeDatabase, openDatabase, type Executor } from "./client.js";
import { getDatabaseError, UNDEFINED_TABLE } from "./errors.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Applies the pending migrations. Concurrent calls run one after another. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = openDatabase(databaseUrl);
  try {
    // This transaction only holds the lock. The migrator uses a second connection.
    await database.transaction(async (transaction) => {
      await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
      await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    });
  } finally {
    await closeDatabase(database);
  }
}

export async function assertDatabaseMigrated(executor: Executor): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  if ((await countAppliedMigrations(executor)) < migrations.length) {
    throw new ConfigError("The database has pending migrations. Run `npm run migrate` first.");
  }
}

async function countAppliedMigrations(executor: Executor): Promise<number> {
  try {
    return await executor.$count(sql`drizzle.__drizzle_migrations`);
  } catch (error) {
    if (getDatabaseError(error)?.code === UNDEFINED_TABLE) return 0;
    throw error;
  }
}
