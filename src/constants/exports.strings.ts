export const exportStrings = {
  group: { title: 'Export as CSV', description: 'Every expense and payment, for a spreadsheet' },
  preparing: 'Preparing your data…',
} as const;
