import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '@/src/components/auth/SignOutButton';
import { Screen, ScreenScroll, Section, SegmentedControl } from '@/src/components/ui';
import { useAppearance, type Appearance } from '@/src/hooks/usePreferences';

const APPEARANCES: readonly Appearance[] = ['system', 'light', 'dark'];

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const [appearance, setAppearance] = useAppearance();
  return (
    <Screen title={t('title')}>
      <ScreenScroll>
        <Section title={t('appearance.label')}>
          <SegmentedControl
            label={t('appearance.label')}
            options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
            value={appearance}
            onChange={setAppearance}
          />
        </Section>
        <SignOutButton />
      </ScreenScroll>
    </Screen>
  );
}
