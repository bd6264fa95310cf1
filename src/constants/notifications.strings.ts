export const notificationStrings = {} as const;
