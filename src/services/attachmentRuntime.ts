import type { AttachmentParent } from '@/core/attachments/records';
import { createDownloadCache, createUploadStorage } from '@/src/store/deviceFileStorage';
import type { FileIdentity } from '@/src/store/fileStorage';
import { UploadQueue } from '@/src/store/uploadQueue';
import { deleteSharedFiles, readFileBytes } from './files/localFiles';
import type { PickedFile } from './files/types';
import type { AppRuntime, UserRuntime } from './runtime';
import { FILE_TRANSFER_TIMEOUT_MS, UploadService } from './uploadService';

/** The file services of one signed-in user. */
export interface AttachmentRuntime {
  queue: UploadQueue;
  uploader: UploadService;
  /** Copies `file` to durable storage and schedules its upload. */
  queueUpload: (parent: AttachmentParent, file: PickedFile & FileIdentity) => Promise<void>;
  /** Resolves to a local URI of an upload or an attachment, downloading it if this device has no copy. */
  loadFileUri: (file: FileIdentity) => Promise<string>;
  /** Sends what it can within `timeoutMs`, and resolves to the number of uploads that remain. */
  flushUploads: (timeoutMs: number) => Promise<number>;
  /** Stops sending and deletes the unsent uploads. */
  discardUploads: () => Promise<void>;
  /** Deletes every local copy except the unsent uploads. */
  clearCache: () => Promise<void>;
}

export function createAttachmentRuntime(
  { storage, getDeviceTime }: AppRuntime,
  userRuntime: UserRuntime
): AttachmentRuntime {
  const { userId, api, sync } = userRuntime;
  const queue = new UploadQueue(storage, createUploadStorage(userId), userId);
  const downloadCache = createDownloadCache(userId);
  const uploader = new UploadService(userRuntime, queue, downloadCache, getDeviceTime);

  return {
    queue,
    uploader,

    async queueUpload(parent, { uri, ...file }) {
      await queue.addUpload({ ...file, ...parent, queuedAt: getDeviceTime() }, await readFileBytes(uri));
      sync.scheduleSync(0);
    },

    async loadFileUri(file) {
      const localUri = (await downloadCache.findUri(file)) ?? (await queue.findFileUri(file));
      if (localUri) return localUri;
      const bytes = await api.requestBytes(`/attachments/${file.id}`, { timeoutMs: FILE_TRANSFER_TIMEOUT_MS });
      return downloadCache.writeFile(file, new Uint8Array(bytes));
    },

    async flushUploads(timeoutMs) {
      await queue.loadUploads();
      let timer: ReturnType<typeof setTimeout> | undefined;
      const timeout = new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)));
      await Promise.race([uploader.sendUploads(), timeout]).finally(() => clearTimeout(timer));
      return queue.listUploads().length;
    },

    discardUploads() {
      uploader.stopSending();
      return queue.clearStorage();
    },

    async clearCache() {
      await downloadCache.deleteAllFiles();
      deleteSharedFiles();
    },
  };
}
