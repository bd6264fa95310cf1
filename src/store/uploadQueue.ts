import { Mutex } from 'async-mutex';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { parseJson } from '@/core/parseJson';
import { attachmentSchema } from '@/core/attachments/records';
import type { FileIdentity, FileStorage } from './fileStorage';
import { listKeys, removeKeys, type KeyValueStorage } from './keyValueStorage';
import { StorageFullError } from './replica';

const UPLOAD_FORMAT_VERSION = 1;

const uploadSchema = attachmentSchema
  .pick({ id: true, parentType: true, parentId: true, fileName: true, mime: true, sizeBytes: true })
  .extend({
    formatVersion: z.literal(UPLOAD_FORMAT_VERSION),
    queuedAt: z.number(),
    /** Set once the server has refused the file. It is then kept until the user retries or discards it. */
    refusalMessage: z.string().nullable(),
  });
/** A file that has not reached the server. Its `id` becomes the id of the attachment. */
export type Upload = z.infer<typeof uploadSchema>;
export type NewUpload = Omit<Upload, 'formatVersion' | 'refusalMessage'>;

/** A user's unsent files. Bytes are written before their entry and deleted after it, so an entry has its bytes. */
export class UploadQueue {
  /** `uploads` is in queue order. */
  readonly state = createStore<{ uploads: readonly Upload[] }>(() => ({ uploads: [] }));
  private readonly mutex = new Mutex();
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly files: FileStorage,
    userId: string
  ) {
    this.prefix = `upload:${userId}:`;
  }

  listUploads(): readonly Upload[] {
    return this.state.getState().uploads;
  }

  findUpload(id: string): Upload | undefined {
    return this.listUploads().find((upload) => upload.id === id);
  }

  async findFileUri(file: FileIdentity): Promise<string | undefined> {
    const upload = this.findUpload(file.id);
    return upload && this.files.findUri(upload);
  }

  /** Reads the stored entries, which another browser tab may have changed. */
  loadUploads(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const keys = await listKeys(this.storage, this.prefix);
      const values = await Promise.all(keys.map((key) => this.storage.getItem(key)));
      this.publishUploads(values.flatMap((value) => parseJson(uploadSchema, value) ?? []));
    });
  }

  /** Resolves once the upload is stored durably. */
  addUpload(fields: NewUpload, bytes: Uint8Array): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.files.writeFile(fields, bytes);
        await this.saveEntry({ ...fields, formatVersion: UPLOAD_FORMAT_VERSION, refusalMessage: null });
      } catch (cause) {
        await this.files.deleteFile(fields);
        throw new StorageFullError(`upload ${fields.id} could not be written`, { cause });
      }
    });
  }

  setRefusalMessage(id: string, refusalMessage: string | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const upload = this.findUpload(id);
      if (upload) await this.saveEntry({ ...upload, refusalMessage });
    });
  }

  removeUpload(id: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const upload = this.findUpload(id);
      if (!upload) return;
      await removeKeys(this.storage, [this.prefix + id]);
      this.publishUploads(this.listUploads().filter((other) => other !== upload));
      await this.files.deleteFile(upload);
    });
  }

  clearStorage(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await removeKeys(this.storage, await listKeys(this.storage, this.prefix));
      this.publishUploads([]);
      await this.files.deleteAllFiles();
    });
  }

  private async saveEntry(upload: Upload): Promise<void> {
    await this.storage.setItem(this.prefix + upload.id, JSON.stringify(upload));
    this.publishUploads([...this.listUploads().filter(({ id }) => id !== upload.id), upload]);
  }

  private publishUploads(uploads: readonly Upload[]): void {
    this.state.setState({ uploads: sortBy(uploads, 'queuedAt') });
  }
}
