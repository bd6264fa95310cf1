import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileImport } from '@/core/imports/records';
import { Card, EmptyState, ListRow, Notice, RowGroup, ScreenScroll, Section } from '@/src/components/ui';
import { useImportHistory, type FilePreview } from '@/src/hooks/useImports';
import { useRecord } from '@/src/hooks/useRecordView';
import { formatTimestamp, joinDetails } from '@/src/utils/format';
import { ImportProgress } from './ImportProgress';
import { UndoImportButton } from './UndoImportButton';

function ImportHistoryRow({ fileImport }: { fileImport: FileImport }): ReactNode {
  const { t } = useTranslation('imports');
  const { fileName, groupId, createdAt, addedCount, matchedCount } = fileImport;
  return (
    <ListRow
      title={useRecord('team', groupId)?.name ?? fileName}
      subtitle={joinDetails(formatTimestamp(createdAt), t('rowCount', { count: addedCount + matchedCount }))}
      trailing={<UndoImportButton fileImport={fileImport} isSmall />}
    />
  );
}

interface ImportStartProps {
  title: string;
  message: string;
  filePreview: FilePreview<unknown>;
  /** Null for Splitwise imports. */
  accountId: string | null;
}

/** The first step of an import: how to get the file, the button that picks it, and the earlier imports. */
export function ImportStart({ title, message, filePreview, accountId }: ImportStartProps): ReactNode {
  const { t } = useTranslation('imports');
  const history = useImportHistory(accountId);
  const { isReading, errorMessage, pickFile } = filePreview;
  if (isReading) return <ImportProgress stage="reading" />;
  return (
    <ScreenScroll>
      {errorMessage !== undefined && <Notice tone="negative" message={errorMessage} />}
      <Card>
        <EmptyState
          icon="document-text-outline"
          title={title}
          message={message}
          action={{ label: t('chooseFile'), onPress: pickFile }}
        />
      </Card>
      {history.length > 0 && (
        <Section title={t('history.title')}>
          <RowGroup>
            {history.map((fileImport) => (
              <ImportHistoryRow key={fileImport.id} fileImport={fileImport} />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScreenScroll>
  );
}
