import type {Currency} from '@nightjar/domain';
import {createFileError} from '../../files/importFiles';
import {findCurrencies} from '../events/parsePrice';
import {guessColumnMapping} from './columns';
import {unescapeFormula} from './csvExport';
import {
  COLUMN_FIELDS,
  type ColumnField,
  type ColumnMapping,
  type Source,
  type SourceRecord,
} from './schemas';

const HEADER_SEARCH_ROW_COUNT = 30;
const COORDINATE_PATTERN = /[-−]?\d+[.,]\d+/g;

/** Reads the sheet whose header names the most fields. */
export function readTable(
  sheets: string[][][],
  columns: ColumnMapping = {},
): Source {
  const [header] = sheets
    .flatMap(rows =>
      rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, rowIndex) => ({
        rows,
        cells,
        rowIndex,
        fieldCount: Object.keys(guessColumnMapping(cells)).length,
        cellCount: cells.filter(Boolean).length,
      })),
    )
    .filter(candidate => candidate.cellCount > 1)
    .sort(
      (left, right) =>
        right.fieldCount - left.fieldCount || right.cellCount - left.cellCount,
    );
  if (header === undefined) {
    throw createFileError(
      'The file has no header row with at least a title column and a start column',
    );
  }

  const mapping = {...guessColumnMapping(header.cells), ...columns};
  const [headerCurrency] = findCurrencies(
    header.cells[mapping.price ?? -1]?.match(/[([].*/)?.[0] ?? '',
  );
  const records = header.rows.flatMap((cells, rowIndex) =>
    rowIndex > header.rowIndex && cells.some(Boolean)
      ? {
          label: `Row ${rowIndex + 1}`,
          ...readRow(cells, mapping, headerCurrency),
          rejectionReason: cells.slice(header.cells.length).some(Boolean)
            ? 'The row has more cells than the header. Put quotes around a value that contains the separator.'
            : undefined,
        }
      : [],
  );
  return {records, table: {headers: header.cells, mapping}};
}

function readRow(
  cells: string[],
  mapping: ColumnMapping,
  headerCurrency?: Currency,
): Pick<SourceRecord, 'fields' | 'publisherId'> {
  const fields: Partial<Record<ColumnField, string>> = {};
  for (const field of COLUMN_FIELDS) {
    fields[field] = unescapeFormula(cells[mapping[field] ?? -1] ?? '');
  }
  fields.currency ||= headerCurrency;
  if (fields.coordinates && !fields.lat && !fields.lng) {
    [fields.lat, fields.lng] = fields.coordinates.match(COORDINATE_PATTERN) ?? [
      fields.coordinates,
    ];
  }
  return {fields, publisherId: fields.id};
}
