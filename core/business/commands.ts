export const businessCommands = {};
