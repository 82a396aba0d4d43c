import { createJobContext } from '@dayfern/test/support/companion/requests';
import { expect, test } from 'vitest';
import { extractTasks } from './extractTasks';
import { normalizeImageText, normalizeTranscript } from './normalizeRecognizedText';

const context = createJobContext();

test.each([
  [
    'call the dentist and then by some milk',
    [{ title: 'Call the dentist' }, { title: 'Buy some milk' }],
  ],
  ['buy milk and eggs', [{ title: 'Buy milk and eggs' }]],
  ['um i need to pay rent i have to email jo', [{ title: 'Pay rent' }, { title: 'Email jo' }]],
  ['dentist on monday at three', [{ title: 'Dentist', dueDate: '2027-01-11', dueTime: '15:00' }]],
  [
    'pay rent and tomorrow i need to call sam',
    [
      { title: 'Pay rent', dueDate: null },
      { title: 'Call sam', dueDate: '2027-01-08' },
    ],
  ],
  [
    'Call Sam on Monday at 3pm, no, make that Tuesday',
    [{ title: 'Call Sam', dueDate: '2027-01-12', dueTime: '15:00' }],
  ],
  ['Order ink. Actually, never mind. Water the ferns.', [{ title: 'Water the ferns' }]],
  ['i have a haircut tomorrow', [{ title: 'Haircut', dueDate: '2027-01-08' }]],
  ['it was a lovely day', []],
])('extracts the tasks of the transcript "%s"', (transcript, expected) => {
  expect(extractTasks(normalizeTranscript(transcript), 'speech', context)).toMatchObject(expected);
});

test('a task keeps the words it came from', () => {
  const [task] = extractTasks('Busy day. I must pay rent tomorrow.', 'message', context);
  expect(task.sourceText).toBe('I must pay rent tomorrow');
});

test('a request after a list marker is left out of the title', () => {
  const [task] = extractTasks('- Can you book the car service?', 'document', context);
  expect(task.title).toBe('Book the car service');
});

test('in an image, unticked list items are tasks and a heading is not', () => {
  const text = normalizeImageText('Weekend jobs\n[x] Send the agenda\n[ ] Cat sitter\n« Milk');
  expect(extractTasks(text, 'document', context)).toMatchObject([
    { title: 'Cat sitter' },
    { title: 'Milk' },
  ]);
});
