/**
 * A long computation that yields its progress, from 0 to 1, after each small unit of work. The app
 * runs it in time slices, so that the screen stays responsive.
 */
export type Job<Result> = Generator<number, Result, void>;

export function runJob<Result>(job: Job<Result>): Result {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}

/** Runs `job` as the part of a larger job whose progress goes from `start` to `end`. */
export function* scaleProgress<Result>(job: Job<Result>, start: number, end: number): Job<Result> {
  let step = job.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = job.next();
  }
  return step.value;
}

/** Maps `items` one at a time and omits null results. */
export function* mapItems<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result | null,
): Job<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const result = mapItem(item, index);
    if (result !== null) results.push(result);
    yield (index + 1) / items.length;
  }
  return results;
}
