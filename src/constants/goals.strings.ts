export const goalStrings = {} as const;
