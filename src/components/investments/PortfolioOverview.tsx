import max from 'lodash/max';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Portfolio } from '@/core/investments/portfolio';
import { DonutChart } from '@/src/components/charts';
import { Card, Divider, Notice, Section, Text } from '@/src/components/ui';
import { usePriceStatus } from '@/src/hooks/usePrices';
import { formatTimestamp } from '@/src/utils/format';
import { HoldingList } from './HoldingList';
import { ValueSummary } from './ValueSummary';

/** The totals, rows and allocation of the open positions. Each currency has its own total and its own chart. */
export function PortfolioOverview({ portfolios }: { portfolios: readonly Portfolio[] }): ReactNode {
  const { t } = useTranslation('investments');
  const getPriceStatus = usePriceStatus();
  const hasOneCurrency = portfolios.length === 1;
  const valuations = portfolios.flatMap((portfolio) => portfolio.valuations);
  const staleCount = valuations.filter((valuation) => getPriceStatus(valuation).isStale).length;
  const latestPriceAt = max(valuations.flatMap(({ holding }) => holding.priceAt ?? []));
  return (
    <>
      <Card>
        {portfolios.map((portfolio, index) => (
          <Fragment key={portfolio.currency}>
            {index > 0 && <Divider />}
            <ValueSummary
              label={hasOneCurrency ? t('portfolioValue') : t('portfolioValueIn', { currency: portfolio.currency })}
              figures={portfolio}
            />
          </Fragment>
        ))}
        {staleCount > 0 && (
          <Notice tone="warning" icon="time-outline" message={t('price.staleCount', { count: staleCount })} />
        )}
        {latestPriceAt !== undefined && (
          <Text variant="caption" color="muted">
            {t('price.latest', { time: formatTimestamp(latestPriceAt) })}
          </Text>
        )}
      </Card>
      <Section title={t('holdings')}>
        <HoldingList valuations={valuations} />
      </Section>
      {portfolios
        .filter((portfolio) => portfolio.valuations.length > 1 && portfolio.value > 0)
        .map((portfolio) => (
          <Section
            key={portfolio.currency}
            title={hasOneCurrency ? t('allocation') : t('allocationIn', { currency: portfolio.currency })}
          >
            <Card>
              <DonutChart
                label={t('allocation')}
                slices={portfolio.valuations.map(({ holding, value }) => ({ label: holding.symbol, value }))}
              />
            </Card>
          </Section>
        ))}
    </>
  );
}
