import { sql, type Column, type SQL } from "drizzle-orm";
import { z } from "zod";
import { DEFAULT_PAGE_SIZE, LIMITS } from "../limits.js";
import { ApiError } from "./errors.js";
import { uuidSchema } from "./validation.js";

/** The values of a row in the columns that order its list. */
export type SortKey = (string | number | Date)[];

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** A timestamp inside a cursor. PostgreSQL has no year 0. */
export const cursorTimestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine((timestamp) => !timestamp.startsWith("0000"));

/** The sort key of a list that is ordered by creation time and id. */
export const createdAtSortKeySchema = z.tuple([cursorTimestampSchema, uuidSchema]);

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function encodeCursor(sortKey: SortKey): string {
  return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

/** Throws `validation_failed` unless `cursor` holds a sort key that matches `sortKeySchema`. */
export function decodeCursor<Key>(cursor: string, sortKeySchema: z.ZodType<Key>): Key {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new ApiError("validation_failed", "query.cursor: is not a cursor of this list");
  }
}

/** Matches the rows after `sortKey` in a list that is ordered by all `columns` in `direction`. */
export function isAfterSortKey(
  columns: Column[],
  sortKey: unknown[],
  direction: "asc" | "desc",
): SQL {
  // Drizzle renders an array as a parenthesised list, which makes this a row comparison.
  return direction === "asc" ? sql`${columns} > ${sortKey}` : sql`${columns} < ${sortKey}`;
}

/** Query `limit + 1` rows: the extra row shows that another page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => SortKey) {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getSortKey(lastItem)) : null };
}
