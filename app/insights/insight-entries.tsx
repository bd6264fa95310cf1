import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryEntries } from '@/src/components/insights/CategoryEntries';
import { MissingRecordScreen } from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { entryParamsSchema } from '@/src/validation/insights';

export function InsightEntriesScreen({ route }: ScreenProps<'InsightEntries'>): ReactNode {
  const { t } = useTranslation('insights');
  const params = entryParamsSchema.safeParse(route.params).data;
  return params ? <CategoryEntries {...params} /> : <MissingRecordScreen title={t('title')} />;
}
