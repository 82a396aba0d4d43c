import { createRepeat } from '@dayfern/core/logic/repeats/createRepeat';

/** The day of THURSDAY_MORNING and THURSDAY_EVENING. */
const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';
export const SEED_TIME = Date.parse(`${TODAY}T08:30:00-05:00`);

function createSteps(...titles) {
  return titles.map((title, order) => ({ id: `step${order}`, title, done: order === 0, order }));
}

function createCandidate(title, sourceText, dueDate = null, dueTime = null) {
  return { title, sourceText, dueDate, dueTime, repeat: null };
}

export const TYPICAL_DATA = {
  lists: ['Home', 'Work', 'Errands', 'Someday'],
  tasks: [
    { title: 'Call the dentist', dueDate: TODAY, dueTime: '09:30', listIndex: 0 },
    {
      title: 'Send the quarterly report',
      notes: 'Priya has the December figures.',
      dueDate: TODAY,
      priority: 'high',
      steps: createSteps('Collect the figures', 'Write the summary'),
      listIndex: 1,
    },
    { title: 'Return library books', dueDate: '2027-01-05' },
    { title: 'Buy milk', dueDate: TODAY },
    { title: 'Water the ferns', dueDate: TODAY, completedAt: SEED_TIME },
    { title: 'Pay rent', dueDate: TOMORROW, repeat: createRepeat({ unit: 'month' }, TOMORROW) },
    { title: 'Book train tickets', dueDate: TOMORROW, movedFrom: TODAY, movedAt: SEED_TIME },
    { title: 'Lunch with Sam', dueDate: '2027-01-09', dueTime: '12:30' },
    { title: 'Plan the workshop', dueDate: '2027-01-11', listIndex: 1 },
    { title: 'Renew the passport', dueDate: '2027-02-15', listIndex: 2 },
    { title: 'Fix the garden gate', listIndex: 0 },
    { title: 'Find a piano teacher' },
    { title: 'Order printer ink', deletedAt: SEED_TIME },
  ],
  memoryItems: ['Keeps Fridays free of meetings.', 'Walks the dog at noon.'],
  reviewNote: 'You cleared the small things and made a start on the report. The rest can wait.',
  chat: {
    message: 'I keep putting off the tax form. I think better in the morning.',
    reply: 'That one is heavy. Would a small first step tomorrow morning help?',
    task: createCandidate('Find last year’s tax return', '', TOMORROW, '09:00'),
    memoryText: 'Thinks better in the morning.',
  },
  candidates: [
    createCandidate('Book the car service', 'the car needs booking in tomorrow', TOMORROW),
    createCandidate(
      'Pick up the prescription',
      'chemist on Monday at three',
      '2027-01-11',
      '15:00',
    ),
    createCandidate('Look at new curtains', 'maybe look at curtains'),
  ],
};

const LONG_TITLE = 'Ask the council about the parking permit, the bins and the street light. '
  .repeat(3)
  .slice(0, 200);
const UNBROKEN_TITLE = `https://example.com/${'booking'.repeat(12)}`;
const EMOJI_TITLE = '🎂 Cake for Zoë 👨‍👩‍👧‍👦🎈';
const RTL_TITLE = 'اتصل بطبيب الأسنان قبل الساعة 5';
const EDGE_CASE_TITLES = [RTL_TITLE, LONG_TITLE, EMOJI_TITLE, UNBROKEN_TITLE];

const CROWDED_TASK_FIELDS = [
  {
    dueDate: TODAY,
    dueTime: '23:30',
    reminderAt: `${TODAY}T23:00`,
    repeat: createRepeat({ unit: 'week', interval: 2, weekdays: [1, 2, 4, 6] }, TODAY),
    priority: 'high',
    steps: createSteps(...EDGE_CASE_TITLES),
    listIndex: 4,
  },
  { dueDate: '2026-12-20', moveCount: 4 },
  { dueDate: '2027-01-02', listIndex: 0 },
  { dueDate: '2028-03-01' },
  { completedAt: SEED_TIME },
  { deletedAt: SEED_TIME },
  {},
];

export const CROWDED_DATA = {
  lists: [...TYPICAL_DATA.lists, 'Things to sort out before the house move', 'קניות', '🌿 Garden'],
  tasks: [
    {
      title: `Send the quarterly report, ${LONG_TITLE}`.slice(0, 200),
      notes: EDGE_CASE_TITLES.toReversed().join('\n'),
      dueDate: TODAY,
      steps: createSteps(...EDGE_CASE_TITLES),
      listIndex: 4,
    },
    ...CROWDED_TASK_FIELDS.flatMap((fields) =>
      EDGE_CASE_TITLES.map((title) => ({ title, ...fields })),
    ),
    ...TYPICAL_DATA.tasks.slice(2),
  ],
  memoryItems: EDGE_CASE_TITLES,
  reviewNote: EDGE_CASE_TITLES.toReversed().join('\n'),
  chat: {
    message: `${EMOJI_TITLE} ${UNBROKEN_TITLE}`,
    reply: RTL_TITLE,
    task: createCandidate(LONG_TITLE, UNBROKEN_TITLE, '2028-03-01', '23:30'),
    memoryText: RTL_TITLE,
  },
  candidates: EDGE_CASE_TITLES.map((title) => createCandidate(title, LONG_TITLE, '2028-03-01')),
};

/** They cause the reminder offer on Today and the move prompt in a review. */
export const OFFER_TASKS = [
  { title: 'Put the bins out', dueDate: TODAY, reminderAt: `${TODAY}T21:00`, source: 'typed' },
  { title: 'File the tax return', dueDate: TODAY, moveCount: 4, source: 'typed' },
];

export const UNFINISHED_JOBS = [
  { kind: 'voice', status: 'failed', error: 'timeout', localFileUri: 'recording.webm' },
  { kind: 'image', status: 'queued', error: 'plusRequired' },
  {
    kind: 'text',
    status: 'review',
    error: 'textTruncated',
    candidates: [{ ...createCandidate('Pack the tent', ''), isSelected: true }],
  },
];
