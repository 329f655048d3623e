import {computeMedian} from './arrays';
import type {ReceiptLine} from './types';

/** A recognised line, positioned by its centre. */
export interface Fragment {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Orientation {
  /** Sorted by `y`. */
  fragments: Fragment[];
  isRotated: boolean;
}

/** Text of at least this length is wider than tall when it is upright. */
const MIN_WIDE_TEXT_LENGTH = 4;

function createFragment({text, frame}: ReceiptLine): Fragment {
  return {
    text: text.trim(),
    x: frame.left + frame.width / 2,
    y: frame.top + frame.height / 2,
    width: Math.max(frame.width, 1),
    height: Math.max(frame.height, 1),
  };
}

function rotateQuarterTurn({text, x, y, width, height}: Fragment): Fragment {
  return {text, x: -y, y: x, width: height, height: width};
}

function isSideways(fragments: readonly Fragment[]): boolean {
  const aspectRatios = fragments
    .filter(({text}) => text.length >= MIN_WIDE_TEXT_LENGTH)
    .map(({width, height}) => height / width);
  return computeMedian(aspectRatios) > 1;
}

/** Returns the two orientations with horizontal text. Frames do not show which one is upright. */
export function listOrientations(lines: readonly ReceiptLine[]): Orientation[] {
  const fragments = lines
    .map(createFragment)
    .filter(({text, x, y}) => text !== '' && Number.isFinite(x + y));
  const horizontal = isSideways(fragments)
    ? fragments.map(rotateQuarterTurn)
    : fragments;
  const inverted = horizontal.map(rotateQuarterTurn).map(rotateQuarterTurn);
  return [horizontal, inverted].map(oriented => ({
    fragments: oriented.sort((a, b) => a.y - b.y),
    isRotated: oriented !== fragments,
  }));
}

/** Uses the narrower half of `fragments`, because skew inflates the height of wide frames. */
export function estimateTextHeight(fragments: readonly Fragment[]): number {
  const medianWidth = computeMedian(fragments.map(({width}) => width));
  return computeMedian(
    fragments
      .filter(({width}) => width <= medianWidth)
      .map(({height}) => height),
  );
}

/** Frames of adjacent words may overlap by about one character. */
export function isLeftOf(left: Fragment, right: Fragment): boolean {
  const overlap = (left.width + right.width) / 2 - (right.x - left.x);
  return (
    overlap <
    0.8 * Math.min(left.height, right.height, left.width / 2, right.width / 2)
  );
}
