import type { ReactNode } from 'react';
import { Inline, Text } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { formatMoney } from '@/src/utils/format';

/** One part of a total. A long amount moves to its own line. */
export function AmountLine({
  label,
  amount,
  currency,
}: {
  label: string;
  amount: number;
  currency: string;
}): ReactNode {
  return (
    <Inline justify="space-between" wraps style={{ columnGap: SPACE.sm }}>
      <Text color="muted">{label}</Text>
      <Text variant="strong">{formatMoney(amount, currency)}</Text>
    </Inline>
  );
}
