import { t } from 'i18next';
import { ATTACHMENT_MIMES } from '@/core/attachments/fileTypes';
import type { PickedFile } from '@/src/services/files';
import { describeCapturedPhoto, isPhotoAccessDenied, pickDocument, pickPhoto } from '@/src/services/files/pickers';
import { prepareAttachment } from '@/src/services/files/prepareAttachment';
import { createId } from '@/src/utils/createId';
import type { DraftFile } from '@/src/validation/attachments';
import { showToast } from './useToast';

export { describeCapturedPhoto, type PickedFile };

export function pickAttachableDocument(): Promise<PickedFile | undefined> {
  return pickDocument({ types: ATTACHMENT_MIMES });
}

/** Says which access is missing, and opens the file picker, which needs none. */
export function fallBackToDocument(deniedSource: 'camera' | 'library'): Promise<PickedFile | undefined> {
  showToast({ message: t(`attachments:accessDenied.${deniedSource}`), isError: true });
  return pickAttachableDocument();
}

export async function pickLibraryPhoto(): Promise<PickedFile | undefined> {
  return (await isPhotoAccessDenied()) ? fallBackToDocument('library') : pickPhoto();
}

/** Compresses `file` if it is an image. Throws a `Refusal` if it cannot be attached. */
export async function createDraftFile(file: PickedFile): Promise<DraftFile> {
  return { ...(await prepareAttachment(file)), id: createId() };
}
