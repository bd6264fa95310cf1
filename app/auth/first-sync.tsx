import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '@/src/components/auth/SignOutButton';
import { Card, EmptyState, LoadingState, ProgressBar, Screen, ScreenScroll, Text } from '@/src/components/ui';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';

export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { isOffline, progress, retrySync } = useSyncStatus();
  return (
    <Screen isHero title={t('common:appName')}>
      <ScreenScroll>
        {isOffline && progress === null ? (
          <Card>
            <EmptyState
              icon="cloud-offline-outline"
              title={t('firstSync.offlineTitle')}
              message={t('firstSync.offlineMessage')}
              action={{ label: t('common:retry'), onPress: retrySync }}
            >
              <SignOutButton variant="plain" />
            </EmptyState>
          </Card>
        ) : (
          <Card>
            <Text variant="heading" align="center">
              {t('firstSync.title')}
            </Text>
            {progress === null ? (
              <LoadingState />
            ) : (
              <ProgressBar label={t('firstSync.title')} percent={progress * 100} />
            )}
          </Card>
        )}
      </ScreenScroll>
    </Screen>
  );
}
