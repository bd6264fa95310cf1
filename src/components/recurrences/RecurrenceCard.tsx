import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recurrence } from '@/core/recurrences/records';
import { Badge, Button, Card, Inline, ListRow, Notice, showOverlay, Stack, Text } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useIsPending } from '@/src/hooks/useRecordView';
import { useRecurrencePermissions } from '@/src/hooks/useRecurrences';
import { formatDate, formatRelativeDate } from '@/src/utils/format';
import { RecurrenceActionsSheet } from './RecurrenceActionsSheet';
import { ResumeButton } from './ResumeButton';
import { useTemplateSummary } from './useTemplateSummary';

export function RecurrenceCard({ recurrence }: { recurrence: Recurrence }): ReactNode {
  const { t } = useTranslation('recurrences');
  const { id, frequency, nextDate, pauseReason } = recurrence;
  const summary = useTemplateSummary(recurrence);
  const isPending = useIsPending('recurrence', id);
  const { canChange, canStop } = useRecurrencePermissions(recurrence);
  const hasActions = canChange || canStop;
  const isPaused = pauseReason !== null;

  function showActions(): Promise<void> {
    return showOverlay(<RecurrenceActionsSheet recurrence={recurrence} title={summary.title} />);
  }

  return (
    // A paused card contains buttons, so it cannot be one itself.
    <Card gap="xs" onPress={hasActions && !isPaused ? showActions : undefined} style={{ paddingTop: SPACE.xs }}>
      <ListRow {...summary} isPending={isPending} />
      <Inline gap="sm" justify="space-between" wraps>
        <Badge icon="repeat-outline" tone="primary" label={t(`frequencies.${frequency}`)} />
        {isPaused ? (
          <Badge icon="pause" tone="warning" label={t('paused')} />
        ) : (
          <Text variant="captionStrong" color="muted">
            {t('next', { date: formatRelativeDate(nextDate) })}
          </Text>
        )}
      </Inline>
      {isPaused && (
        <Stack gap="md" style={{ paddingTop: SPACE.sm }}>
          <Notice tone="warning" message={t('pauseReason', { date: formatDate(nextDate), reason: pauseReason })} />
          {hasActions && (
            <Inline gap="sm">
              <Button
                variant="outline"
                label={t('actions.label')}
                accessibilityLabel={t('actions.labelWithTitle', { title: summary.title })}
                onPress={showActions}
                isSmall
                grows
              />
              {canChange && <ResumeButton recurrence={recurrence} title={summary.title} />}
            </Inline>
          )}
        </Stack>
      )}
    </Card>
  );
}
