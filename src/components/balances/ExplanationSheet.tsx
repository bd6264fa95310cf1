import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OutstandingShareRow } from '@/src/components/expenses/OutstandingShareRow';
import { Divider, KeyValueRow, Section, Sheet, Stack, Text, useOverlay } from '@/src/components/ui';
import { useBalanceExplanation, useOutstandingShares } from '@/src/hooks/useBalances';
import type { TeamDetails } from '@/src/hooks/useTeam';
import { formatMoney } from '@/src/utils/format';
import { describeParties } from './describeParties';

const MAX_SHARE_COUNT = 20;

/** Shows how a debtor's balance comes about: the totals, the direct debts and the shares not yet paid. */
export function ExplanationSheet({ group, memberId }: { group: TeamDetails; memberId: string }): ReactNode {
  const { t } = useTranslation('balances');
  const { close } = useOverlay();
  const { id: teamId, currency } = group.team;
  const { shareTotal, paidTotal, sentTotal, receivedTotal, directDebts } = useBalanceExplanation(teamId, memberId);
  const shares = useOutstandingShares(teamId, memberId);
  const remainingAmount = shareTotal - paidTotal - sentTotal + receivedTotal;
  // The oldest share is listed in full even if it is partly paid.
  const coveredAmount = sumBy(shares, 'amount') - remainingAmount;

  return (
    <Sheet title={t('explanation.title')}>
      <Section title={t('explanation.balanceOf', { name: group.getMemberName(memberId) })}>
        <Stack paddingX="lg" background="page" radius="card">
          <KeyValueRow label={t('explanation.shareTotal')} value={formatMoney(shareTotal, currency)} />
          {paidTotal !== 0 && (
            <KeyValueRow label={t('explanation.paidTotal')} value={formatMoney(-paidTotal, currency)} />
          )}
          {sentTotal !== 0 && (
            <KeyValueRow label={t('explanation.sentTotal')} value={formatMoney(-sentTotal, currency)} />
          )}
          {receivedTotal !== 0 && (
            <KeyValueRow label={t('explanation.receivedTotal')} value={formatMoney(receivedTotal, currency)} />
          )}
          <Divider />
          <KeyValueRow
            label={t('explanation.total')}
            value={formatMoney(remainingAmount, currency)}
            valueColor="negative"
          />
        </Stack>
      </Section>
      <Section title={t('explanation.directDebts')}>
        <Stack paddingX="lg" background="page" radius="card">
          {Array.from(directDebts, ([otherId, amount]) => (
            <KeyValueRow
              key={otherId}
              label={describeParties(
                'owes',
                amount > 0 ? { fromId: memberId, toId: otherId } : { fromId: otherId, toId: memberId },
                group
              )}
              value={formatMoney(Math.abs(amount), currency)}
            />
          ))}
        </Stack>
        <Text variant="caption" color="muted">
          {t('explanation.simplified')}
        </Text>
      </Section>
      {shares.length > 0 && (
        <Section title={t('explanation.expenses')}>
          <Stack>
            {shares
              .slice(-MAX_SHARE_COUNT)
              .reverse()
              .map((share) => (
                <OutstandingShareRow key={share.expense.id} share={share} currency={currency} onOpen={close} />
              ))}
          </Stack>
          {shares.length > MAX_SHARE_COUNT && (
            <Text color="muted" align="center">
              {t('explanation.moreShares', { count: shares.length - MAX_SHARE_COUNT })}
            </Text>
          )}
          {coveredAmount > 0 && (
            <KeyValueRow label={t('explanation.covered')} value={formatMoney(-coveredAmount, currency)} />
          )}
        </Section>
      )}
    </Sheet>
  );
}
