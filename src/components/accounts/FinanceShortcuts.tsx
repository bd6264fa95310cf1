import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card, IconTile, Inline, Stack, Text, Touchable } from '@/src/components/ui';
import { SHORTCUT_COLUMN_WIDTH } from '@/src/constants/accounts.config';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';

const MAX_COLUMN_COUNT = 3;

const SHORTCUTS = [
  { screen: 'Transactions', icon: 'list-outline', tone: 'primary' },
  { screen: 'Insights', icon: 'pie-chart-outline', tone: 'positive' },
  { screen: 'Investments', icon: 'trending-up-outline', tone: 'warning' },
  { screen: 'Goals', icon: 'flag-outline', tone: 'positive' },
  { screen: 'Debts', icon: 'document-text-outline', tone: 'negative' },
  { screen: 'Recurrences', icon: 'repeat-outline', tone: 'primary' },
] as const;

export function FinanceShortcuts(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clamp(Math.floor(width / (SHORTCUT_COLUMN_WIDTH * fontScale)), 1, MAX_COLUMN_COUNT);
  const { t } = useTranslation('accounts');
  const { openScreen } = useAppNavigation();
  return (
    <Card paddingX="xs" paddingY="sm">
      <Inline wraps>
        {SHORTCUTS.map(({ screen, ...appearance }) => (
          <Touchable
            key={screen}
            onPress={() => openScreen(screen)}
            style={{ flexGrow: 1, width: `${Math.floor(100 / columnCount)}%` }}
          >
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
