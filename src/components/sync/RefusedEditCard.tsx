import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, confirmAction, Inline, KeyValueRow, Notice, Stack, Text } from '@/src/components/ui';
import { useEnteredValues } from '@/src/hooks/useEnteredValues';
import { useRefusedEdits, type QueueEntry } from '@/src/hooks/useSyncStatus';
import { formatTimestamp, joinDetails } from '@/src/utils/format';

export function RefusedEditCard({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { retryEntry, discardEntry } = useRefusedEdits();
  const { title, parentName, rows } = useEnteredValues(entry.mutation);

  async function confirmDiscard(): Promise<void> {
    if (
      await confirmAction({
        title: t('unsaved.discardTitle'),
        message: t('common:discard.message'),
        confirmLabel: t('unsaved.discard'),
        isDestructive: true,
      })
    )
      discardEntry(entry);
  }

  return (
    <Card>
      <Stack>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="muted">
          {joinDetails(parentName, formatTimestamp(entry.queuedAt))}
        </Text>
      </Stack>
      <Notice tone="warning" message={entry.refusal?.message ?? ''} />
      <Stack>
        {rows.map((row, index) => (
          <KeyValueRow key={index} {...row} />
        ))}
      </Stack>
      <Inline gap="sm">
        <Button grows isSmall variant="outline" label={t('common:retry')} onPress={() => retryEntry(entry)} />
        <Button grows isSmall variant="danger" label={t('unsaved.discard')} onPress={confirmDiscard} />
      </Inline>
    </Card>
  );
}
