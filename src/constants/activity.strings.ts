export const activityStrings = {
  title: 'History',
  conflict: 'Two edits overlapped. Kept {{kept}}, not {{lost}}.',
  attachmentAdded: '{{name}} attached a file',
  attachmentRemoved: '{{name}} removed a file',
} as const;
