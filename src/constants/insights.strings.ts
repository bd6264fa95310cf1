export const insightStrings = {} as const;
