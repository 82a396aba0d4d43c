import type { EvalCase } from '../evalCase';

export const RAMBLE_CASES: EvalCase[] = [
  {
    transcript: 'call the dentist and then buy some milk',
    expected: [{ title: /dentist/i }, { title: /milk/i }],
  },
  {
    transcript:
      'Um, so, I need to renew my passport, and, uh, tomorrow I have to pay the gas bill.',
    expected: [{ title: /passport/i }, { title: /gas/i, dueDate: '2027-01-08' }],
  },
  {
    transcript: 'Email Priya the contract on Monday, no, make that Tuesday.',
    expected: [{ title: /priya/i, dueDate: '2027-01-12' }],
  },
  {
    transcript: 'Pick up the kids at three, sorry, I mean at four.',
    expected: [{ title: /kids/i, dueDate: '2027-01-07', dueTime: '16:00' }],
  },
  {
    transcript: 'Order printer ink. Actually, scratch that, we have some. Water the ferns.',
    expected: [{ title: /ferns/i }],
  },
  { transcript: 'buy eggs butter and flour', expected: [{ title: /eggs.*butter.*flour/i }] },
  {
    transcript:
      'The car needs booking in tomorrow, and there is the prescription to collect on Monday at three.',
    expected: [
      { title: /car/i, dueDate: '2027-01-08' },
      { title: /prescription/i, dueDate: '2027-01-11', dueTime: '15:00' },
    ],
  },
  {
    transcript: 'Remind me to put the bins out every Tuesday at seven pm.',
    expected: [{ title: /bins/i, dueDate: '2027-01-12', dueTime: '19:00', repeatUnit: 'week' }],
  },
  {
    transcript:
      'What a morning, the traffic was awful. I already called the bank. I still need to send the invoice by Friday.',
    expected: [{ title: /invoice/i, dueDate: '2027-01-08' }],
  },
  {
    transcript: 'Follow up with the landlord in two weeks.',
    expected: [{ title: /landlord/i, dueDate: '2027-01-21' }],
  },
  {
    transcript: 'Call May about the lease and check the Black Friday refund.',
    expected: [{ title: /may/i }, { title: /refund/i }],
  },
  {
    transcript: 'haircut on saturday at ten thirty',
    expected: [{ title: /haircut/i, dueDate: '2027-01-09', dueTime: '10:30' }],
  },
  {
    transcript:
      'Tom is going to fix the fence on Sunday, so I should buy the screws the day before.',
    expected: [{ title: /screws/i, dueDate: '2027-01-09' }],
  },
  {
    transcript: 'Text Dana, wait, not Dana, text Noor about the tickets.',
    expected: [{ title: /noor/i }],
  },
  {
    transcript: 'Mañana tengo que llamar al médico, y algún día comprar cortinas.',
    expected: [{ title: /médico/i, dueDate: '2027-01-08' }, { title: /cortinas/i }],
  },
  {
    transcript: 'Ich muss am Montag um neun Uhr die Steuererklärung abgeben.',
    expected: [{ title: /steuererklärung/i, dueDate: '2027-01-11', dueTime: '09:00' }],
  },
  {
    transcript: 'Il faut que je réserve le train samedi, non, plutôt dimanche.',
    expected: [{ title: /réserve/i, dueDate: '2027-01-10' }],
  },
  {
    transcript: '明日、図書館に本を返さないと。',
    expected: [{ title: /本/, dueDate: '2027-01-08' }],
  },
];
