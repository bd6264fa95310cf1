export const taskCommands = {};
