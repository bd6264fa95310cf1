import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Valuation } from '@/core/investments/portfolio';
import { Inline, LeadAmount, Stack, Text } from '@/src/components/ui';
import { TONES } from '@/src/constants/theme';
import { formatMoney } from '@/src/utils/format';
import { formatChange, getChangeTone } from './holdingAppearance';

type Figures = Pick<Valuation, 'currency' | 'isPriced' | 'value' | 'gain' | 'dayChange'>;

function ChangeTile({ label, change, figures }: { label: string; change: number | null; figures: Figures }): ReactNode {
  const { t } = useTranslation('investments');
  const { foreground, background } = TONES[getChangeTone(change ?? 0)];
  return (
    <Stack
      accessible
      paddingX="md"
      paddingY="sm"
      background={background}
      radius="control"
      style={{ flexGrow: 1, flexShrink: 1 }}
    >
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
      <Text variant="control" color={foreground}>
        {change === null ? t('unknown') : formatChange(change, figures)}
      </Text>
    </Stack>
  );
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
