export const syncStrings = {
  lastSynced: 'Last synced',
  notYet: 'Not yet',
  syncing: 'Syncing your tasks',
  syncingHint: 'You can carry on as usual.',
  offline: 'Changes are kept here and will sync when there is a connection.',
  refused: 'Sync is paused for now. Everything is safe on this device.',
  formatRejected: (rejectedCount: number): string =>
    rejectedCount === 1
      ? 'One change could not be synced. It is safe on this device.'
      : `${rejectedCount.toLocaleString()} changes could not be synced. They are safe on this device.`,
};
