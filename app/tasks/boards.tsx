import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/src/components/ui';

export function BoardsScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Tasks')} />;
}
