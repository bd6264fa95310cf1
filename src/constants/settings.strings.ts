export const settingsStrings = {
  title: 'Settings',
  appearance: { label: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
} as const;
