import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section, showOverlay } from '@/src/components/ui';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useDataExport } from '@/src/hooks/useExports';
import { DeletionSheet } from './DeletionSheet';
import { PasswordSheet } from './PasswordSheet';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation('settings');
  const { deletionRequestedAt } = useCurrentUser();
  const exportData = useDataExport();
  return (
    <Section title={t('account')}>
      <RowGroup>
        <ListRow
          icon="key-outline"
          title={t('password.title')}
          hasChevron
          onPress={() => showOverlay(<PasswordSheet />)}
        />
        <ListRow icon="share-outline" title={t('export')} onPress={exportData} />
        <ListRow
          icon="trash-outline"
          tone="negative"
          title={t('deletion.title')}
          subtitle={deletionRequestedAt === null ? undefined : t('deletion.pending')}
          hasChevron
          onPress={() => showOverlay(<DeletionSheet />)}
        />
      </RowGroup>
    </Section>
  );
}
