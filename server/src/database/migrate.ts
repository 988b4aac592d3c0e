import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { closeDatabase, openDatabase } from "./client.js";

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
