import { getDatabaseError, UNDEFINED_TABLE } from "../database/errors.js";

/** An error that the administrator can correct. Its message is printed as one line. */
export class AdminError extends Error {}

/** Returns undefined for an error that has no one-line description. */
export function describeError(error: unknown): string | undefined {
  if (error instanceof AdminError) return error.message;
  const databaseError = getDatabaseError(error);
  if (databaseError?.code === UNDEFINED_TABLE) {
    return "the database is not migrated; run `npm run migrate` first";
  }
  return databaseError && `PostgreSQL reported: ${databaseError.message}`;
}
