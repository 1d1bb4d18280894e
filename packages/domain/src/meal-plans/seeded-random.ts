// The constants of the Park-Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns an integer from 0 to `bound` - 1. */
export type DrawInteger = (bound: number) => number;

export function createRandomSource(seed: number): DrawInteger {
  let state = (seed % (MODULUS - 1)) + 1;
  return (bound) => {
    state = (state * MULTIPLIER) % MODULUS;
    return state % bound;
  };
}

/** Yields `values` in random order, and draws only as many as the caller reads. */
export function* drawValues<Value>(
  values: readonly Value[],
  drawInteger: DrawInteger,
): Generator<Value> {
  const remainingValues = [...values];
  while (remainingValues.length > 0) {
    yield* remainingValues.splice(drawInteger(remainingValues.length), 1);
  }
}
