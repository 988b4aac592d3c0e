import { loadDatabaseUrl } from "./config.js";
import { migrateDatabase } from "./database/migrate.js";
import { exitWithError } from "./utils/exit-with-error.js";

try {
  await migrateDatabase(loadDatabaseUrl(process.env));
  console.log("The database is up to date.");
} catch (error) {
  exitWithError(error);
}
