export const recurrenceStrings = {} as const;
