import { ConfigError } from "../config.js";
import { getDatabaseError, isDatabaseUnavailable } from "../database/errors.js";

/** Ends a command. Errors that an operator can fix get one line and no stack trace. */
export function exitWithError(error: unknown): never {
  if (error instanceof ConfigError) console.error(error.message);
  else if (isDatabaseUnavailable(error))
    console.error("PostgreSQL is not reachable at DATABASE_URL.");
  else console.error(getDatabaseError(error)?.message ?? error);
  process.exit(1);
}
