export const linkStrings = {} as const;
