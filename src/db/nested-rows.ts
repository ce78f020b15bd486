import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/** A table's rows, in no set order, as one field of a select. Several tables then cost one round trip. */
export function nestedRows<T extends SQLiteTable>(table: T, where: SQL = sql`1`): SQL<T['$inferSelect'][]> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const values = sql.join(
    columns.map(([, column]) => column),
    sql`, `,
  );
  const toRow = (row: unknown[]): T['$inferSelect'] =>
    Object.fromEntries(
      columns.map(([key, column], at) => [key, row[at] === null ? null : column.mapFromDriverValue(row[at])]),
    );
  return sql`(select json_group_array(json_array(${values})) from ${table} where ${where})`.mapWith(
    (json: string) => (JSON.parse(json) as unknown[][]).map(toRow),
  );
}
