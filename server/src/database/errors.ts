import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

export const UNDEFINED_TABLE = "42P01";

/** SQL states: connection exception, too many connections, shutdown, database not accepting connections. */
const UNAVAILABLE_STATE_PATTERN = /^(08...|53300|57P0.|55000)$/;
const NETWORK_ERROR_CODES = new Set([
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EAI_AGAIN",
  "EPIPE",
  "ETIMEDOUT",
]);
/** pg gives these errors no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Returns the error that PostgreSQL reported, with its `code` and `constraint`, if there is one. */
export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  const code = "code" in cause ? String(cause.code) : "";
  return (
    UNAVAILABLE_STATE_PATTERN.test(code) ||
    NETWORK_ERROR_CODES.has(code) ||
    CONNECTION_MESSAGE_PATTERN.test(cause.message)
  );
}

function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
