import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import supertest from "supertest";
import { loadConfig } from "../../src/config.js";
import { closeDatabase, openDatabase } from "../../src/database/client.js";
import { createLogger } from "../../src/logger.js";
import { startServer } from "../../src/server.js";
import { generateToken } from "../../src/utils/crypto.js";
import { createTestDatabase } from "./test-database.js";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts a server with its own database, attachment directory and port. A test file begins with
 * `const server = await startTestServer();` and `afterAll(server.close);`.
 */
export async function startTestServer(environment: Record<string, string> = {}) {
  const testDatabase = await createTestDatabase();
  const attachmentDirectory = await mkdtemp(path.join(tmpdir(), "tessera-test-"));
  const config = loadConfig({
    DATABASE_URL: testDatabase.url,
    SECRET_KEY: generateToken(),
    PORT: "0",
    ATTACHMENT_DIRECTORY: attachmentDirectory,
    ...environment,
  });
  const logLines: string[] = [];
  const logger = createLogger("info", { write: (line) => logLines.push(line) });
  const server = await startServer(config, logger);
  const database = openDatabase(config.databaseUrl);
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    config,
    logLines,
    /** For arranging and inspecting what the API does not expose. */
    database,
    databaseName: testDatabase.name,
    /** A client without an access token. */
    api: supertest(url),
    close: async () => {
      await server.close();
      await closeDatabase(database);
      await testDatabase.drop();
      await rm(attachmentDirectory, { recursive: true, force: true });
    },
  };
}

export function createApiClient(url: string, accessToken: string) {
  return supertest.agent(url).auth(accessToken, { type: "bearer" });
}
