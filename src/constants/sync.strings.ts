export const syncStrings = {
  pending: 'Pending sync',
  offline: 'You are offline. Changes are kept on this device.',
  offlineWithPending_one: 'You are offline. {{count}} change is waiting.',
  offlineWithPending_other: 'You are offline. {{count}} changes are waiting.',
  storageFull: 'Device storage is full. The next start needs a connection.',
  repeatedFailure: 'The server kept failing on this change',
  refusedBanner_one: '{{message}} · {{count}} unsaved change',
  refusedBanner_other: '{{message}} · {{count}} unsaved changes',
  review: 'Review',
  firstSync: {
    title: 'Getting your records',
    offlineTitle: 'A connection is needed',
    offlineMessage: 'Your records are not on this device yet. Tallykin keeps trying to reach the server.',
  },
  unsaved: {
    title: 'Unsaved changes',
    emptyTitle: 'Everything is saved',
    emptyMessage: 'If the server turns a change down, what you entered is kept here.',
    discard: 'Discard',
    discardTitle: 'Discard this change?',
  },
} as const;
