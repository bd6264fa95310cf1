import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefusedUploadNotice } from '@/src/components/attachments/RefusedUploadNotice';
import { RefusedEditCard } from '@/src/components/sync/RefusedEditCard';
import { EmptyState, Screen, ScreenScroll } from '@/src/components/ui';
import { useRefusedUploads } from '@/src/hooks/useAttachments';
import { useRefusedEdits } from '@/src/hooks/useSyncStatus';

export function UnsavedChangesScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const { entries } = useRefusedEdits();
  const uploads = useRefusedUploads();
  return (
    <Screen title={t('unsaved.title')}>
      <ScreenScroll>
        {entries.map((entry) => (
          <RefusedEditCard key={entry.mutation.id} entry={entry} />
        ))}
        {uploads.map((file) => (
          <RefusedUploadNotice key={file.id} file={file} />
        ))}
        {entries.length + uploads.length === 0 && (
          <EmptyState icon="cloud-done-outline" title={t('unsaved.emptyTitle')} message={t('unsaved.emptyMessage')} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
