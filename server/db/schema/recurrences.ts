export const recurrenceTables = {};
