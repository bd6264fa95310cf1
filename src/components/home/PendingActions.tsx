import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardBillRow } from '@/src/components/accounts/CardBillRow';
import { ApprovalRow } from '@/src/components/business/ApprovalRow';
import { DebtRow } from '@/src/components/debts/DebtRow';
import { GroupDebtRow } from '@/src/components/groups/GroupDebtRow';
import { LinkReviewRow } from '@/src/components/links/LinkReviewRow';
import { ReceivedInviteRow } from '@/src/components/members/ReceivedInviteRow';
import { ClaimToDecideRow } from '@/src/components/payments/ClaimToDecideRow';
import { PausedRecurrenceRow } from '@/src/components/recurrences/PausedRecurrenceRow';
import { TaskRow } from '@/src/components/tasks/TaskRow';
import { LinkButton, ListRow, RowGroup, Section } from '@/src/components/ui';
import { useDueCardBills } from '@/src/hooks/useAccounts';
import { useWaitingApprovals } from '@/src/hooks/useApprovals';
import { useDebtsToSign } from '@/src/hooks/useDebtList';
import { useGroupDebts } from '@/src/hooks/useGroupDebts';
import { useLinkReviews } from '@/src/hooks/useLinks';
import { useClaimsToDecide } from '@/src/hooks/usePayments';
import { useReceivedInvites } from '@/src/hooks/useReceivedInvites';
import { usePausedRecurrences } from '@/src/hooks/useRecurrences';
import { useTasksDueToday } from '@/src/hooks/useTasks';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

/** Everything that waits for the signed-in user, money first. */
export function PendingActions(): ReactNode {
  const { t } = useTranslation('home');
  const [maxRowCount, setMaxRowCount] = useState(INITIAL_ROW_COUNT);
  const invites = useReceivedInvites();
  const claims = useClaimsToDecide();
  const groupDebts = useGroupDebts();
  const bills = useDueCardBills();
  const reviews = useLinkReviews();
  const recurrences = usePausedRecurrences();
  const debts = useDebtsToSign();
  const tasks = useTasksDueToday();
  const approvals = useWaitingApprovals();

  const rows = [
    ...invites.map((invite) => <ReceivedInviteRow key={invite.memberId} invite={invite} />),
    ...claims.map(({ claim, group }) => <ClaimToDecideRow key={claim.id} claim={claim} group={group} />),
    ...bills.map((bill) => <CardBillRow key={bill.account.id} bill={bill} />),
    ...groupDebts.map((debt) => <GroupDebtRow key={debt.team.id} debt={debt} />),
    ...reviews.map((review) => <LinkReviewRow key={review.transaction.id} review={review} />),
    ...recurrences.map((recurrence) => <PausedRecurrenceRow key={recurrence.id} recurrence={recurrence} />),
    ...debts.map((debt) => <DebtRow key={debt.id} debt={debt} />),
    ...tasks.map((task) => <TaskRow key={task.id} task={task} />),
    ...approvals.map((approval) => <ApprovalRow key={`approval:${approval.id}`} approval={approval} />),
  ];
  const nextRowCount = Math.min(rows.length - maxRowCount, ROW_COUNT_INCREMENT);

  return (
    <Section title={t('pending')}>
      <RowGroup>
        {rows.length === 0 && (
          <ListRow
            icon="checkmark-done-outline"
            tone="positive"
            title={t('nothingPending.title')}
            subtitle={t('nothingPending.message')}
          />
        )}
        {rows.slice(0, maxRowCount)}
        {nextRowCount > 0 && (
          <LinkButton
            label={t('showMore', { count: nextRowCount })}
            onPress={() => setMaxRowCount(maxRowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
