import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/ui';
import type { AttachedFile } from '@/src/hooks/useAttachments';
import { showAttachedFile } from './AttachedFileSheet';

/** Says why the server refused `file`, and opens it to be retried, saved elsewhere or discarded. */
export function RefusedUploadNotice({ file }: { file: AttachedFile }): ReactNode {
  const { t } = useTranslation('attachments');
  return (
    <Notice
      tone="negative"
      message={t('notAttached', { fileName: file.fileName, reason: file.refusalMessage ?? '' })}
      action={{ label: t('review'), onPress: () => showAttachedFile(file) }}
    />
  );
}
