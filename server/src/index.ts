/** The interface for programs that run the server in their own process. */
export { loadConfig, type Config } from "./config.js";
export { migrateDatabase } from "./database/migrate.js";
export { startServer, type RunningServer } from "./server.js";
