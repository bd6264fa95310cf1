import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { isImageMime } from '@/core/attachments/fileTypes';
import { LIMITS } from '@/core/limits';
import { LoadingState, MenuSheet, Sheet, showOverlay, useOverlay } from '@/src/components/ui';
import { promptForValue } from '@/src/components/ui/overlay';
import {
  createDraftFile,
  describeCapturedPhoto,
  fallBackToDocument,
  pickAttachableDocument,
  pickLibraryPhoto,
  type PickedFile,
} from '@/src/hooks/draftFiles';
import { hideToast, showErrorToast } from '@/src/hooks/useToast';
import type { DraftFile } from '@/src/validation/attachments';
import { CameraSheet, type CameraResult } from './CameraSheet';
import { formatFileSize } from './formatFileSize';

type FilePicker = () => Promise<PickedFile | undefined>;

async function capturePhoto(): Promise<PickedFile | undefined> {
  const result = await promptForValue<CameraResult>((onResult) => <CameraSheet onResult={onResult} />);
  if (!result) return undefined;
  return result.status === 'captured' ? describeCapturedPhoto(result.uri) : fallBackToDocument('camera');
}

function promptForPicker(): Promise<FilePicker | undefined> {
  return promptForValue<FilePicker>((onPick) => (
    <MenuSheet
      title={t('attachments:sources.title')}
      items={[
        { icon: 'camera-outline', label: t('attachments:sources.camera'), onPress: () => onPick(capturePhoto) },
        { icon: 'images-outline', label: t('attachments:sources.library'), onPress: () => onPick(pickLibraryPhoto) },
        {
          icon: 'document-outline',
          label: t('attachments:sources.document'),
          description: t('attachments:documentHint', { size: formatFileSize(LIMITS.attachmentBytes) }),
          onPress: () => onPick(pickAttachableDocument),
        },
      ]}
    />
  ));
}

/** Covers the form until `compression` settles, so that the form is not saved without the photo. */
function CompressionSheet({ compression }: { compression: Promise<unknown> }): ReactNode {
  const { close } = useOverlay();
  useEffect(() => void compression.then(close, close), [compression, close]);
  return (
    <Sheet title={t('attachments:preparing')}>
      <LoadingState />
    </Sheet>
  );
}

/** Asks for a source, then for a file. Resolves to undefined on cancel, or after showing why the file was refused. */
export async function pickAttachment(): Promise<DraftFile | undefined> {
  const pickFile = await promptForPicker();
  try {
    const file = await pickFile?.();
    if (!file) return undefined;
    // A message about denied access or an earlier file no longer applies.
    hideToast();
    const draftPromise = createDraftFile(file);
    if (isImageMime(file.mime)) void showOverlay(<CompressionSheet compression={draftPromise} />);
    return await draftPromise;
  } catch (error) {
    showErrorToast(error);
    return undefined;
  }
}
