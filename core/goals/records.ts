export const goalRecords = {};
