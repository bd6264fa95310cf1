import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import { listPossibleDecisions, type PlannedRow } from '@/core/imports/statement/plan';
import type { RowDecision } from '@/core/imports/statement/protocol';
import { toCategoryOptions } from '@/src/components/categories/categoryAppearance';
import {
  Button,
  LeadAmount,
  Notice,
  pickOption,
  SelectField,
  Sheet,
  Stack,
  Text,
  useOverlay,
} from '@/src/components/ui';
import { useAccounts } from '@/src/hooks/useAccounts';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { formatDate, formatSignedMoney, joinDetails } from '@/src/utils/format';
import { describeDecision } from './describeDecision';

interface RowDecisionSheetProps {
  row: PlannedRow;
  account: Account;
  onChange: (decision: RowDecision) => void;
}

/** Chooses how one row is saved. Each choice applies at once. */
export function RowDecisionSheet({ row, account, onChange }: RowDecisionSheetProps): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const { close } = useOverlay();
  const accounts = useAccounts();
  const [decision, setDecision] = useState(row.decision);
  const categories = useCategoryList(null, decision.action === 'add' && row.amount > 0 ? 'income' : 'expense');
  const categoryOptions = toCategoryOptions(categories.filter(({ archived }) => !archived));
  const { label, description } = describeDecision(decision, row, account, accounts);

  const pairing: RowDecision | undefined = row.opposite && { action: 'pair', transactionId: row.opposite.id };

  function changeDecision(changed: RowDecision): void {
    setDecision(changed);
    onChange(changed);
  }

  async function pickDecision(): Promise<void> {
    const decisions = listPossibleDecisions(row, account, accounts);
    const currentIndex = decisions.findIndex((other) =>
      isEqual(omit(other, 'categoryId'), omit(decision, 'categoryId'))
    );
    const index = await pickOption({
      title: t('decisions.saveAs'),
      value: currentIndex,
      options: decisions.map((option, value) => ({ value, ...describeDecision(option, row, account, accounts) })),
    });
    const picked = index === undefined || index === currentIndex ? undefined : decisions[index];
    if (picked) changeDecision(picked);
  }

  async function pickCategory(current: Extract<RowDecision, { categoryId: unknown }>): Promise<void> {
    const categoryId = await pickOption({
      title: t('common:category'),
      options: categoryOptions,
      value: current.categoryId,
    });
    if (categoryId !== undefined) changeDecision({ ...current, categoryId });
  }

  return (
    <Sheet title={t('line', { line: row.line })} action={<Button label={t('common:done')} onPress={close} />}>
      <Stack gap="xs">
        <LeadAmount color={row.amount > 0 ? 'positive' : 'text'}>
          {formatSignedMoney(row.amount, account.currency)}
        </LeadAmount>
        <Text color="muted">{joinDetails(formatDate(row.date), row.description)}</Text>
      </Stack>
      {pairing && 'categoryId' in decision && (
        <Notice
          tone="warning"
          message={t('decisions.pairingOffer', {
            description: '',
            ...describeDecision(pairing, row, account, accounts),
          })}
          action={{ label: t('decisions.acceptOffer'), onPress: () => changeDecision(pairing) }}
        />
      )}
      <SelectField label={t('decisions.saveAs')} valueLabel={label} hint={description} onPress={pickDecision} />
      {'categoryId' in decision && (
        <SelectField
          label={t('common:category')}
          valueLabel={categoryOptions.find(({ value }) => value === decision.categoryId)?.label}
          onPress={() => pickCategory(decision)}
        />
      )}
    </Sheet>
  );
}
