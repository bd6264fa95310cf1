import { v4 as createUuid } from 'uuid';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator. The same seed gives the same sequence on every machine. */
export class SeededRandom {
  private state;

  constructor(seed) {
    this.state = (Math.abs(seed) % (MODULUS - 1)) + 1;
    // The first outputs of a small seed are close to zero.
    for (let count = 0; count < 3; count++) this.nextFraction();
  }

  nextFraction() {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return (this.state - 1) / (MODULUS - 1);
  }

  /** Both bounds are inclusive. */
  nextInteger(min, max) {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability = 0.5) {
    return this.nextFraction() < probability;
  }

  nextId() {
    return createUuid({ random: Uint8Array.from({ length: 16 }, () => this.nextInteger(0, 255)) });
  }

  /** Returns undefined for an empty list. */
  pickItem(items) {
    return items[this.nextInteger(0, items.length - 1)];
  }
}
