export const recurrenceRecords = {};
