export function computeMedian(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

export function sliceAround<Value>(
  values: readonly Value[],
  index: number,
  radius: number,
): Value[] {
  return values.slice(Math.max(0, index - radius), index + radius + 1);
}

/** Returns the first of the highest scoring `values`, which must not be empty. */
export function findMaximum<Value>(
  values: readonly Value[],
  getScore: (value: Value) => number,
): Value {
  return values
    .map(value => ({value, score: getScore(value)}))
    .reduce((best, other) => (other.score > best.score ? other : best)).value;
}
