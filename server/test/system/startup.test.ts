import { describe, expect, it, onTestFinished } from "vitest";
import { loadConfig, migrateDatabase, startServer } from "../../src/index.js";
import { generateToken } from "../../src/utils/crypto.js";
import { runConcurrently } from "../support/repeat.js";
import { createEmptyDatabase } from "../support/test-database.js";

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

  it("can be closed immediately", async () => {
    const config = await createConfigWithEmptyDatabase();
    await migrateDatabase(config.databaseUrl);

    const server = await startServer(config);

    await expect(server.close()).resolves.toBeUndefined();
  });
});
