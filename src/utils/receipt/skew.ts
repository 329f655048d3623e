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
const LAYOUT_COUNT = 4;
const SLOPE_CHANGE_PENALTY = 0.15;
const STEEPNESS_PENALTY = 0.3;
const FRAME_OVERFLOW_PENALTY = 0.5;

interface SlopePath {
  score: number;
  slope: number;
  previous?: SlopePath;
}

/** Scores each of `SLOPES` by how well it aligns `fragment` with a neighbour on its left. */
function scoreSlopes(
  fragment: Fragment,
  neighbours: readonly Fragment[],
  textHeight: number,
): number[] {
  const leftNeighbours = neighbours.filter(other => isLeftOf(other, fragment));
  return SLOPES.map(slope => {
    const offset = leftNeighbours.reduce(
      (minimum, {x, y}) =>
        Math.min(minimum, Math.abs(fragment.y - y - slope * (fragment.x - x))),
      Infinity,
    );
    const alignment = Math.max(0, 1 - ((2 * offset) / textHeight) ** 2);
    const overflowsFrame =
      Math.abs(slope) * fragment.width > fragment.height - textHeight / 3;
    return (
      alignment -
      STEEPNESS_PENALTY * Math.abs(slope) -
      (overflowsFrame ? FRAME_OVERFLOW_PENALTY : 0)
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

function removeSkew(
  fragments: readonly Fragment[],
  path: SlopePath,
): Fragment[] {
  const centreX = computeMedian(fragments.map(({x}) => x));
  const slopes: number[] = [];
  for (let step = path; step.previous; step = step.previous) {
    slopes.push(step.slope);
  }
  slopes.reverse();
  return fragments
    .map((fragment, index) => ({
      ...fragment,
      y: fragment.y - (slopes[index] ?? 0) * (fragment.x - centreX),
    }))
    .sort((a, b) => a.y - b.y);
}

/**
 * Returns levelled copies of `fragments` (sorted by `y`), best aligned first. There are several,
 * because a slope that pairs each price with the next row's name aligns almost as well.
 */
export function listDeskewedLayouts(
  fragments: readonly Fragment[],
): Fragment[][] {
  const textHeight = estimateTextHeight(fragments);
  const scoreTable = fragments.map((fragment, index) =>
    scoreSlopes(
      fragment,
      sliceAround(fragments, index, NEIGHBOUR_COUNT),
      textHeight,
    ),
  );
  return RANGE_STARTS.map(rangeStart => findSlopePath(scoreTable, rangeStart))
    .sort((a, b) => b.score - a.score)
    .slice(0, LAYOUT_COUNT)
    .map(path => removeSkew(fragments, path));
}
