export const recurrenceStrings = {
  title: 'Repeating entries',
  groupTitle: 'Repeating expenses',
  repeat: 'Repeat',
  never: 'Never',
  frequencies: { weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' },
} as const;
