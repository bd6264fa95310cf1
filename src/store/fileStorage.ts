import { getFileExtension } from '@/core/attachments/fileTypes';

export interface FileIdentity {
  id: string;
  mime: string;
}

/** Holds the bytes of one user's files, which are too large for AsyncStorage. */
export interface FileStorage {
  /** Resolves to the URI of the stored file. */
  writeFile(file: FileIdentity, bytes: Uint8Array): Promise<string>;
  /** A URI is valid only until the app restarts, so it must not be stored. */
  findUri(file: FileIdentity): Promise<string | undefined>;
  deleteFile(file: FileIdentity): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

/** iOS does not load a local image whose path has no extension. */
export function getStorageName({ id, mime }: FileIdentity): string {
  return `${id}.${getFileExtension(mime)}`;
}
