export const accountCommands = {};
