import {computeMedian, sliceAround} from './arrays';
import {estimateTextHeight, isLeftOf, type Fragment} from './fragments';

/** A slope is dy/dx along a printed row; 0.24 is 13.5 degrees. */
const MAX_SLOPE = 0.24;
const SLOPE_STEP = 0.005;
const SLOPES = Array.from(
  {length: 2 * Math.round(MAX_SLOPE / SLOPE_STEP) + 1},
  (_, index) => index * SLOPE_STEP - MAX_SLOPE,
);

/** Perspective and curl vary the slope within one range of this many steps. */
const RANGE_LENGTH = 17;
const RANGE_STRIDE = 8;
const RANGE_STARTS = SLOPES.map((_, index) => index).filter(
  index => index % RANGE_STRIDE === 0 && index + RANGE_LENGTH <= SLOPES.length,
);

/** Each fragment is compared with this many on either side, which keeps the time linear. */
const NEIGHBOUR_COUNT = 16;

const LAYOUT_COUNT = 6;
const MIN_SLOPE_DIFFERENCE = 0.012;

// Penalties are relative to the score of 1 for one perfectly aligned fragment.
const SLOPE_CHANGE_PENALTY = 0.15;
const STEEPNESS_PENALTY = 0.3;
const FRAME_MISFIT_PENALTY = 0.5;

/** Height over width of a double-height character. */
const MAX_CHARACTER_ASPECT_RATIO = 4.5;

export interface Layout {
  /** Levelled, and sorted by `y`. */
  fragments: Fragment[];
  /** Approximately the number of fragments that are level with a neighbour. */
  alignment: number;
}

interface Skew {
  score: number;
  slopes: number[];
  medianSlope: number;
}

interface SlopePath {
  score: number;
  slope: number;
  previous?: SlopePath;
}

/** Frames are axis-aligned, so sloped text makes them taller by slope times width. */
function fitsFrame(
  {text, width, height}: Fragment,
  slope: number,
  textHeight: number,
): boolean {
  const characterHeight = height - Math.abs(slope) * width;
  const maxHeight = Math.max(
    2 * textHeight,
    (MAX_CHARACTER_ASPECT_RATIO * width) / text.length,
  );
  return characterHeight >= textHeight / 3 && characterHeight <= maxHeight;
}

/** Scores each of `SLOPES` by how well it aligns `fragment` with a neighbour on its left. */
function scoreSlopes(
  fragment: Fragment,
  neighbours: readonly Fragment[],
  textHeight: number,
): number[] {
  const leftNeighbours = neighbours.filter(other => isLeftOf(other, fragment));
  return SLOPES.map(slope => {
    let alignment = 0;
    for (const {x, y} of leftNeighbours) {
      const offset = fragment.y - y - slope * (fragment.x - x);
      const closeness = 1 - ((2 * offset) / textHeight) ** 2;
      alignment = closeness > alignment ? closeness : alignment;
    }

    return (
      alignment -
      STEEPNESS_PENALTY * Math.abs(slope) -
      (fitsFrame(fragment, slope, textHeight) ? 0 : FRAME_MISFIT_PENALTY)
    );
  });
}

function selectBetterPath(a: SlopePath, b: SlopePath): SlopePath {
  return b.score > a.score ? b : a;
}

/** Viterbi search for one slope per fragment, changing by at most one step between fragments. */
function findSlopePath(
  scoreTable: readonly number[][],
  rangeStart: number,
): SlopePath {
  let paths: SlopePath[] = SLOPES.slice(
    rangeStart,
    rangeStart + RANGE_LENGTH,
  ).map(slope => ({score: 0, slope}));
  for (const scores of scoreTable) {
    paths = paths.map((path, index, previousPaths) => {
      const adjacent = selectBetterPath(
        previousPaths[index - 1] ?? path,
        previousPaths[index + 1] ?? path,
      );
      const adjacentScore = adjacent.score - SLOPE_CHANGE_PENALTY;
      return {
        score:
          Math.max(path.score, adjacentScore) +
          (scores[rangeStart + index] ?? 0),
        slope: path.slope,
        previous: adjacentScore > path.score ? adjacent : path,
      };
    });
  }
  return paths.reduce(selectBetterPath);
}

function traceSkew(path: SlopePath): Skew {
  const slopes: number[] = [];
  for (let step = path; step.previous; step = step.previous) {
    slopes.push(step.slope);
  }
  return {
    score: path.score,
    slopes: slopes.reverse(),
    medianSlope: computeMedian(slopes),
  };
}

/** Overlapping ranges often find the same slopes. */
function removeSimilarSkews(skews: readonly Skew[]): Skew[] {
  return skews.filter(({medianSlope}, index) =>
    skews
      .slice(0, index)
      .every(
        other =>
          Math.abs(other.medianSlope - medianSlope) > MIN_SLOPE_DIFFERENCE,
      ),
  );
}

function removeSkew(
  fragments: readonly Fragment[],
  slopes: readonly number[],
): Fragment[] {
  const centreX = computeMedian(fragments.map(({x}) => x));
  return fragments
    .map((fragment, index) => ({
      ...fragment,
      y: fragment.y - (slopes[index] ?? 0) * (fragment.x - centreX),
    }))
    .sort((a, b) => a.y - b.y);
}

/**
 * Returns layouts of `fragments` (sorted by `y`), best aligned first. There are several,
 * because a slope that pairs each price with the next row's name aligns almost as well.
 */
export function listDeskewedLayouts(fragments: readonly Fragment[]): Layout[] {
  const textHeight = estimateTextHeight(fragments);
  const scoreTable = fragments.map((fragment, index) =>
    scoreSlopes(
      fragment,
      sliceAround(fragments, index, NEIGHBOUR_COUNT),
      textHeight,
    ),
  );
  const skews = RANGE_STARTS.map(rangeStart =>
    traceSkew(findSlopePath(scoreTable, rangeStart)),
  ).sort((a, b) => b.score - a.score);
  return removeSimilarSkews(skews)
    .slice(0, LAYOUT_COUNT)
    .map(({slopes, score}) => ({
      fragments: removeSkew(fragments, slopes),
      alignment: score,
    }));
}
