import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SkippedLine } from '@/core/imports/table';
import { Divider, ListRow, Sheet, showOverlay, Stack, Text } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';

function SkippedLinesSheet({ lines }: { lines: readonly SkippedLine[] }): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <Sheet title={t('skipped.title')} isTall hasOwnScrolling>
      <FlashList
        data={lines}
        keyExtractor={({ line }) => String(line)}
        renderItem={({ item: { line, reason, text } }) => (
          <Stack accessible gap="xxs" paddingY="md">
            <Text variant="captionStrong" color="muted">
              {t('line', { line })}
            </Text>
            <Text variant="strong">{reason}</Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {text}
            </Text>
          </Stack>
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{ paddingHorizontal: SPACE.gutter }}
      />
    </Sheet>
  );
}

interface SkippedLinesRowProps {
  count: number;
  /** Called when the list is opened, because it can have thousands of lines. */
  listLines: () => readonly SkippedLine[];
}

export function SkippedLinesRow({ count, listLines }: SkippedLinesRowProps): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="warning"
      title={t('skipped.summary', { count })}
      subtitle={t('skipped.hint')}
      hasChevron
      onPress={() => showOverlay(<SkippedLinesSheet lines={listLines()} />)}
    />
  );
}
