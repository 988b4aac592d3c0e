import { userInfo } from "node:os";
import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 30_000;
/** With the system's default, a connection to a host that has vanished stays open for two hours. */
const KEEP_ALIVE_DELAY_MS = 10_000;

// pg defaults to $USER, which service managers and containers often leave unset.
pg.defaults.user ??= userInfo().username;

export type Database = ReturnType<typeof openDatabase>;

/** The database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export function getConnectionOptions(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Starting parallel workers or compiling a plan takes longer than most whole requests, and an
    // overestimated row count on a large table triggers both.
    options: "-c max_parallel_workers_per_gather=0 -c jit=off",
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}

/** Connects on the first query. Release the connections with `closeDatabase`. */
export function openDatabase(databaseUrl: string) {
  const pool = new pg.Pool({
    ...getConnectionOptions(databaseUrl),
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  discardLostConnections(pool);
  return drizzle(pool, { casing: "snake_case" });
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

function discardLostConnections(pool: pg.Pool): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on("acquire", (client) => acquiredClients.add(client));
  pool.on("release", (_error, client) => acquiredClients.delete(client));

  // An `error` event without a listener ends the process. The affected query rejects by itself.
  pool.on("error", () => {});
  pool.on("connect", (client) => {
    client.on("error", () => {});
    // Drizzle does not release a connection on which BEGIN fails, so each outage would shrink
    // the pool. A later release by the holder must then do nothing.
    client.once("end", () => {
      if (!acquiredClients.has(client)) return;
      client.release(true);
      client.release = () => {};
    });
  });
}
