import { userInfo } from "node:os";

import pg from "pg";

// pg defaults to $USER, which containers often leave unset.
pg.defaults.user ??= userInfo().username;

const POSTGRES_URL = process.env.DATABASE_URL || "postgres://127.0.0.1:5432/postgres";
const CONNECTION_TIMEOUT_MS = 5000;

/** Returns the URL of a database on the configured PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runQuery(databaseUrl: string, query: string, values?: unknown[]) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Record<string, unknown>>(query, values)).rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(query: string, values?: unknown[]) {
  return runQuery(getDatabaseUrl("postgres"), query, values);
}

export async function createDatabase(databaseName: string, templateName = "template0") {
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string) {
  await runMaintenanceQuery(`drop database ${pg.escapeIdentifier(databaseName)} with (force)`);
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  try {
    await runQuery(databaseUrl, "select 1");
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === "3D000";
    if (!isMissing) throw error;
    await createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  }
}
