import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SplitwisePreview } from '@/core/imports/splitwise/protocol';
import { ImportStart } from '@/src/components/imports/ImportStart';
import { SplitwiseImport } from '@/src/components/imports/splitwise/SplitwiseImport';
import { Screen } from '@/src/components/ui';
import { useFilePreview } from '@/src/hooks/useImports';

export function SplitwiseImportScreen(): ReactNode {
  const { t } = useTranslation('imports');
  const filePreview = useFilePreview<SplitwisePreview>('/imports/splitwise');
  const { draft, pickFile, discardDraft } = filePreview;
  return (
    <Screen
      title={t('splitwise.title')}
      actions={[draft && { icon: 'folder-open-outline', label: t('chooseOtherFile'), onPress: pickFile }]}
    >
      {draft ? (
        <SplitwiseImport key={draft.importId} draft={draft} onUndone={discardDraft} />
      ) : (
        <ImportStart
          title={t('splitwise.introTitle')}
          message={t('splitwise.introMessage')}
          filePreview={filePreview}
          accountId={null}
        />
      )}
    </Screen>
  );
}
