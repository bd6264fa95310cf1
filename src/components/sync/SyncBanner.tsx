import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useRefusedUploads } from '@/src/hooks/useAttachments';
import { useRefusedEdits, useSyncStatus } from '@/src/hooks/useSyncStatus';

export function SyncBanner(): ReactNode {
  const { t } = useTranslation('sync');
  const { isOffline, pendingCount, isStorageFull } = useSyncStatus();
  const { entries } = useRefusedEdits();
  const { openScreen } = useAppNavigation();
  const uploads = useRefusedUploads();
  const refusalMessages = [
    ...uploads.map(({ refusalMessage }) => refusalMessage),
    ...entries.map(({ refusal }) => refusal?.message),
  ];
  return (
    <>
      {refusalMessages.length > 0 && (
        <Notice
          isBanner
          tone="negative"
          message={t('refusedBanner', { count: refusalMessages.length, message: refusalMessages.at(-1) ?? '' })}
          action={{ label: t('review'), onPress: () => openScreen('UnsavedChanges') }}
        />
      )}
      {isStorageFull && <Notice isBanner tone="warning" message={t('storageFull')} />}
      {isOffline && (
        <Notice
          isBanner
          tone="warning"
          icon="cloud-offline-outline"
          message={pendingCount > 0 ? t('offlineWithPending', { count: pendingCount }) : t('offline')}
        />
      )}
    </>
  );
}
