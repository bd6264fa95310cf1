import { t } from 'i18next';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import type { Account } from '@/core/accounts/records';
import type { StatementPreview, StatementRow } from '@/core/imports/statement/protocol';
import { applyDecisions, type DecisionOverrides, type StatementPlan } from '@/core/imports/statement/plan';
import { REVIEW_RECORD_TYPES, reviewStatement } from '@/core/imports/statement/review';
import type { SkippedLine } from '@/core/imports/table';
import { formatDate, formatSignedMoney, joinDetails } from '@/src/utils/format';
import { useFilePreview, useImportHistory, type FilePreview } from './useImports';
import { useRecordView } from './useRecordView';

/** Starts from the mapping of the account's latest import. */
export function useStatementPreview({ id, currency }: Account): FilePreview<StatementPreview> {
  const [latestImport] = useImportHistory(id);
  return useFilePreview('/imports/statement', { query: { currency }, initialMapping: latestImport?.mapping });
}

/** What importing `preview` would do, given the user's current transactions and their `overrides`. */
export function useStatementPlan(
  account: Account,
  preview: StatementPreview,
  overrides: DecisionOverrides
): StatementPlan {
  const view = useRecordView(...REVIEW_RECORD_TYPES);
  const review = useMemo(() => {
    const datedRows = preview.rows.filter((row): row is StatementRow => row.date !== null);
    return reviewStatement(view, account, datedRows);
  }, [view, account, preview]);
  return useMemo(() => applyDecisions(review, overrides), [review, overrides]);
}

export function countSkippedLines({ skipped }: StatementPreview, plan: StatementPlan): number {
  return skipped.length + plan.importedRows.length + plan.excludedRows.length;
}

/** Every line of the file that `plan` does not import, in line order. */
export function listSkippedLines(preview: StatementPreview, plan: StatementPlan, currency: string): SkippedLine[] {
  const toLines = (rows: readonly StatementRow[], reason: string): SkippedLine[] =>
    rows.map(({ line, date, description, amount }) => ({
      line,
      reason,
      text: joinDetails(formatDate(date), description, formatSignedMoney(amount, currency)),
    }));
  return sortBy(
    [
      ...preview.skipped,
      ...toLines(plan.importedRows, t('imports:skipped.alreadyImported')),
      ...toLines(plan.excludedRows, t('imports:skipped.leftOut')),
    ],
    'line'
  );
}
