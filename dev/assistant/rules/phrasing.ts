const MAX_NAMED_TASK_COUNT = 3;

const listFormat = new Intl.ListFormat('en-GB');

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Such as `“Call Sam”, “Pay rent” and “Buy milk”`. Further tasks are summarized, not counted. */
export function formatTitles(tasks: readonly { title: string }[]): string {
  const titles = tasks.slice(0, MAX_NAMED_TASK_COUNT).map(({ title }) => `“${title}”`);
  return listFormat.format(tasks.length > titles.length ? [...titles, 'more'] : titles);
}
