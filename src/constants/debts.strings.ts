export const debtStrings = {} as const;
