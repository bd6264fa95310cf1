export const taskTables = {};
