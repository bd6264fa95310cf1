export const homeStrings = {
  greeting: 'Hello, {{name}}',
} as const;
