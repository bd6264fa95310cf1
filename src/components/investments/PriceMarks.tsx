import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Valuation } from '@/core/investments/portfolio';
import { Badge, Inline, Text } from '@/src/components/ui';
import { usePriceStatus } from '@/src/hooks/usePrices';

/** Says that a price is missing, stale or entered by hand, and why. Renders nothing for a current quote. */
export function PriceMarks({ valuation }: { valuation: Valuation }): ReactNode {
  const { t } = useTranslation('investments');
  const getPriceStatus = usePriceStatus();
  const { isStale, problem } = getPriceStatus(valuation);
  const { isPriced, holding } = valuation;
  if (isPriced && !isStale && !holding.isManualPrice) return null;
  return (
    <Inline gap="xs" wraps>
      {!isPriced && <Badge tone="warning" label={t('price.unavailable')} />}
      {isStale && <Badge tone="warning" icon="time-outline" label={t('price.stale')} />}
      {holding.isManualPrice && <Badge icon="create-outline" label={t('price.manual')} />}
      {problem !== undefined && (isStale || !isPriced) && (
        <Text variant="caption" color="muted">
          {problem}
        </Text>
      )}
    </Inline>
  );
}
