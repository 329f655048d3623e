import {DAY_MS} from '@nightjar/domain';
import readExcelFile, {type Row} from 'read-excel-file/node';
import {createFileError} from '../../files/importFiles';

/** Returns each sheet's cells as the text that a CSV file would hold. */
export async function readWorkbook(bytes: Buffer): Promise<string[][][]> {
  const sheets = await readExcelFile(bytes).catch(() => {
    throw createFileError(
      'The file is not a readable XLSX workbook. Save it again as XLSX or CSV',
    );
  });
  return sheets.map(({data: rows}) =>
    rows.map(cells => cells.map(cell => formatCell(cell, cells))),
  );
}

function formatCell(cell: Row[number], rowCells: Row): string {
  if (cell instanceof Date) {
    return formatDateCell(cell, rowCells);
  }
  // A spreadsheet shows 15 digits, which hides the rounding error in a formula's result.
  return String(
    typeof cell === 'number' ? Number(cell.toPrecision(15)) : (cell ?? ''),
  );
}

/** A date cell holds its wall time as UTC. A cell with only a time has the spreadsheet's epoch as its date. */
function formatDateCell(cell: Date, rowCells: Row): string {
  const time = Math.round(cell.getTime() / 1000) * 1000;
  if (Number.isNaN(time)) {
    return String(cell);
  }
  const [date = '', timeOfDay = ''] = new Date(time)
    .toISOString()
    .split(/[T.]/);
  if (time < 0) {
    return timeOfDay;
  }
  // A date without a time is stored as midnight. It is a real midnight if it ends the row's evening.
  const isEndOfEvening = rowCells.some(
    other =>
      other instanceof Date &&
      other < cell &&
      cell.getTime() - other.getTime() < DAY_MS,
  );
  return time % DAY_MS === 0 && !isEndOfEvening ? date : `${date} ${timeOfDay}`;
}
