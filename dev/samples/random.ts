/** Returns a seeded generator of numbers from 0 up to 1 (Park–Miller). `seed` is a positive integer. */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed % modulus;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

export interface Sampler {
  /** Returns an integer from 0 up to `count`. */
  pickInteger(count: number): number;
  /** Returns true with `probability`. */
  pickBoolean(probability: number): boolean;
  /** Returns an item, earlier ones more often. */
  pickFrequent<Item>(items: readonly Item[]): Item;
}

export function createSampler(seed: number): Sampler {
  const getRandom = createSeededRandom(seed);
  return {
    pickInteger: (count) => Math.floor(getRandom() * count),
    pickBoolean: (probability) => getRandom() < probability,
    pickFrequent: (items) => getItemAt(items, Math.floor(getRandom() ** 2 * items.length)),
  };
}

/** Returns the item at `index`, wrapping around the end of `items`. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`items must not be empty, received index=${index}`);
  return item;
}
