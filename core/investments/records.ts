export const investmentRecords = {};
