export const importRecords = {};
