export const balanceStrings = {} as const;
