import { timestamp, uuid, type AnyPgColumn } from "drizzle-orm/pg-core";

export function idColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** Millisecond precision, so that a value survives the round trip through `Date` and a cursor. */
export function timestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function createdAtColumn() {
  return timestampColumn().notNull().defaultNow();
}

/** A required reference that blocks the deletion of its target. */
export function referenceColumn(getTarget: () => AnyPgColumn) {
  return uuid().notNull().references(getTarget);
}

/** A required reference whose row is deleted with its target. */
export function cascadingReferenceColumn(getTarget: () => AnyPgColumn) {
  return uuid().notNull().references(getTarget, { onDelete: "cascade" });
}
