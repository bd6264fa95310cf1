export { appendFile, readFileBytes, shareFile } from './localFiles';
export { pickDocument } from './pickers';
export type { PickedFile, SharedFile } from './types';
