import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { useStore } from 'zustand';
import { canDeleteAttachment } from '@/core/attachments/permissions';
import {
  hasParent,
  type Attachment,
  type AttachmentParent,
  type AttachmentParentType,
} from '@/core/attachments/records';
import { readFileBytes, shareFile } from '@/src/services/files';
import type { Upload } from '@/src/store/uploadQueue';
import type { DraftFile } from '@/src/validation/attachments';
import { useAttachmentRuntime } from './useAttachmentRuntime';
import { useCommand } from './useCommand';
import { useUserId } from './useCurrentUser';
import { useRecordView } from './useRecordView';
import { describeError, showErrorToast, showToast } from './useToast';

export type { Upload };

/** A draft, an upload or an attachment. Only a draft has a `uri`. */
export type ViewableFile = Pick<Attachment, 'id' | 'fileName' | 'mime' | 'sizeBytes'> & { uri?: string };

/** A file of a saved record. */
export interface AttachedFile extends ViewableFile, AttachmentParent, Pick<Upload, 'refusalMessage'> {
  status: 'stored' | 'waiting' | 'refused';
  canRemove: boolean;
}

function useQueuedFiles(): AttachedFile[] {
  const uploads = useStore(useAttachmentRuntime().queue.state, (state) => state.uploads);
  return uploads.map((upload) => ({
    ...upload,
    status: upload.refusalMessage === null ? 'waiting' : 'refused',
    canRemove: true,
  }));
}

/** The stored files of a record, oldest first, followed by those that have not reached the server. */
export function useAttachedFiles(parent: AttachmentParent): AttachedFile[] {
  const userId = useUserId();
  const view = useRecordView('attachment', 'membership', 'debt');
  const queuedFiles = useQueuedFiles();
  const storedFiles = sortBy(view.list('attachment', 'parentId', parent.parentId), 'createdAt').map(
    (attachment): AttachedFile => {
      const member = view.list('membership', 'userId', userId).find(({ teamId }) => teamId === attachment.teamId);
      const canRemove = canDeleteAttachment(attachment, { userId, member, debt: view.get('debt', attachment.debtId) });
      return { ...attachment, status: 'stored', refusalMessage: null, canRemove };
    }
  );
  return unionBy(storedFiles, queuedFiles, 'id').filter((file) => hasParent(file, parent));
}

export function useAttachmentCount(parent: AttachmentParent): number {
  return useAttachedFiles(parent).length;
}

export function useRefusedUploads(): AttachedFile[] {
  return useQueuedFiles().filter(({ status }) => status === 'refused');
}

interface UploadActions {
  /** Call after the parent's command. It never rejects, because the parent is saved: a failure is shown as a toast. */
  queueUploads: (parentType: AttachmentParentType, parentId: string, files: readonly DraftFile[]) => Promise<void>;
  retryUpload: (file: AttachedFile) => Promise<void>;
  removeFile: (file: AttachedFile) => Promise<void>;
}

export function useUploads(): UploadActions {
  const { queue, uploader, queueUpload } = useAttachmentRuntime();
  const { tryCommand } = useCommand();
  return {
    async queueUploads(parentType, parentId, files) {
      for (const file of files) {
        await queueUpload({ parentType, parentId }, file).catch((error: unknown) => {
          const message = t('attachments:notAttached', { fileName: file.fileName, reason: describeError(error) });
          showToast({ message, isError: true });
        });
      }
    },
    retryUpload: ({ id }) => uploader.retryUpload(id).catch(showErrorToast),
    async removeFile({ id, status }) {
      await queue.removeUpload(id).catch(showErrorToast);
      // The server also has a waiting file if only the reply to its upload was lost.
      if (status !== 'refused') await tryCommand('attachment.delete', { id });
    },
  };
}

/** Hands a file to the share sheet on a phone, and downloads it in a browser. */
export function useFileSharing(): UseMutationResult<void, Error, ViewableFile> {
  const { loadFileUri } = useAttachmentRuntime();
  return useMutation({
    async mutationFn(file: ViewableFile) {
      const content = await readFileBytes(file.uri ?? (await loadFileUri(file)));
      await shareFile({ fileName: file.fileName, mime: file.mime, content });
    },
    onError: (error) => showErrorToast(error),
  });
}
