import { type Column, type SQL, sql } from 'drizzle-orm';

/** Drizzle's `inArray` for a list of any length: `values` is bound as one parameter. */
export function inJsonArray(column: Column, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
