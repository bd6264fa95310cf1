export const attachmentCommands = {};
