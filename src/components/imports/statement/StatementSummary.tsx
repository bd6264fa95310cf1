import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import type { StatementPlan } from '@/core/imports/statement/plan';
import type { StatementMapping, StatementPreview } from '@/core/imports/statement/protocol';
import { KeyValueRow, ListRow, Notice, RowGroup, showOverlay, SwitchRow } from '@/src/components/ui';
import { useAccountValues } from '@/src/hooks/useAccounts';
import type { ImportDraft } from '@/src/hooks/useImports';
import { countSkippedLines, listSkippedLines } from '@/src/hooks/useStatementImport';
import { showErrorToast } from '@/src/hooks/useToast';
import { formatMoney, formatSignedMoney, joinDetails } from '@/src/utils/format';
import { describePeriod } from '../describePeriod';
import { SkippedLinesRow } from '../SkippedLines';
import { ColumnsSheet, getColumnName } from './ColumnsSheet';

/** "12 new transactions · 2 matched". */
export function describeCounts({
  addedCount,
  matchedCount,
}: Pick<StatementPlan, 'addedCount' | 'matchedCount'>): string {
  return joinDetails(
    translate('imports:statement.addedCount', { count: addedCount }),
    matchedCount > 0 && translate('imports:statement.matchedCount', { count: matchedCount })
  );
}

interface ColumnsRowProps {
  preview: StatementPreview;
  onApply: (mapping: StatementMapping) => Promise<void>;
}

export function ColumnsRow({ preview, onApply }: ColumnsRowProps): ReactNode {
  const { t } = useTranslation('imports');
  const { dateColumn, descriptionColumns, amountColumn, debitColumn, creditColumn } = preview.mapping;
  const usedColumns = [dateColumn, ...descriptionColumns, amountColumn, debitColumn, creditColumn];
  return (
    <ListRow
      icon="grid-outline"
      tone="neutral"
      title={t('columns.title')}
      subtitle={joinDetails(...usedColumns.map((index) => index !== null && getColumnName(preview, index)))}
      hasChevron
      onPress={() => showOverlay(<ColumnsSheet preview={preview} onApply={onApply} />)}
    />
  );
}

interface StatementSummaryProps extends Pick<ColumnsRowProps, 'onApply'> {
  account: Account;
  draft: ImportDraft<StatementPreview>;
  plan: StatementPlan;
}

/** What the import adds up to, and the controls for how the file is read. */
export function StatementSummary({
  account,
  draft: { file, preview },
  plan,
  onApply,
}: StatementSummaryProps): ReactNode {
  const { t } = useTranslation('imports');
  const { currency } = account;
  const { mapping, fileCurrency } = preview;
  const { balance } = useAccountValues()(account);
  const skippedCount = countSkippedLines(preview, plan);
  return (
    <>
      {fileCurrency !== null && fileCurrency !== currency && (
        <Notice tone="warning" message={t('statement.otherCurrency', { fileCurrency, currency })} />
      )}
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={describeCounts(plan)}
          subtitle={joinDetails(describePeriod(plan.rows), file.fileName)}
        />
        {plan.moneyIn > 0 && (
          <KeyValueRow
            label={t('statement.moneyIn')}
            value={formatSignedMoney(plan.moneyIn, currency)}
            valueColor="positive"
          />
        )}
        {plan.moneyOut < 0 && (
          <KeyValueRow label={t('statement.moneyOut')} value={formatSignedMoney(plan.moneyOut, currency)} />
        )}
        {plan.addedCount > 0 && (
          <KeyValueRow
            label={t('statement.balanceAfter')}
            value={formatMoney(balance + plan.moneyIn + plan.moneyOut, currency)}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ColumnsRow preview={preview} onApply={onApply} />
        {skippedCount > 0 && (
          <SkippedLinesRow count={skippedCount} listLines={() => listSkippedLines(preview, plan, currency)} />
        )}
        <SwitchRow
          label={t('statement.invertSign')}
          hint={t('statement.invertSignHint')}
          value={mapping.invertsSign ?? false}
          onChange={(invertsSign) => void onApply({ ...mapping, invertsSign }).catch(showErrorToast)}
        />
      </RowGroup>
    </>
  );
}
