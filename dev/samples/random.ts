/** Returns a seeded generator of numbers from 0 up to 1 (Park–Miller). `seed` is a positive integer. */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed % modulus;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}
