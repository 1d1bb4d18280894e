export interface Score {
  /** A fraction, or null if no case can be scored. */
  value: number | null;
  /** The counts behind the value. */
  basis: string;
}

export type Scores = Record<string, Score>;

export interface Estimate {
  actual: number;
  /** Undefined for a case without a label. */
  expected: number | null | undefined;
}

export function scoreShare<Value>(values: Value[], isCounted: (value: Value) => boolean): Score {
  const count = values.filter(isCounted).length;
  return {
    value: values.length === 0 ? null : count / values.length,
    basis: `${count} of ${values.length}`,
  };
}

function listErrors(estimates: Estimate[]): { error: number; expected: number }[] {
  return estimates.flatMap(({ actual, expected }) =>
    typeof expected === 'number' ? { error: Math.abs(actual - expected), expected } : [],
  );
}

/** Returns the median of each case's absolute error relative to its expected value. */
export function scoreMedianError(estimates: Estimate[]): Score {
  const relativeErrors = listErrors(estimates)
    .filter(({ expected }) => expected > 0)
    .map(({ error, expected }) => error / expected)
    .sort((left, right) => left - right);
  const middleIndex = (relativeErrors.length - 1) / 2;
  const lower = relativeErrors[Math.floor(middleIndex)];
  const upper = relativeErrors[Math.ceil(middleIndex)];
  return {
    value: lower === undefined || upper === undefined ? null : (lower + upper) / 2,
    basis: `${relativeErrors.length} cases`,
  };
}

/** Returns the mean absolute error relative to the mean expected value. */
export function scoreMeanError(estimates: Estimate[]): Score {
  const errors = listErrors(estimates);
  const errorSum = errors.reduce((sum, { error }) => sum + error, 0);
  const expectedSum = errors.reduce((sum, { expected }) => sum + expected, 0);
  return {
    value: expectedSum === 0 ? null : errorSum / expectedSum,
    basis: `${errors.length} cases`,
  };
}

export function formatScore({ value, basis }: Score): string {
  return value === null ? 'nothing to score' : `${(value * 100).toFixed(1)} % (${basis})`;
}
