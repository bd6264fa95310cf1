export const investmentTables = {};
