export const investmentStrings = {} as const;
