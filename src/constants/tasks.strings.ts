export const taskStrings = {} as const;
