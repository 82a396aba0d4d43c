import type { EvalCase } from '../evalCase';

export const NO_TASK_CASES: EvalCase[] = [
  { transcript: 'Testing, testing, is this thing on?', expected: [] },
  {
    transcript: 'I paid the rent yesterday and I called the dentist, so that is done.',
    expected: [],
  },
  { transcript: 'Lovely weather today.', expected: [] },
  { transcript: 'Thank you for watching.', expected: [] },
  { message: 'Thanks, that helped', expected: [] },
  { message: 'I do not need to call the bank after all', expected: [] },
  {
    theme: 'darkChat',
    blocks: ['Did you see the match on Sunday?', 'What a goal', 'Take care'],
    expected: [],
  },
  {
    theme: 'note',
    blocks: ['Winter sale\nBuy now and save\nSign up for our newsletter'],
    expected: [],
  },
];
