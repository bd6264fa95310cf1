import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpenPosition } from '@/core/investments/position';
import type { Trade } from '@/core/investments/records';
import { ListRow, RowGroup, Section, showOverlay } from '@/src/components/ui';
import type { HoldingDetails } from '@/src/hooks/useInvestments';
import { useIsPending } from '@/src/hooks/useRecordView';
import { formatDateWithoutYear, formatMoney, joinDetails } from '@/src/utils/format';
import { formatDecimal } from '@/src/utils/formatNumbers';
import { describeUnitPrice } from './holdingAppearance';
import { EditHoldingSheet } from './HoldingSheets';
import { TradeSheet } from './TradeSheet';

const SIDE_APPEARANCE = {
  buy: { icon: 'add-circle-outline', tone: 'primary' },
  sell: { icon: 'remove-circle-outline', tone: 'warning' },
} as const;

export function TradeRow({ trade, details }: { trade: Trade; details: HoldingDetails }): ReactNode {
  const { t } = useTranslation('investments');
  const { side, quantity, amount, date, usesCash } = trade;
  const { currency } = details.account;
  return (
    <ListRow
      {...SIDE_APPEARANCE[side]}
      title={t(`${side}.row`, { quantity: formatDecimal(quantity) })}
      subtitle={joinDetails(formatDateWithoutYear(date), describeUnitPrice(amount, quantity, currency))}
      isPending={useIsPending('trade', trade.id)}
      value={formatMoney(amount, currency)}
      valueCaption={usesCash ? t(`${side}.cashCaption`) : undefined}
      onPress={() => showOverlay(<TradeSheet details={details} side={side} trade={trade} />)}
    />
  );
}

/** Shown under the trades, so that the rows add up to the position. */
export function OpeningPositionRow({ details }: { details: HoldingDetails }): ReactNode {
  const { t } = useTranslation('investments');
  const { holding, currency } = details.valuation;
  if (details.trades.length === 0 || !isOpenPosition(holding)) return null;
  return (
    <Section title={t('openingPosition')}>
      <RowGroup>
        <ListRow
          icon="flag-outline"
          tone="neutral"
          title={t('quantityOnly', { quantity: formatDecimal(holding.quantity) })}
          subtitle={describeUnitPrice(holding.costBasis, holding.quantity, currency)}
          value={formatMoney(holding.costBasis, currency)}
          onPress={() => showOverlay(<EditHoldingSheet {...details} />)}
        />
      </RowGroup>
    </Section>
  );
}
