export const settlementCommands = {};
