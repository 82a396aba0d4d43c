const DEFAULT_SEED = 1;

/** fast-check parameters. PROPERTY_RUNS and PROPERTY_SEED override the defaults. */
export function getPropertyParameters(defaultRunCount) {
  return {
    numRuns: Number(process.env.PROPERTY_RUNS ?? defaultRunCount),
    seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED),
    endOnFailure: true,
  };
}

/** Test options that lift the timeout when PROPERTY_RUNS is set. */
export const PROPERTY_TEST_OPTIONS = process.env.PROPERTY_RUNS ? { timeout: 0 } : {};
