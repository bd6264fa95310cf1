import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import type { PlannedRow } from '@/core/imports/statement/plan';
import type { RowDecision } from '@/core/imports/statement/protocol';
import { getCategoryAppearance } from '@/src/components/categories/categoryAppearance';
import { Badge, ListRow, showOverlay, Text } from '@/src/components/ui';
import { useAccounts } from '@/src/hooks/useAccounts';
import { useRecord } from '@/src/hooks/useRecordView';
import { formatDate, formatSignedMoney, joinDetails } from '@/src/utils/format';
import { describeDecision } from './describeDecision';
import { RowDecisionSheet } from './RowDecisionSheet';

interface PlannedRowItemProps {
  row: PlannedRow;
  account: Account;
  onChange: (decision: RowDecision) => void;
}

/** A statement row as it will be saved. */
export function PlannedRowItem({ row, account, onChange }: PlannedRowItemProps): ReactNode {
  const { t } = useTranslation('imports');
  const { decision, amount } = row;
  const category = useRecord('category', decision.action === 'add' ? decision.categoryId : null);
  const { label, description, ...appearance } = describeDecision(decision, row, account, useAccounts());
  const addsTransaction = decision.action !== 'skip' && decision.action !== 'match';
  const addedColor = amount > 0 ? 'positive' : 'text';

  function renderFooter(): ReactNode {
    if ('categoryId' in decision && row.opposite)
      return <Badge tone="warning" label={t('decisions.possibleTransfer')} />;
    if (!('transactionId' in decision || 'targetId' in decision)) return null;
    return (
      <Text variant="captionStrong" color="positive" numberOfLines={2}>
        {description}
      </Text>
    );
  }

  return (
    <ListRow
      {...(category ? getCategoryAppearance(category) : appearance)}
      title={row.description || t('statement.noDescription')}
      subtitle={joinDetails(formatDate(row.date), category?.name ?? label)}
      footer={renderFooter()}
      value={formatSignedMoney(amount, account.currency)}
      valueColor={addsTransaction ? addedColor : 'muted'}
      onPress={() => showOverlay(<RowDecisionSheet row={row} account={account} onChange={onChange} />)}
    />
  );
}
