import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, showOverlay } from '@/src/components/ui';
import { AccountSheet } from './AccountSheet';

export function CreateAccountPrompt({ reason }: { reason: 'empty' | 'needsSecondAccount' }): ReactNode {
  const { t } = useTranslation('accounts');
  return (
    <EmptyState
      icon="wallet-outline"
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`)}
      action={{ label: t(`${reason}.action`), onPress: () => showOverlay(<AccountSheet />) }}
    />
  );
}
