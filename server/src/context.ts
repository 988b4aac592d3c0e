import type { Logger } from "pino";
import type { Config } from "./config.js";
import type { Database } from "./database/client.js";
import type { RateLimiters } from "./modules/auth/rate-limits.js";

/** The dependencies of one server process. Services receive it as their first parameter. */
export interface Context {
  config: Config;
  database: Database;
  logger: Logger;
  rateLimiters: RateLimiters;
}
