import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useRefusedEdits, useSyncStatus } from '@/src/hooks/useSyncStatus';

export function SyncBanner(): ReactNode {
  const { t } = useTranslation('sync');
  const { isOffline, pendingCount, isStorageFull } = useSyncStatus();
  const { entries } = useRefusedEdits();
  const { openScreen } = useAppNavigation();
  const lastRefused = entries[entries.length - 1];
  return (
    <>
      {lastRefused && (
        <Notice
          isBanner
          tone="negative"
          message={t('refusedBanner', { count: entries.length, message: lastRefused.refusal?.message ?? '' })}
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
