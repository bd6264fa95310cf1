import { t } from 'i18next';
import type { PropsWithChildren, ReactNode } from 'react';
import { AttachmentRuntimeContext, useAttachmentRuntimeLifecycle } from '@/src/hooks/useAttachmentRuntime';
import type { Upload } from '@/src/hooks/useAttachments';
import { showToast } from '@/src/hooks/useToast';
import { showAttachedFile } from './AttachedFileSheet';

function showRefusalToast(upload: Upload): void {
  showToast({
    message: t('attachments:notAttached', { fileName: upload.fileName, reason: upload.refusalMessage ?? '' }),
    isError: true,
    action: { label: t('attachments:review'), onPress: () => void showAttachedFile(upload) },
  });
}

/** Sends the signed-in user's queued files, and provides the file services to `children`. */
export function UploadProvider({ children }: PropsWithChildren): ReactNode {
  const runtime = useAttachmentRuntimeLifecycle(showRefusalToast);
  return <AttachmentRuntimeContext value={runtime}>{children}</AttachmentRuntimeContext>;
}
