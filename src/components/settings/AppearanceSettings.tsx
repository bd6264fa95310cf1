import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, SegmentedControl } from '@/src/components/ui';
import { useAppearance, type Appearance } from '@/src/hooks/usePreferences';

const APPEARANCES: readonly Appearance[] = ['system', 'light', 'dark'];

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation('settings');
  const [appearance, setAppearance] = useAppearance();
  return (
    <Section title={t('appearance.label')}>
      <SegmentedControl
        label={t('appearance.label')}
        options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
      />
    </Section>
  );
}
