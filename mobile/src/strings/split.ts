function formatStepCount(stepCount: number): string {
  return stepCount === 1 ? '1 step' : `${stepCount} steps`;
}

export const splitStrings = {
  makeItSmaller: 'Make it smaller',
  title: 'Smaller steps',
  hint: 'Keep the ones that help.',
  noSteps: 'Lisa thinks this is small enough already.',
  formatAdd: (stepCount: number): string =>
    stepCount === 0 ? 'Add steps' : `Add ${formatStepCount(stepCount)}`,
  formatAdded: (stepCount: number): string => `${formatStepCount(stepCount)} added.`,
};
