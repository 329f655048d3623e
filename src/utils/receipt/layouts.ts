import type {Currency} from '@nightjar/domain';
import {findMaximum} from './arrays';
import {classifyRows} from './classifyRows';
import {listOrientations} from './fragments';
import {hasName} from './rowFields';
import {isSummary, type Row} from './rowKinds';
import {groupRows} from './rows';
import {listDeskewedLayouts, type Layout} from './skew';
import type {ReceiptLine} from './types';

const ROTATION_PENALTY = 3;

/** Counts the signs that `rows` are upright: prices right of their labels, and items above a summary row. */
function scoreOrientation(rows: readonly Row[]): number {
  const labelledRows = rows.filter(
    row =>
      row.confidence !== 'unlikely' && (hasName(row.label) || isSummary(row)),
  );
  const lastSummaryIndex = labelledRows
    .map(row => isSummary(row) && row.quality === 'exact')
    .lastIndexOf(true);
  const itemRows = labelledRows
    .slice(0, lastSummaryIndex + 1)
    .filter(({kind}) => kind === 'item');
  return labelledRows.length + itemRows.length;
}

/** Returns the plausible level, upright arrangements of `lines`, most likely first. */
export function listUprightLayouts(
  lines: readonly ReceiptLine[],
  currency: Currency,
): Layout[] {
  const orientations = listOrientations(lines).map(({fragments, isRotated}) => {
    const layouts = listDeskewedLayouts(fragments);
    const rows = classifyRows(groupRows(layouts[0]?.fragments ?? []), currency);
    return {
      layouts,
      score: scoreOrientation(rows) - (isRotated ? ROTATION_PENALTY : 0),
    };
  });
  return findMaximum(orientations, ({score}) => score).layouts;
}
