import {parseCsvRows} from '../../../files/csv';
import {createFileError} from '../../../files/importFiles';
import {
  createFlatRecord,
  hasField,
  normalizeKey,
  type Field,
  type SourceFile,
} from './sourceRecords';

const REQUIRED_COLUMNS: {field: Field; label: string}[] = [
  {field: 'name', label: 'name'},
  {field: 'type', label: 'amenity (or category)'},
  {field: 'lat', label: 'lat'},
  {field: 'lng', label: 'lon'},
];
const MAX_HEADER_ROW_NUMBER = 20;

/** A title above the header can be one column name, such as "Venue", but not two. */
function isHeaderRow(row: string[]): boolean {
  const keys = row.map(normalizeKey);
  return (
    REQUIRED_COLUMNS.filter(({field}) => hasField(keys, field)).length >= 2
  );
}

export function parseCsvFile(text: string): SourceFile {
  const rows = parseCsvRows(text);
  const headerIndex = rows
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .findIndex(isHeaderRow);
  const header = rows[headerIndex]?.map(normalizeKey);
  if (header === undefined) {
    throw createFileError(
      'Expected GeoJSON, Overpass JSON, or CSV with the columns name, amenity, lat and lon',
    );
  }
  const missingColumn = REQUIRED_COLUMNS.find(
    ({field}) => !hasField(header, field),
  );
  if (missingColumn !== undefined) {
    throw createFileError(`The file has no ${missingColumn.label} column`);
  }
  return {
    recordReaders: rows
      .slice(headerIndex + 1)
      .filter(row => row.some(cell => cell !== ''))
      .map(
        row => () =>
          createFlatRecord(
            new Map(header.map((key, index) => [key, row[index]])),
          ),
      ),
  };
}
