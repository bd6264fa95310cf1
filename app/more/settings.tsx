import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '@/src/components/auth/SignOutButton';
import { AccountSettings } from '@/src/components/settings/AccountSettings';
import { AppearanceSettings } from '@/src/components/settings/AppearanceSettings';
import { NotificationSettings } from '@/src/components/settings/NotificationSettings';
import { PendingDeletionNotice } from '@/src/components/settings/PendingDeletionNotice';
import { ProfileSettings } from '@/src/components/settings/ProfileSettings';
import { Screen, ScreenScroll, Text } from '@/src/components/ui';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('title')}>
      <ScreenScroll>
        <PendingDeletionNotice />
        <ProfileSettings />
        <AppearanceSettings />
        <NotificationSettings />
        <AccountSettings />
        <SignOutButton />
        <Text variant="caption" color="muted" align="center">
          {t('version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
