import type { EvalCase } from '../evalCase';

export const SCREENSHOT_CASES: EvalCase[] = [
  {
    theme: 'note',
    blocks: ['call dentist, pay rent'],
    expected: [{ title: /dentist/i }, { title: /rent/i }],
  },
  {
    theme: 'note',
    blocks: ['Before the trip\n- Renew travel insurance\n- Cat sitter\n- Print boarding passes'],
    expected: [{ title: /insurance/i }, { title: /cat/i }, { title: /boarding/i }],
  },
  {
    theme: 'note',
    blocks: ['[x] Send the agenda\n[ ] Book a meeting room\n[ ] Order sandwiches'],
    expected: [{ title: /room/i }, { title: /sandwiches/i }],
  },
  {
    theme: 'note',
    blocks: ['Northfield Water\nAmount owed: $48.20\nPayment is due by January 20.'],
    expected: [{ title: /water|48/i, dueDate: '2027-01-20' }],
  },
  {
    theme: 'note',
    blocks: ['Your eye test is confirmed for\nJanuary 14 at 2:30 pm.'],
    expected: [{ title: /eye/i, dueDate: '2027-01-14', dueTime: '14:30' }],
  },
  {
    theme: 'note',
    blocks: [
      'Dear parents,\nPlease return the consent form\nby Monday.\nKind regards, the school office',
    ],
    expected: [{ title: /form/i, dueDate: '2027-01-11' }],
  },
  {
    theme: 'note',
    blocks: ['Pendientes\n- Pagar la luz el lunes\n- Comprar pan'],
    expected: [{ title: /luz/i, dueDate: '2027-01-11' }, { title: /pan/i }],
  },
  {
    theme: 'darkChat',
    blocks: ['Can you pick up the parcel from\nthe post office tomorrow?', 'Of course'],
    expected: [{ title: /parcel/i, dueDate: '2027-01-08' }],
  },
  {
    theme: 'darkChat',
    blocks: ['That was such a good evening', 'It was. I will send you the photos'],
    expected: [{ title: /photos/i }],
  },
  {
    theme: 'darkChat',
    blocks: ['Could you feed the cat on Saturday?', 'Yes', 'Sorry, Sunday, not Saturday'],
    expected: [{ title: /cat/i, dueDate: '2027-01-10' }],
  },
  {
    theme: 'lightChat',
    blocks: ['I will book the table', 'Lovely, I will buy the cake'],
    expected: [{ title: /cake/i }],
  },
  {
    theme: 'lightChat',
    blocks: ['We are out of coffee', 'I will get some on the way home'],
    expected: [{ title: /coffee/i }],
  },
  {
    theme: 'lightChat',
    blocks: ['Don’t forget to call Gran\ntomorrow at 6pm', 'Thanks for the reminder'],
    expected: [{ title: /gran/i, dueDate: '2027-01-08', dueTime: '18:00' }],
  },
  {
    theme: 'lightChat',
    blocks: ['Please sign the lease and\nsend me a copy', 'Will do'],
    expected: [{ title: /sign/i }, { title: /copy/i }],
  },
];
