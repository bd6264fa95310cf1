import countBy from 'lodash/countBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Valuation } from '@/core/investments/portfolio';
import { isOpenPosition } from '@/core/investments/position';
import { Inline, PendingSyncLabel, RowGroup, Stack, Text, Touchable } from '@/src/components/ui';
import { SPACE, TONES } from '@/src/constants/theme';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useIsPending, useRecord } from '@/src/hooks/useRecordView';
import { formatMoney, formatSignedMoney, joinDetails } from '@/src/utils/format';
import { formatDecimal, formatUnitPrice } from '@/src/utils/formatNumbers';
import { formatChange, getChangeTone } from './holdingAppearance';
import { PriceMarks } from './PriceMarks';

/** A long quantity or price is never truncated: the gain moves to the next line instead. */
function DetailLine({ text, gain, gainText }: { text: string; gain: number; gainText: string }): ReactNode {
  return (
    <Inline justify="space-between" wraps style={{ columnGap: SPACE.md }}>
      <Text variant="caption" color="muted">
        {text}
      </Text>
      <Text variant="captionStrong" color={gain === 0 ? 'muted' : TONES[getChangeTone(gain)].foreground}>
        {gainText}
      </Text>
    </Inline>
  );
}

function PositionDetails({ valuation }: { valuation: Valuation }): ReactNode {
  const { t } = useTranslation('investments');
  const { holding, currency, gain, realizedGain, isPriced } = valuation;
  if (!isOpenPosition(valuation)) {
    return <DetailLine text={t('soldOut')} gain={realizedGain} gainText={formatSignedMoney(realizedGain, currency)} />;
  }
  const quantity = formatDecimal(valuation.quantity);
  const text =
    holding.lastPrice === null
      ? t('quantityOnly', { quantity })
      : t('quantityAtPrice', { quantity, price: formatUnitPrice(holding.lastPrice, currency) });
  return (
    <Stack gap="xs">
      <DetailLine text={text} gain={gain} gainText={isPriced ? formatChange(gain, valuation) : t('atCost')} />
      <PriceMarks valuation={valuation} />
    </Stack>
  );
}

function HoldingRow({ valuation, showsAccount }: { valuation: Valuation; showsAccount: boolean }): ReactNode {
  const { openScreen } = useAppNavigation();
  const { holding, value, currency } = valuation;
  const account = useRecord('account', holding.accountId);
  const isPending = useIsPending('holding', holding.id);
  return (
    <Touchable onPress={() => openScreen('Holding', { holdingId: holding.id })}>
      <Stack gap="xxs" paddingY="md">
        <Inline gap="md">
          <Text variant="strong" numberOfLines={2} grows>
            {joinDetails(holding.symbol, showsAccount && account?.name)}
          </Text>
          <Text variant="strong">{formatMoney(value, currency)}</Text>
        </Inline>
        <PositionDetails valuation={valuation} />
        {isPending && <PendingSyncLabel />}
      </Stack>
    </Touchable>
  );
}

/** Names the account of a symbol that is listed more than once. */
export function HoldingList({ valuations }: { valuations: readonly Valuation[] }): ReactNode {
  const countBySymbol = countBy(valuations, ({ holding }) => holding.symbol);
  return (
    <RowGroup>
      {valuations.map((valuation) => (
        <HoldingRow
          key={valuation.holding.id}
          valuation={valuation}
          showsAccount={countBySymbol[valuation.holding.symbol] !== 1}
        />
      ))}
    </RowGroup>
  );
}
