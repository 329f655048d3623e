import {createHash} from 'node:crypto';

/** A sequence of choices that is determined by `seed`. */
export class Random {
  private index = 0;

  constructor(private seed) {}

  /** Returns an integer in [0, `limit`). */
  drawInteger(limit) {
    const hash = createHash('sha256').update(`${this.seed}:${this.index++}`);
    return hash.digest().readUInt32BE() % limit;
  }

  drawBoolean(percentage = 50) {
    return this.drawInteger(100) < percentage;
  }

  /** Returns `undefined` when `elements` is empty. */
  drawElement(elements) {
    return elements[this.drawInteger(elements.length)];
  }

  /** Returns a key of `choices` with a probability proportional to its `weight`. */
  drawWeightedKey(choices) {
    return this.drawElement(
      Object.entries(choices).flatMap(([key, {weight}]) =>
        Array(weight).fill(key),
      ),
    );
  }
}
