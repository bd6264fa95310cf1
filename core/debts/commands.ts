export const debtCommands = {};
