const MODULUS = 2 ** 31 - 1;

/** A Lehmer generator of numbers in (0, 1). Equal seeds give equal sequences. */
export function createRandom(seed: number): () => number {
  // The multiplication separates the first outputs of small neighboring seeds.
  let state = ((Math.imul(seed, 0x9e3779b1) >>> 0) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}
