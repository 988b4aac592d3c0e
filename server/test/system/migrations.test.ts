import { expect, it, onTestFinished } from "vitest";
import { migrateDatabase } from "../../src/database/migrate.js";
import { runConcurrently } from "../support/repeat.js";
import { createEmptyDatabase } from "../support/test-database.js";

it("migrates an empty database from several processes at once", async () => {
  const { url, drop } = await createEmptyDatabase();
  onTestFinished(drop);

  await expect(runConcurrently(3, () => migrateDatabase(url))).resolves.toHaveLength(3);
});
