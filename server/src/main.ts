import { loadConfig } from "./config.js";
import { createLogger } from "./logger.js";
import { startServer } from "./server.js";
import { exitWithError } from "./utils/exit-with-error.js";

async function runServer(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, logger);
  logger.info({ host: config.host, port: server.port }, "Server is listening");

  const signal = await new Promise((resolve) => {
    process.once("SIGINT", resolve).once("SIGTERM", resolve);
  });
  logger.info({ signal }, "Server is shutting down");
  await server.close();
}

await runServer().catch(exitWithError);
