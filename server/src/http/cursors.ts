import {z} from 'zod';

/** A position in a list that is ordered by time, then id. */
export interface Cursor {
  time: number;
  id: string;
}

export const cursorSchema = z
  .string()
  .regex(/^\d{1,15}_[\w-]+$/, 'Expected the nextCursor of a previous page')
  .transform((cursor): Cursor => {
    const separatorIndex = cursor.indexOf('_');
    return {
      time: Number(cursor.slice(0, separatorIndex)),
      id: cursor.slice(separatorIndex + 1),
    };
  });

/** `rows` is the result of a query limited to `pageSize + 1`. */
export function slicePage<Row extends {id: string; startsAt: number}>(
  rows: Row[],
  pageSize: number,
): {rows: Row[]; nextCursor: string | null} {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: lastRow ? `${lastRow.startsAt}_${lastRow.id}` : null,
  };
}
