import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileImport } from '@/core/imports/records';
import { Button, confirmAction } from '@/src/components/ui';
import { useImportUndo } from '@/src/hooks/useImports';
import { showErrorToast, showToast } from '@/src/hooks/useToast';

interface UndoImportButtonProps {
  fileImport: FileImport;
  /** The short form, for the end of a row. */
  isSmall?: boolean;
  onUndone?: () => void;
}

export function UndoImportButton({ fileImport, isSmall, onUndone }: UndoImportButtonProps): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const { undoImport, isUndoing } = useImportUndo();

  async function confirmAndUndo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('undo.title'),
      message: t(fileImport.groupId ? 'undo.groupMessage' : 'undo.statementMessage'),
      confirmLabel: t('common:undo'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { keptCount } = await undoImport(fileImport.id);
    showToast({ message: keptCount > 0 ? t('undo.doneWithKept', { count: keptCount }) : t('undo.done') });
    onUndone?.();
  }

  return (
    <Button
      variant="plain"
      isSmall={isSmall}
      label={isSmall ? t('common:undo') : t('undo.action')}
      accessibilityLabel={isSmall ? t('history.undoLabel', { fileName: fileImport.fileName }) : undefined}
      isLoading={isUndoing}
      onPress={() => confirmAndUndo().catch(showErrorToast)}
    />
  );
}
