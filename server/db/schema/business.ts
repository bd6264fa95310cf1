export const businessTables = {};
