import { sql } from "drizzle-orm";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { loadConfig, migrateDatabase, startServer } from "../../src/index.js";
import { generateToken } from "../../src/utils/crypto.js";
import { runConcurrently } from "../support/repeat.js";
import { createEmptyDatabase } from "../support/test-database.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

/** Each running server has one. */
function countListeningConnections() {
  return server.database.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and query like 'listen %'`,
  );
}

async function createConfigWithEmptyDatabase() {
  const { url, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  return loadConfig({
    DATABASE_URL: url,
    SECRET_KEY: generateToken(),
    PORT: "0",
    LOG_LEVEL: "silent",
  });
}

describe("migrateDatabase", () => {
  it("succeeds when called concurrently", async () => {
    const { databaseUrl } = await createConfigWithEmptyDatabase();

    await expect(runConcurrently(3, () => migrateDatabase(databaseUrl))).resolves.toHaveLength(3);
  });
});

describe("startServer", () => {
  it("names the command to run when migrations are pending", async () => {
    await expect(startServer(await createConfigWithEmptyDatabase())).rejects.toThrow(
      "npm run migrate",
    );
  });

  it("leaves no connection open when it is closed immediately", async () => {
    const otherServer = await startServer(server.config);

    await otherServer.close();

    await expect.poll(countListeningConnections).toBe(1);
  });

  it("leaves no connection open when its port is in use", async () => {
    const port = Number(new URL(server.url).port);

    await expect(startServer({ ...server.config, port })).rejects.toThrow("EADDRINUSE");

    await expect.poll(countListeningConnections).toBe(1);
  });
});
