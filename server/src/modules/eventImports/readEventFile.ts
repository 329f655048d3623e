import {readFile, stat} from 'node:fs/promises';
import {parseCsvRows} from '../../files/csv';
import {
  createFileError,
  requireImportFileSize,
  requireImportRecordCount,
} from '../../files/importFiles';
import {decodeText} from '../../files/text';
import {readCalendar} from './calendar';
import {readJsonLd} from './jsonLd';
import type {EventImport, ImportOptions, Source} from './schemas';
import {readTable} from './table';
import {validateSource} from './validation';
import {readWorkbook} from './workbook';

const ZIP_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';

/** Blocks for seconds on a large file, so the server calls it through `withReaderProcess`. */
export async function readEventFile(
  filePath: string,
  options: ImportOptions,
): Promise<EventImport> {
  requireImportFileSize((await stat(filePath)).size);
  const source = await readSource(await readFile(filePath), options);
  requireImportRecordCount(source.records.length);
  return validateSource(source, options);
}

async function readSource(
  bytes: Buffer,
  options: ImportOptions,
): Promise<Source> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) {
    return readTable(await readWorkbook(bytes), options.columns);
  }
  if (signature === XLS_SIGNATURE) {
    throw createFileError(
      'The workbook is in the old XLS format or has a password. Save it as XLSX or CSV',
    );
  }
  const text = decodeText(
    bytes,
    options.city === 'budapest' ? 'windows-1250' : 'windows-1252',
  );
  const trimmedText = text.trim();
  if (trimmedText === '') {
    throw createFileError('The file is empty');
  }
  if (/^BEGIN:VCALENDAR/i.test(trimmedText)) {
    return readCalendar(trimmedText, options);
  }
  if (/^([{<]|\[\s*[[\]{])/.test(trimmedText)) {
    return readJsonLd(trimmedText);
  }
  return readTable([parseCsvRows(text)], options.columns);
}
