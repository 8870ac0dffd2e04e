/** A seeded generator of numbers in 0 < n < 1. `seed` must be a positive integer. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}
