import { eq } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Executor } from "../database/client.js";
import type { boards, columns, issueTypes } from "../database/schema/index.js";
import { foldText } from "../utils/fold-text.js";
import { AdminError } from "./errors.js";

/** A board, column, label or issue type. Its name is unique among its siblings, ignoring case. */
interface NamedRecord {
  id: string;
  name: string;
}

export function hasName(record: NamedRecord, name: string): boolean {
  return foldText(record.name) === foldText(name);
}

export function getByName<Row extends NamedRecord>(noun: string, rows: Row[], name: string): Row {
  const match = rows.find((row) => hasName(row, name));
  if (match) return match;
  const existingNames = rows.map((row) => row.name).join(", ") || "none";
  throw new AdminError(`${noun} "${name}" was not found; existing: ${existingNames}`);
}

/** Pass `ownId` when renaming, so that a record can change the case of its own name. */
export function assertNameAvailable(
  noun: string,
  rows: NamedRecord[],
  name: string,
  ownId?: string,
): void {
  const match = rows.find((row) => row.id !== ownId && hasName(row, name));
  if (match) throw new AdminError(`${noun} "${match.name}" already exists`);
}

/** `referenceColumn` holds the record's id, in a table with one row per issue that uses it. */
export async function assertNotInUse(
  executor: Executor,
  noun: string,
  record: NamedRecord,
  referenceColumn: PgColumn,
): Promise<void> {
  const issueCount = await executor.$count(referenceColumn.table, eq(referenceColumn, record.id));
  if (issueCount > 0) {
    const usage = issueCount === 1 ? "1 issue" : `${issueCount} issues`;
    throw new AdminError(`${noun} "${record.name}" is in use by ${usage} and cannot be deleted`);
  }
}

/**
 * Moves record `id` to `position` and renumbers its siblings. `orderedRows` need not contain a new
 * record. Without `position`, an existing record keeps its index and a new one is appended.
 * Returns the resulting position. Both positions count from 1.
 */
export async function setPosition(
  executor: Executor,
  table: typeof boards | typeof columns | typeof issueTypes,
  orderedRows: NamedRecord[],
  id: string,
  position: number | undefined,
): Promise<number> {
  let orderedIds = [...new Set([...orderedRows.map((row) => row.id), id])];
  if (position !== undefined) {
    if (position > orderedIds.length)
      throw new AdminError(`--position must be at most ${orderedIds.length}`);
    orderedIds = orderedIds.filter((rowId) => rowId !== id).toSpliced(position - 1, 0, id);
  }
  for (const [index, rowId] of orderedIds.entries()) {
    await executor.update(table).set({ position: index }).where(eq(table.id, rowId));
  }
  return orderedIds.indexOf(id) + 1;
}
