import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, LoadingState, ProgressBar, ScreenScroll, Text } from '@/src/components/ui';
import type { CommitStage } from '@/src/hooks/useImports';

const PERCENT_BY_STAGE = { reading: 25, saving: 50, syncing: 85 };

export function ImportProgress({ stage }: { stage: 'reading' | CommitStage }): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <ScreenScroll>
      <Card>
        <LoadingState />
        <Text role="status" aria-live="polite" variant="heading" align="center">
          {t(`progress.${stage}`)}
        </Text>
        <ProgressBar label={t(`progress.${stage}`)} percent={PERCENT_BY_STAGE[stage]} />
        <Text variant="caption" color="muted" align="center">
          {t('progress.hint')}
        </Text>
      </Card>
    </ScreenScroll>
  );
}
