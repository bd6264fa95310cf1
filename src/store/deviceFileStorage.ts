import { Directory, File, Paths } from 'expo-file-system';
import { getStorageName, type FileIdentity, type FileStorage } from './fileStorage';

function createDirectoryStorage(directory: Directory): FileStorage {
  const getFile = (identity: FileIdentity): File => new File(directory, getStorageName(identity));
  return {
    async writeFile(identity, bytes) {
      const file = getFile(identity);
      file.create({ intermediates: true, overwrite: true });
      try {
        file.write(bytes);
      } catch (error) {
        // `findUri` must not return a truncated file.
        file.delete();
        throw error;
      }
      return file.uri;
    },
    async findUri(identity) {
      const file = getFile(identity);
      return file.exists ? file.uri : undefined;
    },
    async deleteFile(identity) {
      const file = getFile(identity);
      if (file.exists) file.delete();
    },
    async deleteAllFiles() {
      if (directory.exists) directory.delete();
    },
  };
}

/** In the documents directory, which the system never clears. */
export function createUploadStorage(userId: string): FileStorage {
  return createDirectoryStorage(new Directory(Paths.document, 'uploads', userId));
}

/** In the cache directory, which the system clears when it needs space. */
export function createDownloadCache(userId: string): FileStorage {
  return createDirectoryStorage(new Directory(Paths.cache, 'attachments', userId));
}
