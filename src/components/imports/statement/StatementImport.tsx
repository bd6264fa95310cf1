import { useState, type ReactNode } from 'react';
import type { Account } from '@/core/accounts/records';
import { toCommitRows, type DecisionOverrides, type StatementPlan } from '@/core/imports/statement/plan';
import type { StatementCommit, StatementPreview } from '@/core/imports/statement/protocol';
import { Screen } from '@/src/components/ui';
import { useImportCommit, type FilePreview, type ImportDraft } from '@/src/hooks/useImports';
import { showErrorToast } from '@/src/hooks/useToast';
import { ImportProgress } from '../ImportProgress';
import { useLeaveConfirmation } from '../useLeaveConfirmation';
import { QuestionCard } from './QuestionCard';
import { StatementResult } from './StatementResult';
import { StatementReview, type TitleProps } from './StatementReview';

interface StatementImportProps {
  titleProps: TitleProps;
  account: Account;
  draft: ImportDraft<StatementPreview>;
  filePreview: FilePreview<StatementPreview>;
}

/** The steps from a read file to its result: open questions, the review, then saving. */
export function StatementImport({ titleProps, account, draft, filePreview }: StatementImportProps): ReactNode {
  const { importId, file, preview } = draft;
  const { isReading, applyMapping, discardDraft } = filePreview;
  const { stage, savedImport, commitImport } = useImportCommit<StatementCommit>('/imports/statement/commit', importId);
  const [overrides, setOverrides] = useState<DecisionOverrides>({});
  const [confirmedPlan, setConfirmedPlan] = useState<StatementPlan>();
  const [question] = preview.questions;
  useLeaveConfirmation(Object.keys(overrides).length > 0 && !stage && !savedImport);

  function importStatement(plan: StatementPlan): void {
    setConfirmedPlan(plan);
    commitImport({
      id: importId,
      accountId: account.id,
      fileName: file.fileName,
      mapping: preview.mapping,
      rows: toCommitRows(plan),
    }).catch(showErrorToast);
  }

  if (savedImport && confirmedPlan) {
    return (
      <Screen {...titleProps}>
        <StatementResult
          account={account}
          fileImport={savedImport}
          preview={preview}
          plan={confirmedPlan}
          onUndone={discardDraft}
        />
      </Screen>
    );
  }
  if (stage || isReading) {
    return (
      <Screen {...titleProps} actions={[]}>
        <ImportProgress stage={stage ?? 'reading'} />
      </Screen>
    );
  }
  if (question) {
    return (
      <Screen {...titleProps}>
        <QuestionCard question={question} preview={preview} onApply={applyMapping} />
      </Screen>
    );
  }
  return (
    <StatementReview
      titleProps={titleProps}
      account={account}
      draft={draft}
      overrides={overrides}
      onOverride={(rowId, decision) => setOverrides((current) => ({ ...current, [rowId]: decision }))}
      onApply={applyMapping}
      onConfirm={importStatement}
    />
  );
}
