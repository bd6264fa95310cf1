export const recurrenceCommands = {};
