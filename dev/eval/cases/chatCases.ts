import type { EvalCase } from '../evalCase';

export const CHAT_CASES: EvalCase[] = [
  {
    message: 'Remind me to call the vet tomorrow',
    expected: [{ title: /vet/i, dueDate: '2027-01-08' }],
  },
  { message: 'Add oat milk to my list', expected: [{ title: /oat milk/i }] },
  {
    message: 'I need to finish the slides by Monday and book a train for the conference',
    expected: [{ title: /slides/i, dueDate: '2027-01-11' }, { title: /train/i }],
  },
  {
    message: 'Could you remind me to take my vitamins every day at 8pm?',
    expected: [{ title: /vitamins/i, dueDate: '2027-01-07', dueTime: '20:00', repeatUnit: 'day' }],
  },
  { message: 'pay rent on the 1st', expected: [{ title: /rent/i, dueDate: '2027-02-01' }] },
  { message: 'Lunch with Jo next Friday', expected: [{ title: /jo/i, dueDate: '2027-01-15' }] },
  {
    message: 'My library books are due back on Saturday',
    expected: [{ title: /books/i, dueDate: '2027-01-09' }],
  },
  {
    message: 'Submit the grant report by 3/4',
    expected: [{ title: /grant/i, dueDate: '2027-03-04' }],
  },
  { message: 'I should buy 3/4 inch screws at some point', expected: [{ title: /3\/4/ }] },
  {
    message: 'The tap is dripping again, so I guess a plumber is next',
    expected: [{ title: /plumber/i }],
  },
  {
    message: 'Long day. I sent the report at last, but I must email Ana the figures tomorrow.',
    expected: [{ title: /ana/i, dueDate: '2027-01-08' }],
  },
  {
    message: 'Ricordami di chiamare la nonna domani alle 18',
    expected: [{ title: /nonna/i, dueDate: '2027-01-08', dueTime: '18:00' }],
  },
];
