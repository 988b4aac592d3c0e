import { bigint, bigserial, customType, integer, pgTable, varchar } from "drizzle-orm/pg-core";
import { createdAtColumn } from "./column-builders.js";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** The layout that rate-limiter-flexible requires, including the column order. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

/** Where Socket.IO's PostgreSQL adapter puts messages that are too large for NOTIFY. */
export const socketIoAttachments = pgTable("socket_io_attachments", {
  id: bigserial({ mode: "number" }).primaryKey(),
  createdAt: createdAtColumn(),
  payload: bytea(),
});
