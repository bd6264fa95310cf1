import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SplitwisePreview } from '@/core/imports/splitwise/protocol';
import { BALANCE_COLORS, getBalanceDirection } from '@/src/components/groups/groupAppearance';
import { Avatar, ListRow, RowGroup, Section } from '@/src/components/ui';
import { formatMoney, formatSignedMoney, joinDetails } from '@/src/utils/format';

/** "3 people · 20 expenses · 2 payments". */
export function describeContents({ people, rows }: SplitwisePreview): string {
  const paymentCount = rows.filter(({ kind }) => kind === 'payment').length;
  return joinDetails(
    translate('imports:splitwise.peopleCount', { count: people.length }),
    translate('imports:splitwise.expenseCount', { count: rows.length - paymentCount }),
    paymentCount > 0 && translate('imports:splitwise.paymentCount', { count: paymentCount })
  );
}

interface PersonBalanceRowProps {
  name: string;
  balance: number;
  /** Shown if it differs from `balance`. */
  fileTotal: number | undefined;
  currency: string;
}

export function PersonBalanceRow({ name, balance, fileTotal = balance, currency }: PersonBalanceRowProps): ReactNode {
  const { t } = useTranslation('imports');
  const direction = getBalanceDirection(balance);
  return (
    <ListRow
      leading={<Avatar name={name} isSmall />}
      title={name}
      subtitle={
        fileTotal === balance ? undefined : t('splitwise.fileTotal', { amount: formatSignedMoney(fileTotal, currency) })
      }
      value={balance === 0 ? undefined : formatMoney(Math.abs(balance), currency)}
      valueColor={BALANCE_COLORS[direction]}
      valueCaption={t(`splitwise.balance.${direction}`)}
    />
  );
}

/** Each person's balance at the end of the file, per currency. */
export function ClosingBalances({ preview }: { preview: SplitwisePreview }): ReactNode {
  const { t } = useTranslation('imports');
  const { people, balances, fileTotals } = preview;
  const currencies = Object.keys(balances);
  return currencies.map((currency) => (
    <Section
      key={currency}
      title={t(currencies.length > 1 ? 'splitwise.closingBalancesIn' : 'splitwise.closingBalances', { currency })}
    >
      <RowGroup>
        {people.map((name) => (
          <PersonBalanceRow
            key={name}
            name={name}
            balance={balances[currency]?.[name] ?? 0}
            fileTotal={fileTotals[currency]?.[name]}
            currency={currency}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
