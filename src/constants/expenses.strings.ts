export const expenseStrings = {} as const;
