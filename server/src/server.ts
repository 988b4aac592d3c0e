import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { createApp } from "./app.js";
import type { Config } from "./config.js";
import type { Context } from "./context.js";
import { closeDatabase, openDatabase } from "./database/client.js";
import { assertDatabaseMigrated } from "./database/migrate.js";
import { createLogger } from "./logger.js";
import { startUploadCleanup } from "./modules/attachments/upload-cleanup.js";
import { createRateLimiters } from "./modules/auth/rate-limits.js";
import { createSocketServer } from "./realtime/socket-server.js";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Longer than a reverse proxy's usual 60 seconds, so that it never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections, lets running requests finish, and closes the database pool. */
  close: () => Promise<void>;
}

/** Rejects unless the database is reachable and migrated. `config.port` 0 selects a free port. */
export async function startServer(
  config: Config,
  logger = createLogger(config.logLevel),
): Promise<RunningServer> {
  const database = openDatabase(config.databaseUrl);
  const context = { config, database, logger, rateLimiters: createRateLimiters(database.$client) };
  try {
    await assertDatabaseMigrated(database);
    const httpServer = await startHttpServer(context);
    const stopUploadCleanup = startUploadCleanup(context);
    return {
      port: httpServer.port,
      async close() {
        await httpServer.close();
        await stopUploadCleanup();
        await closeDatabase(database);
      },
    };
  } catch (error) {
    await closeDatabase(database);
    throw error;
  }
}

async function startHttpServer(context: Context): Promise<RunningServer> {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(context));
  const { socketServer, subscription } = await createSocketServer(context);
  socketServer.attach(httpServer);

  async function close() {
    const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    // A keep-alive connection stays open after its last response.
    const interval = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    // Also closes `httpServer`, and waits for its connections to end.
    await socketServer.close();
    clearTimeout(timeout);
    clearInterval(interval);
    await subscription.close();
  }

  try {
    await once(httpServer.listen(context.config.port, context.config.host), "listening");
  } catch (error) {
    await close();
    throw error;
  }
  return { port: (httpServer.address() as AddressInfo).port, close };
}
