import { Mutex } from 'async-mutex';
import isMatch from 'lodash/isMatch';
import noop from 'lodash/noop';
import { getParentRecordType, type Attachment } from '@/core/attachments/records';
import { MINUTE_MS } from '@/core/dates';
import { attachmentStrings } from '@/src/constants/attachments.strings';
import type { FileStorage } from '@/src/store/fileStorage';
import type { Upload, UploadQueue } from '@/src/store/uploadQueue';
import { ApiError, NetworkError } from './apiClient';
import { appendFile, readFileBytes } from './files/localFiles';
import type { UserRuntime } from './runtime';

/** Allows 10 MB at about 300 kbit/s. */
export const FILE_TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** Sends queued files one at a time. It runs beside the sync cycle, so a slow upload never delays an edit. */
export class UploadService {
  private readonly mutex = new Mutex();
  private readonly failuresById = new Map<string, { failureCount: number; retryAt: number }>();
  private onRefusal: (upload: Upload) => void = noop;
  private unsubscribeFromSync: (() => void) | undefined;

  constructor(
    private readonly runtime: UserRuntime,
    private readonly queue: UploadQueue,
    private readonly downloadCache: FileStorage,
    private readonly getTime: () => number
  ) {}

  /** Sends the queue after every successful sync cycle, which is when a connection or a parent may have appeared. */
  startSending(onRefusal: (upload: Upload) => void): void {
    this.onRefusal = onRefusal;
    this.unsubscribeFromSync = this.runtime.sync.state.subscribe(({ isOffline, progress }) => {
      if (!isOffline && progress === null && !this.mutex.isLocked()) this.sendUploads().catch(console.error);
    });
  }

  /** After this call, the reply to an upload still in flight is ignored. */
  stopSending(): void {
    this.unsubscribeFromSync?.();
    this.unsubscribeFromSync = undefined;
  }

  /** Makes one attempt at every upload that is ready. A failure of one does not affect the others. */
  sendUploads(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const { id } of this.queue.listUploads()) {
        // The user may have discarded this upload while an earlier one was being sent.
        const upload = this.queue.findUpload(id);
        if (!upload || this.isStopped()) continue;
        if (!this.findAttachment(id) && this.isReady(upload)) {
          await this.sendUpload(upload).catch((error: unknown) => this.recordFailure(upload, error));
        }
        await this.removeIfPulled(upload);
      }
    });
  }

  async retryUpload(id: string): Promise<void> {
    this.failuresById.delete(id);
    await this.queue.setRefusalMessage(id, null);
    this.runtime.sync.scheduleSync(0);
  }

  private isStopped(): boolean {
    return this.unsubscribeFromSync === undefined;
  }

  private findAttachment(id: string): Attachment | undefined {
    return this.runtime.replica.database.view.get('attachment', id);
  }

  private isReady(upload: Upload): boolean {
    const retryAt = this.failuresById.get(upload.id)?.retryAt ?? 0;
    return upload.refusalMessage === null && retryAt <= this.getTime() && !this.isWaitingForParent(upload);
  }

  /** A parent whose creation was refused still counts, because the user can retry that edit. */
  private isWaitingForParent({ parentType, parentId }: Upload): boolean {
    const { database, state } = this.runtime.replica;
    const type = getParentRecordType(parentType);
    if (database.view.get(type, parentId)) return database.isPending(type, parentId);
    const { pendingCount, refusedEntries } = state.getState();
    return pendingCount > 0 || refusedEntries.some(({ mutation }) => isMatch(mutation, { input: { id: parentId } }));
  }

  private async sendUpload(upload: Upload): Promise<void> {
    const { api, replica, sync } = this.runtime;
    const uri = await this.queue.findFileUri(upload);
    if (!uri) {
      // If another browser tab has sent or discarded the file, its entry is gone too.
      await this.queue.loadUploads();
      return this.refuseUpload(upload, attachmentStrings.missingFile);
    }

    const body = new FormData();
    for (const field of ['id', 'parentType', 'parentId', 'fileName'] as const) body.append(field, upload[field]);
    await appendFile(body, { ...upload, uri });
    await api.requestJson('/attachments', { body, timeoutMs: FILE_TRANSFER_TIMEOUT_MS });
    if (this.isStopped()) return;

    const wasDiscardedInFlight = !this.queue.findUpload(upload.id);
    if (wasDiscardedInFlight) await replica.dispatch({ type: 'attachment.delete', input: { id: upload.id } });
    await sync.syncNow();
  }

  /** An upload stays queued until its record is pulled, so the file is listed without interruption. */
  private async removeIfPulled(upload: Upload): Promise<void> {
    const attachment = this.findAttachment(upload.id);
    if (!attachment || this.isStopped()) return;
    // If the copy fails, the file is downloaded when it is next shown.
    await this.copyToDownloadCache(attachment).catch(noop);
    await this.queue.removeUpload(upload.id);
  }

  private async copyToDownloadCache(attachment: Attachment): Promise<void> {
    const uri = await this.queue.findFileUri(attachment);
    if (uri) await this.downloadCache.writeFile(attachment, await readFileBytes(uri));
  }

  private async recordFailure(upload: Upload, error: unknown): Promise<void> {
    if (isRefusal(error)) return this.refuseUpload(upload, error.message);
    if (!(error instanceof ApiError || error instanceof NetworkError)) console.error(error);
    const failureCount = this.failuresById.get(upload.id)?.failureCount ?? 0;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    this.failuresById.set(upload.id, { failureCount: failureCount + 1, retryAt: this.getTime() + delayMs });
  }

  private async refuseUpload(upload: Upload, refusalMessage: string): Promise<void> {
    if (this.isStopped() || !this.queue.findUpload(upload.id)) return;
    await this.queue.setRefusalMessage(upload.id, refusalMessage);
    this.onRefusal({ ...upload, refusalMessage });
  }
}
