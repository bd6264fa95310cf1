import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonalInsights } from '@/src/components/insights/PersonalInsights';
import { Screen } from '@/src/components/ui';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation('insights');
  return (
    <Screen title={t('title')}>
      <PersonalInsights />
    </Screen>
  );
}
