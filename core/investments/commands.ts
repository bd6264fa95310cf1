export const investmentCommands = {};
