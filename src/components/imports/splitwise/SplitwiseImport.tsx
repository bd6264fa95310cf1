import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findDuplicateImport } from '@/core/imports/importRecord';
import type { SplitwiseChoices, SplitwiseCommit, SplitwisePreview } from '@/core/imports/splitwise/protocol';
import { confirmAction } from '@/src/components/ui';
import { useImportCommit, useImportHistory, type ImportDraft } from '@/src/hooks/useImports';
import { SplitwiseForm } from './SplitwiseForm';
import { SplitwiseResult } from './SplitwiseResult';

interface SplitwiseImportProps {
  draft: ImportDraft<SplitwisePreview>;
  onUndone: () => void;
}

/** The steps from a read file to its result. */
export function SplitwiseImport({ draft, onUndone }: SplitwiseImportProps): ReactNode {
  const { t } = useTranslation('imports');
  const { importId, file, preview } = draft;
  const { stage, savedImport, commitImport } = useImportCommit<SplitwiseCommit>('/imports/splitwise/commit', importId);
  const duplicate = findDuplicateImport(useImportHistory(null), preview.fingerprint);
  const [submittedChoices, setSubmittedChoices] = useState<SplitwiseChoices>();

  function confirmDuplicate(): Promise<boolean> {
    return confirmAction({
      title: t('splitwise.duplicateTitle'),
      message: t('splitwise.duplicateMessage'),
      confirmLabel: t('splitwise.duplicateConfirm'),
    });
  }

  async function importGroup(choices: SplitwiseChoices): Promise<void> {
    const allowsDuplicate = duplicate !== undefined;
    if (allowsDuplicate && !(await confirmDuplicate())) return;
    const { people, rows, balances } = preview;
    setSubmittedChoices(choices);
    await commitImport({ ...choices, id: importId, fileName: file.fileName, people, rows, balances, allowsDuplicate });
  }

  return savedImport && submittedChoices ? (
    <SplitwiseResult fileImport={savedImport} preview={preview} choices={submittedChoices} onUndone={onUndone} />
  ) : (
    <SplitwiseForm draft={draft} duplicate={duplicate} stage={stage} onSubmit={importGroup} />
  );
}
