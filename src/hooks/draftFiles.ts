import { t } from 'i18next';
import { ATTACHMENT_MIMES } from '@/core/attachments/fileTypes';
import type { PickedFile } from '@/src/services/files';
import { describeCapturedPhoto, isPhotoAccessDenied, pickDocument, pickPhoto } from '@/src/services/files/pickers';
import { prepareAttachment } from '@/src/services/files/prepareAttachment';
import { createId } from '@/src/utils/createId';
import type { DraftFile } from '@/src/validation/attachments';
import { showToast } from './useToast';

// Each function throws a `Refusal` for a file that cannot be attached. A cancelled picker resolves to undefined.

async function createDraftFile(file: PickedFile): Promise<DraftFile> {
  return { ...(await prepareAttachment(file)), id: createId() };
}

export async function pickDraftDocument(): Promise<DraftFile | undefined> {
  const file = await pickDocument({ types: ATTACHMENT_MIMES });
  return file && createDraftFile(file);
}

export async function pickDraftPhoto(): Promise<DraftFile | undefined> {
  if (await isPhotoAccessDenied()) {
    showToast({ message: t('attachments:photosDenied') });
    return pickDraftDocument();
  }
  const file = await pickPhoto();
  return file && createDraftFile(file);
}

export async function createDraftFromCapture(photoUri: string): Promise<DraftFile> {
  return createDraftFile(await describeCapturedPhoto(photoUri));
}
