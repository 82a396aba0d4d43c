export const searchStrings = {
  field: 'Search tasks',
  clear: 'Clear search',
  results: 'Search results',
  prompt: 'Find a task by its title, notes or steps.',
  noMatches: 'No task has those words.',
  noRecentMatches: 'No recent task has those words.',
};
