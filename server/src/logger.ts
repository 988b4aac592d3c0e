import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";
import type { Config } from "./config.js";

/** Log errors under the key `error`, so that `serializeError` applies. */
export function createLogger(level: Config["logLevel"], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Copies selected properties only, because database errors carry parameter and row values. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, ...serializeError(error.cause) };
  }
  if (error instanceof Error) {
    const code = "code" in error ? error.code : undefined;
    return { type: error.name, code, message: error.message, stack: error.stack };
  }
  return { message: String(error) };
}
