import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { computeUnitPrice } from '@/core/investments/portfolio';
import { isOpenPosition } from '@/core/investments/position';
import type { TradeSide } from '@/core/investments/records';
import { Button, Card, Inline, KeyValueRow, LinkButton, RowGroup, showOverlay, Text } from '@/src/components/ui';
import { TONES } from '@/src/constants/theme';
import type { HoldingDetails } from '@/src/hooks/useInvestments';
import { usePriceRefresh } from '@/src/hooks/usePrices';
import { formatMoney, formatSignedMoney, formatTimestamp } from '@/src/utils/format';
import { formatDecimal, formatUnitPrice } from '@/src/utils/formatNumbers';
import { getChangeTone } from './holdingAppearance';
import { PriceSheet } from './HoldingSheets';
import { PriceMarks } from './PriceMarks';
import { TradeSheet } from './TradeSheet';
import { ValueSummary } from './ValueSummary';

export function HoldingOverview({ details }: { details: HoldingDetails }): ReactNode {
  const { t } = useTranslation('investments');
  const { valuation, trades } = details;
  const { holding, currency, quantity, costBasis, realizedGain } = valuation;
  const { onRefresh } = usePriceRefresh([valuation]);
  const isOpen = isOpenPosition(valuation);
  const openTradeSheet = (side: TradeSide): Promise<void> => showOverlay(<TradeSheet details={details} side={side} />);
  return (
    <>
      <Card>
        {isOpen ? (
          <>
            <ValueSummary label={t('value')} figures={valuation} />
            <PriceMarks valuation={valuation} />
          </>
        ) : (
          <Text variant="heading">{t('soldOut')}</Text>
        )}
        <Inline gap="sm">
          <Button grows label={t('buy.action')} onPress={() => openTradeSheet('buy')} />
          {isOpen && <Button grows variant="outline" label={t('sell.action')} onPress={() => openTradeSheet('sell')} />}
        </Inline>
      </Card>
      <RowGroup>
        <KeyValueRow label={t('quantity')} value={formatDecimal(quantity)} />
        {isOpen && (
          <KeyValueRow
            label={t('averageCost')}
            value={formatUnitPrice(computeUnitPrice(costBasis, quantity, currency), currency)}
          />
        )}
        {isOpen && <KeyValueRow label={t('totalCost')} value={formatMoney(costBasis, currency)} />}
        {trades.some(({ side }) => side === 'sell') && (
          <KeyValueRow
            label={t('realizedGain')}
            value={formatSignedMoney(realizedGain, currency)}
            valueColor={TONES[getChangeTone(realizedGain)].foreground}
          />
        )}
      </RowGroup>
      {isOpen && (
        <RowGroup>
          {holding.lastPrice !== null && (
            <KeyValueRow label={t('price.last')} value={formatUnitPrice(holding.lastPrice, currency)} />
          )}
          {holding.priceAt !== null && <KeyValueRow label={t('price.time')} value={formatTimestamp(holding.priceAt)} />}
          <Inline gap="md" justify="space-between" wraps>
            <LinkButton label={t('refresh.singleAction')} onPress={onRefresh} />
            <LinkButton label={t('price.enter')} onPress={() => showOverlay(<PriceSheet valuation={valuation} />)} />
          </Inline>
        </RowGroup>
      )}
    </>
  );
}
