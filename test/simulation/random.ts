import { createHash } from 'node:crypto';

/** A repeatable sequence of random choices. Equal values of `seed` give equal sequences. */
export function createRandom(seed: string) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUIntBE(0, 6) / 2 ** 48;
  }

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    /** A multiple of `unit`. Every order of magnitude is equally likely. */
    drawAmount: (min: number, max: number, unit = 1) =>
      Math.round((min * (max / min) ** drawFraction()) / unit) * unit,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)],
  };
}
