import {computeMedian, sliceAround} from './arrays';
import {estimateTextHeight, isLeftOf, type Fragment} from './fragments';

export interface TextRow {
  /** A tab separates columns, and a space separates words. */
  text: string;
  endsBeforePriceColumn: boolean;
}

/** Each fragment is paired with this many successors, which keeps the time linear. */
const SUCCESSOR_COUNT = 6;
const MAX_FRAGMENTS_PER_ROW = 24;

/** Exceeds any printed row; bounds the cost of the regular expressions in later stages. */
const MAX_ROW_LENGTH = 300;

// Distances are in text heights.
const MAX_ROW_OFFSET = 0.7;
const MIN_COLUMN_GAP = 1;
const PRICE_COLUMN_TOLERANCE = 2.5;

/** The price column is located from this many rows on either side, because it drifts in a tilted photo. */
const NEARBY_ROW_COUNT = 6;
const PRICE_ENDING_PATTERN = /\d[.,\d]\d\d\D{0,5}$|\d\s[A-E][0O]{2}$/;

/** Exceeds `textHeight` where both fragments are in large type. */
function estimatePairHeight(
  a: Fragment,
  b: Fragment,
  textHeight: number,
): number {
  return computeMedian([a.height, b.height, textHeight]);
}

function canShareRow(a: Fragment, b: Fragment, textHeight: number): boolean {
  return (
    Math.abs(a.y - b.y) <
      MAX_ROW_OFFSET * estimatePairHeight(a, b, textHeight) &&
    (isLeftOf(a, b) || isLeftOf(b, a))
  );
}

/** Merges the best aligned pairs first. */
function clusterFragments(
  fragments: readonly Fragment[],
  textHeight: number,
): Fragment[][] {
  const rowByFragment = new Map(
    fragments.map(fragment => [fragment, [fragment]]),
  );
  const pairs = fragments
    .flatMap((upper, index) =>
      fragments
        .slice(index + 1, index + 1 + SUCCESSOR_COUNT)
        .map(lower => ({upper, lower, offset: lower.y - upper.y})),
    )
    .sort((a, b) => a.offset - b.offset);

  for (const {upper, lower} of pairs) {
    const upperRow = rowByFragment.get(upper) ?? [];
    const lowerRow = rowByFragment.get(lower) ?? [];
    if (
      upperRow.length + lowerRow.length <= MAX_FRAGMENTS_PER_ROW &&
      upperRow.every(a => lowerRow.every(b => canShareRow(a, b, textHeight)))
    ) {
      const row = [...upperRow, ...lowerRow].sort((a, b) => a.x - b.x);
      row.forEach(fragment => rowByFragment.set(fragment, row));
    }
  }
  return [...new Set(rowByFragment.values())];
}

function getRightEdge({x, width}: Fragment): number {
  return x + width / 2;
}

function joinFragments(row: readonly Fragment[], textHeight: number): string {
  return row
    .map((fragment, index) => {
      const previous = row[index - 1];
      if (!previous) {
        return fragment.text;
      }
      const gap = fragment.x - fragment.width / 2 - getRightEdge(previous);
      return (
        (gap <
        MIN_COLUMN_GAP * estimatePairHeight(previous, fragment, textHeight)
          ? ' '
          : '\t') + fragment.text
      );
    })
    .join('')
    .replace(/\s{2,}/g, '\t');
}

/** False where `priceEdges` are ragged and form no column. */
function isBeforeColumn(
  rightEdge: number,
  priceEdges: readonly number[],
  tolerance: number,
): boolean {
  const columnEdge = computeMedian(priceEdges);
  const alignedCount = priceEdges.filter(
    edge => Math.abs(edge - columnEdge) < tolerance,
  ).length;
  return (
    alignedCount >= Math.max(2, priceEdges.length / 2) &&
    rightEdge < columnEdge - tolerance
  );
}

/** Groups levelled `fragments`, sorted by `y`, into printed rows. */
export function groupRows(fragments: readonly Fragment[]): TextRow[] {
  const textHeight = estimateTextHeight(fragments);
  const rows = clusterFragments(fragments, textHeight).map(row => ({
    text: joinFragments(row, textHeight).slice(-MAX_ROW_LENGTH),
    rightEdge: Math.max(...row.map(getRightEdge)),
  }));
  return rows.map(({text, rightEdge}, index) => {
    const priceEdges = sliceAround(rows, index, NEARBY_ROW_COUNT)
      .filter(row => PRICE_ENDING_PATTERN.test(row.text))
      .map(row => row.rightEdge);
    return {
      text,
      endsBeforePriceColumn: isBeforeColumn(
        rightEdge,
        priceEdges,
        PRICE_COLUMN_TOLERANCE * textHeight,
      ),
    };
  });
}
