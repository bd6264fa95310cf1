export const activityStrings = {
  title: 'History',
  conflict: 'Two edits overlapped. Kept {{kept}}, not {{lost}}.',
} as const;
