import {getTableColumns, sql, type Placeholder, type Table} from 'drizzle-orm';

type RowPlaceholders<Row> = Record<keyof Row, Placeholder>;

/** One placeholder per column, for a prepared insert that is run with a complete row. */
export function createRowPlaceholders<SomeTable extends Table>(
  table: SomeTable,
): RowPlaceholders<SomeTable['$inferInsert']> {
  const entries = Object.keys(getTableColumns(table)).map(name => [
    name,
    sql.placeholder(name),
  ]);
  return Object.fromEntries(entries) as RowPlaceholders<
    SomeTable['$inferInsert']
  >;
}
