import type { Candidate } from '@dayfern/core/domain/candidate';
import type { ExpectedTask } from './evalCase';

export type Score = {
  expectedCount: number;
  foundCount: number;
  /** Candidates that match no expected task. */
  inventedCount: number;
  /** Found tasks whose day, time and repeat are all as expected. */
  correctDateCount: number;
};

function hasExpectedDate(candidate: Candidate, expected: ExpectedTask): boolean {
  return (
    candidate.dueDate === (expected.dueDate ?? null) &&
    candidate.dueTime === (expected.dueTime ?? null) &&
    candidate.repeat?.unit === expected.repeatUnit
  );
}

/** A candidate matches at most one expected task, so two tasks merged into one score once. */
export function scoreCandidates(
  candidates: readonly Candidate[],
  expectedTasks: readonly ExpectedTask[],
): Score {
  const unmatchedCandidates = new Set(candidates);
  let correctDateCount = 0;
  for (const expected of expectedTasks) {
    const match = [...unmatchedCandidates].find(({ title }) => expected.title.test(title));
    if (!match) continue;
    unmatchedCandidates.delete(match);
    if (hasExpectedDate(match, expected)) correctDateCount += 1;
  }
  return {
    expectedCount: expectedTasks.length,
    foundCount: candidates.length - unmatchedCandidates.size,
    inventedCount: unmatchedCandidates.size,
    correctDateCount,
  };
}
