import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, Inline, Stack, Text, Touchable } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';

const SHORTCUTS = [
  { screen: 'Transactions', icon: 'list-outline', tone: 'primary' },
  { screen: 'Insights', icon: 'pie-chart-outline', tone: 'positive' },
  { screen: 'Investments', icon: 'trending-up-outline', tone: 'warning' },
  { screen: 'Goals', icon: 'flag-outline', tone: 'positive' },
  { screen: 'Debts', icon: 'document-text-outline', tone: 'negative' },
  { screen: 'Recurrences', icon: 'repeat-outline', tone: 'primary' },
] as const;

/** Three shortcuts share a line, or fewer at a large text size. */
export function FinanceShortcuts(): ReactNode {
  const { t } = useTranslation('accounts');
  const { openScreen } = useAppNavigation();
  return (
    <Card paddingX="xs" paddingY="sm">
      <Inline wraps>
        {SHORTCUTS.map(({ screen, ...appearance }) => (
          <Touchable key={screen} onPress={() => openScreen(screen)} style={{ flexGrow: 1, minWidth: '33%' }}>
            <Stack align="center" gap="xs" paddingY="sm">
              <IconTile {...appearance} />
              <Text variant="captionStrong">{t(`shortcuts.${screen}`)}</Text>
            </Stack>
          </Touchable>
        ))}
      </Inline>
    </Card>
  );
}
