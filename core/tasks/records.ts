export const taskRecords = {};
