import type { Executor } from "../../../server/src/database/client";

export interface SeedOptions {
  databaseUrl: string;
  attachmentDirectory: string;
  /** The server's SECRET_KEY, which encrypts the TOTP secret. */
  secretKey: string;
}

export interface SeedContext extends SeedOptions {
  transaction: Executor;
  /** Every date and timestamp of the sample data is relative to this instant. */
  now: Date;
}
