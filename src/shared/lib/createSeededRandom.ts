const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a Park-Miller generator of numbers in (0, 1). `seed` must be positive. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
