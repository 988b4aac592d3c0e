import { sql, type Column, type Placeholder, type SQL } from "drizzle-orm";
import type { Executor } from "./client.js";

/**
 * Declares a query for a hot path: PostgreSQL plans it once per connection, and Drizzle builds
 * it once per executor. `name` must be unique, and `buildQuery` takes its values as placeholders.
 */
export function definePreparedQuery<PreparedQuery>(
  name: string,
  buildQuery: (executor: Executor) => { prepare(name: string): PreparedQuery },
): (executor: Executor) => PreparedQuery {
  const preparedQueries = new WeakMap<Executor, PreparedQuery>();
  return (executor) => {
    const preparedQuery = preparedQueries.get(executor) ?? buildQuery(executor).prepare(name);
    preparedQueries.set(executor, preparedQuery);
    return preparedQuery;
  };
}

/** Like `inArray` with one array parameter, so the SQL text does not depend on the value count. */
export function equalsAny(column: Column, values: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** For a statement that always returns a row, such as an INSERT with RETURNING. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected at least one row, but the query returned none");
  return row;
}
