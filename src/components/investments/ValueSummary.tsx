import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Valuation } from '@/core/investments/portfolio';
import { Inline, LeadAmount, Stack, StatTile, Text } from '@/src/components/ui';
import { formatMoney } from '@/src/utils/format';
import { formatChange, getChangeTone } from './holdingAppearance';

type Figures = Pick<Valuation, 'currency' | 'isPriced' | 'value' | 'gain' | 'dayChange'>;

function ChangeTile({ label, change, figures }: { label: string; change: number | null; figures: Figures }): ReactNode {
  const { t } = useTranslation('investments');
  const value = change === null ? t('unknown') : formatChange(change, figures);
  return <StatTile label={label} values={[value]} tone={getChangeTone(change ?? 0)} isCompact />;
}

/** The value, day change and gain of a holding or a portfolio. */
export function ValueSummary({ label, figures }: { label: string; figures: Figures }): ReactNode {
  const { t } = useTranslation('investments');
  const { currency, isPriced, value, gain, dayChange } = figures;
  return (
    <Stack gap="sm">
      <Stack accessible>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <LeadAmount>{formatMoney(value, currency)}</LeadAmount>
      </Stack>
      <Inline gap="sm" align="stretch" wraps>
        <ChangeTile label={t('dayChange')} change={dayChange} figures={figures} />
        <ChangeTile label={t(gain < 0 ? 'loss' : 'gain')} change={isPriced ? gain : null} figures={figures} />
      </Inline>
    </Stack>
  );
}
