import { randomBytes } from "node:crypto";
import { sql } from "drizzle-orm";
import { closeDatabase, openDatabase, type Database } from "../../src/database/client.js";
import { migrateDatabase } from "../../src/database/migrate.js";

/** Used only to create and drop the test databases on the same PostgreSQL server. */
const MAINTENANCE_URL = process.env.DATABASE_URL || "postgres://127.0.0.1:5432/postgres";

export async function runMaintenanceQuery(query: string) {
  const database = openDatabase(MAINTENANCE_URL);
  try {
    await database.execute(query);
  } finally {
    await closeDatabase(database);
  }
}

export async function createEmptyDatabase(namePrefix = "tessera_test") {
  const name = `${namePrefix}_${randomBytes(8).toString("hex")}`;
  // The C locale folds and sorts only ASCII, so no test passes because of the machine's locale.
  await runMaintenanceQuery(
    `create database ${name} template template0 encoding 'UTF8' locale 'C'`,
  );
  const url = new URL(MAINTENANCE_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}

export async function createTestDatabase() {
  const testDatabase = await createEmptyDatabase();
  await migrateDatabase(testDatabase.url);
  return testDatabase;
}

/** Counts the queries that are waiting for a lock. */
export async function countBlockedQueries(database: Database) {
  return database.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and wait_event_type = 'Lock'`,
  );
}
