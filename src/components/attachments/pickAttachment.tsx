import { t } from 'i18next';
import { LIMITS } from '@/core/limits';
import { MenuSheet } from '@/src/components/ui';
import { promptForValue } from '@/src/components/ui/overlay';
import { createDraftFromCapture, pickDraftDocument, pickDraftPhoto } from '@/src/hooks/draftFiles';
import { showErrorToast, showToast } from '@/src/hooks/useToast';
import type { DraftFile } from '@/src/validation/attachments';
import { CameraSheet, type CameraResult } from './CameraSheet';
import { formatFileSize } from './formatFileSize';

type DraftFilePicker = () => Promise<DraftFile | undefined>;

async function captureDraftPhoto(): Promise<DraftFile | undefined> {
  const result = await promptForValue<CameraResult>((onResult) => <CameraSheet onResult={onResult} />);
  if (!result) return undefined;
  if (result.status === 'captured') return createDraftFromCapture(result.uri);
  showToast({ message: t('attachments:cameraUnavailable') });
  return pickDraftDocument();
}

function promptForPicker(): Promise<DraftFilePicker | undefined> {
  return promptForValue<DraftFilePicker>((onPick) => (
    <MenuSheet
      title={t('attachments:sources.title')}
      items={[
        { icon: 'camera-outline', label: t('attachments:sources.camera'), onPress: () => onPick(captureDraftPhoto) },
        { icon: 'images-outline', label: t('attachments:sources.library'), onPress: () => onPick(pickDraftPhoto) },
        {
          icon: 'document-outline',
          label: t('attachments:sources.document'),
          description: t('attachments:documentHint', { size: formatFileSize(LIMITS.attachmentBytes) }),
          onPress: () => onPick(pickDraftDocument),
        },
      ]}
    />
  ));
}

/** Asks for a source, then for a file. Resolves to undefined on cancel, or after showing why the file was refused. */
export async function pickAttachment(): Promise<DraftFile | undefined> {
  const pickDraftFile = await promptForPicker();
  try {
    return await pickDraftFile?.();
  } catch (error) {
    showErrorToast(error);
    return undefined;
  }
}
