export const businessRecords = {};
