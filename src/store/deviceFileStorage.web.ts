import { clear, createStore, del, get, set } from 'idb-keyval';
import { UNKNOWN_MIME } from '@/core/attachments/fileTypes';
import type { FileStorage } from './fileStorage';

function createObjectUrlStorage(): FileStorage {
  const urlsById = new Map<string, string>();

  function revokeUrl(id: string): void {
    const url = urlsById.get(id);
    if (url) URL.revokeObjectURL(url);
    urlsById.delete(id);
  }

  return {
    async writeFile({ id }, bytes) {
      // An object URL has the app's origin. With this type it is shown in an image but never opened as a page.
      const url = urlsById.get(id) ?? URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: UNKNOWN_MIME }));
      urlsById.set(id, url);
      return url;
    },
    findUri: async ({ id }) => urlsById.get(id),
    deleteFile: async ({ id }) => revokeUrl(id),
    deleteAllFiles: async () => Array.from(urlsById.keys()).forEach(revokeUrl),
  };
}

/** In IndexedDB, because the `blob:` URL of a picked file does not survive a reload. */
export function createUploadStorage(userId: string): FileStorage {
  const database = createStore(`uploads:${userId}`, 'files');
  const objectUrls = createObjectUrlStorage();
  return {
    async writeFile(file, bytes) {
      await set(file.id, bytes, database);
      return objectUrls.writeFile(file, bytes);
    },
    async findUri(file) {
      const bytes = await get<Uint8Array>(file.id, database);
      return bytes && objectUrls.writeFile(file, bytes);
    },
    async deleteFile(file) {
      await del(file.id, database);
      await objectUrls.deleteFile(file);
    },
    async deleteAllFiles() {
      await clear(database);
      await objectUrls.deleteAllFiles();
    },
  };
}

/** In memory, so that downloads never use up the storage quota that unsent edits and uploads need. */
export function createDownloadCache(_userId: string): FileStorage {
  return createObjectUrlStorage();
}
