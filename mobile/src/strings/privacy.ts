/** docs/privacy.md states the same facts in full. Change both together. */
export const privacyStrings = {
  title: 'Privacy',
  summary: 'Your tasks are yours. Dayfern has no adverts, no analytics and no tracking.',
  sections: [
    {
      title: 'On this device',
      paragraphs: [
        'Everything you write is saved here first, and is part of your phone’s own backup. Your chat with Lisa is saved only here.',
        'A recording or an image is kept until you save or discard its tasks.',
      ],
    },
    {
      title: 'When you ask Lisa',
      paragraphs: [
        'Nothing is sent to Lisa until you allow it, and then only when you ask for her help.',
        'Your recording, image or recent messages go through our server to an AI service, with the titles, notes and dates of related tasks, her tone and your local time. What she remembers goes too, if memory is on. Your email and list names never do.',
        'Our server keeps none of this. It keeps your time zone and counts your uses for the daily limits.',
      ],
    },
    {
      title: 'If you add an email',
      paragraphs: [
        'Your email, tasks, lists, reviews, settings and what Lisa remembers are stored with Google Firebase, so that your other devices have them. No other account can read them.',
        'We email you only sign-in codes, and a note if your address changes.',
      ],
    },
    {
      title: 'If you buy Plus',
      paragraphs: [
        'The store handles your payment. We check its receipt and keep a record of the purchase and when it ends.',
      ],
    },
    {
      title: 'Your choices',
      paragraphs: [
        'In Settings you can withdraw Lisa’s permission, delete what she remembers and export a backup.',
        'A deleted task is erased after 30 days. Delete account erases your data from our server and from this device.',
      ],
    },
  ],
};
