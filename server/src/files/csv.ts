import Papa from 'papaparse';
import {createFileError} from './importFiles';

/**
 * Parses text delimited by commas, semicolons, tabs or pipes. Blank rows are
 * kept, so `rows[index]` is row `index + 1` of the operator's spreadsheet.
 */
export function parseCsvRows(text: string): string[][] {
  const csv = text.replace(/\r+\n?/g, '\n');
  // Only the header decides, since decimal commas would outweigh its semicolons.
  const header = /^.*[,;\t|].*$/m.exec(csv)?.[0] ?? '';
  const {delimiter} = Papa.parse(header).meta;
  const {data, errors} = Papa.parse<string[]>(csv, {
    delimiter,
    transform: cell => cell.trim(),
  });
  const [error] = errors;
  if (error !== undefined) {
    throw createFileError(`Row ${(error.row ?? 0) + 1}: ${error.message}`);
  }
  return data;
}
