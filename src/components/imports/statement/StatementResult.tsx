import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import type { FileImport } from '@/core/imports/records';
import type { StatementPlan } from '@/core/imports/statement/plan';
import type { StatementPreview } from '@/core/imports/statement/protocol';
import { Button, Card, EmptyState, KeyValueRow, RowGroup, ScreenScroll } from '@/src/components/ui';
import { useAccountValues } from '@/src/hooks/useAccounts';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { countSkippedLines, listSkippedLines } from '@/src/hooks/useStatementImport';
import { formatMoney } from '@/src/utils/format';
import { SkippedLinesRow } from '../SkippedLines';
import { UndoImportButton } from '../UndoImportButton';
import { describeCounts } from './StatementSummary';

interface StatementResultProps {
  account: Account;
  fileImport: FileImport;
  preview: StatementPreview;
  /** The plan as it was when the user confirmed it. */
  plan: StatementPlan;
  onUndone: () => void;
}

export function StatementResult({ account, fileImport, preview, plan, onUndone }: StatementResultProps): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const { goBack } = useAppNavigation();
  const { balance } = useAccountValues()(account);
  const skippedCount = countSkippedLines(preview, plan);
  return (
    <ScreenScroll>
      <Card gap="sm">
        <EmptyState icon="checkmark" title={t('statement.doneTitle')} message={describeCounts(fileImport)} />
        <Button label={t('common:done')} onPress={goBack} />
      </Card>
      <RowGroup>
        <KeyValueRow label={t('statement.balanceNow')} value={formatMoney(balance, account.currency)} />
        {skippedCount > 0 && (
          <SkippedLinesRow count={skippedCount} listLines={() => listSkippedLines(preview, plan, account.currency)} />
        )}
      </RowGroup>
      <UndoImportButton fileImport={fileImport} onUndone={onUndone} />
    </ScreenScroll>
  );
}
