import type { Column, InferColumnsDataTypes } from 'drizzle-orm';

/**
 * Converts the `values()` of a query that selects `columns`, in their order. For long results, where Drizzle's own
 * conversion in `all()` takes several times as long as the query.
 */
export function decodeRows<Columns extends Record<string, Column>>(
  columns: Columns,
  rows: unknown[][]
): InferColumnsDataTypes<Columns>[] {
  const fields = Object.entries(columns).map(([key, column], index) => ({ key, column, index }));
  return rows.map(values => {
    const row: Record<string, unknown> = {};
    fields.forEach(({ key, column, index }) => {
      const value = values[index];
      row[key] = value === null ? null : column.mapFromDriverValue(value);
    });
    return row as InferColumnsDataTypes<Columns>;
  });
}
