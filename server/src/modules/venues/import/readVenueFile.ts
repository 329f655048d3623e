import {setImmediate} from 'node:timers/promises';
import {splitIntoBatches} from '../../../collections';
import {
  createFileError,
  requireImportFileSize,
  requireImportRecordCount,
} from '../../../files/importFiles';
import {decodeText} from '../../../files/text';
import type {VenueRecord} from '../queries';
import {parseCsvFile} from './csvFormat';
import {RecordSet} from './duplicates';
import {parseJsonFile} from './jsonFormats';
import {readField, type SourceFile} from './sourceRecords';
import {OSM_ATTRIBUTION, validateRecord, type SkipReason} from './validation';

export interface VenueFile {
  bytes: Buffer;
  /** The file's name, stored with each venue. */
  source: string;
  /** The credit that the app shows. By default it is read from the file. */
  attribution?: string;
}

export interface SkippedRecord {
  /** Counts the file's features, elements or data rows from 1. */
  recordNumber: number;
  name: string;
  reason: SkipReason;
}

export interface VenueFileContents {
  accepted: VenueRecord[];
  skipped: SkippedRecord[];
}

function parseSourceFile(text: string): SourceFile {
  if (text.trim() === '') {
    throw createFileError('The file is empty');
  }
  return /^\s*[{[]/.test(text) ? parseJsonFile(text) : parseCsvFile(text);
}

function formatAttribution(copyright: string): string {
  return copyright
    .split(';')
    .map(notice => notice.replace('©', '').trim())
    .filter(notice => notice !== '')
    .map(notice =>
      notice.includes('openstreetmap.org') ? OSM_ATTRIBUTION : `© ${notice}`,
    )
    .join('; ');
}

async function parseVenues(
  text: string,
  file: VenueFile,
): Promise<VenueFileContents> {
  const {copyright = '', recordReaders} = parseSourceFile(text);
  requireImportRecordCount(recordReaders.length);

  const attribution = file.attribution || formatAttribution(copyright);
  const accepted = new RecordSet();
  const skipped: SkippedRecord[] = [];
  for (const batch of splitIntoBatches([...recordReaders.entries()])) {
    await setImmediate();
    for (const [index, readRecord] of batch) {
      const record = readRecord();
      const result = validateRecord(record, file.source, attribution);
      if (typeof result === 'string' || !accepted.addRecord(result)) {
        skipped.push({
          recordNumber: index + 1,
          name: readField(record.properties, 'name'),
          reason: typeof result === 'string' ? result : 'duplicate',
        });
      }
    }
  }
  return {accepted: accepted.records, skipped};
}

/** Rejects with an `ApiError` when the file is unreadable or past an import limit. */
export async function readVenueFile(
  file: VenueFile,
): Promise<VenueFileContents> {
  requireImportFileSize(file.bytes.length);
  const contents = await parseVenues(decodeText(file.bytes), file);
  // The code page follows the city, which is known only after parsing.
  return contents.accepted[0]?.city === 'budapest'
    ? parseVenues(decodeText(file.bytes, 'windows-1250'), file)
    : contents;
}
