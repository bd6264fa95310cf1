export const businessStrings = {} as const;
