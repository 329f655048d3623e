import {parseCsvRows} from '../../../files/csv';
import {createFileError} from '../../../files/importFiles';
import {
  createFlatRecord,
  hasField,
  normalizeKey,
  type Field,
  type SourceFile,
} from './sourceRecords';

const REQUIRED_FIELDS: Field[] = ['name', 'type', 'lat', 'lng'];
const MAX_HEADER_ROW_NUMBER = 20;

export function parseCsvFile(text: string): SourceFile {
  const rows = parseCsvRows(text);
  const headerCandidates = rows
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map(row => row.map(normalizeKey));
  const headerIndex = headerCandidates.findIndex(keys =>
    REQUIRED_FIELDS.every(field => hasField(keys, field)),
  );
  const header = headerCandidates[headerIndex];
  if (header === undefined) {
    throw createFileError(
      'Expected GeoJSON, Overpass JSON, or CSV with the columns name, amenity (or category), lat and lon',
    );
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
