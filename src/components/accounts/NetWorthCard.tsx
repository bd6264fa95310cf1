import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NET_WORTH_PARTS, type NetWorth } from '@/core/accounts/netWorth';
import { Card, Divider, Inline, LeadAmount, LinkButton, Stack, Text } from '@/src/components/ui';
import { useNetWorth } from '@/src/hooks/useAccounts';
import { formatMoney } from '@/src/utils/format';
import { AmountLine } from './AmountLine';

function NetWorthParts({ netWorth: { parts, currency } }: { netWorth: NetWorth }): ReactNode {
  const { t } = useTranslation('accounts');
  return (
    <Stack gap="xs">
      {NET_WORTH_PARTS.filter((part) => parts[part]).map((part) => (
        <AmountLine key={part} label={t(`netWorth.parts.${part}`)} amount={parts[part] ?? 0} currency={currency} />
      ))}
    </Stack>
  );
}

/** Net worth in each currency, and on request what it consists of. */
export function NetWorthCard(): ReactNode {
  const { t } = useTranslation('accounts');
  const [showsParts, setShowsParts] = useState(false);
  const [primary, ...others] = useNetWorth();
  if (!primary) return null;

  return (
    <Card>
      <Inline justify="space-between" wraps>
        <Stack>
          <Text variant="caption" color="muted">
            {others.length > 0 ? t('netWorth.titleIn', { currency: primary.currency }) : t('netWorth.title')}
          </Text>
          <LeadAmount>{formatMoney(primary.total, primary.currency)}</LeadAmount>
        </Stack>
        {Object.keys(primary.parts).length > 0 && (
          <LinkButton
            label={t(showsParts ? 'netWorth.hideParts' : 'netWorth.showParts')}
            onPress={() => setShowsParts(!showsParts)}
          />
        )}
      </Inline>
      {showsParts && <NetWorthParts netWorth={primary} />}
      {others.map((netWorth) => (
        <Fragment key={netWorth.currency}>
          <Divider />
          <Inline gap="sm" justify="space-between" wraps>
            <Text variant="caption" color="muted">
              {t('netWorth.titleIn', { currency: netWorth.currency })}
            </Text>
            <Text variant="heading">{formatMoney(netWorth.total, netWorth.currency)}</Text>
          </Inline>
          {showsParts && <NetWorthParts netWorth={netWorth} />}
        </Fragment>
      ))}
    </Card>
  );
}
