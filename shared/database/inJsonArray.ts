import { type Column, Placeholder, type SQL, sql } from 'drizzle-orm';

/** Drizzle's `inArray` for a list of any length: `values` is bound as one parameter. A placeholder takes JSON text. */
export function inJsonArray(column: Column, values: readonly string[] | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${values instanceof Placeholder ? values : JSON.stringify(values)}))`;
}
