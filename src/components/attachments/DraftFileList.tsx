import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, showOverlay, Stack } from '@/src/components/ui';
import type { DraftFile } from '@/src/validation/attachments';
import { FileThumbnail } from './FileThumbnail';
import { FileViewerSheet } from './FileViewerSheet';
import { formatFileSize } from './formatFileSize';

interface DraftFileListProps {
  files: readonly DraftFile[];
  onChange: (files: DraftFile[]) => void;
}

/** The files chosen in a form. Renders nothing if there are none. */
export function DraftFileList({ files, onChange }: DraftFileListProps): ReactNode {
  const { t } = useTranslation('attachments');
  if (files.length === 0) return null;
  return (
    <Stack>
      {files.map((file) => (
        <ListRow
          key={file.id}
          leading={<FileThumbnail file={file} isSmall />}
          title={file.fileName}
          subtitle={formatFileSize(file.sizeBytes)}
          onPress={() => showOverlay(<FileViewerSheet file={file} />)}
          trailing={
            <IconButton
              icon="close-circle"
              color="muted"
              label={t('removeFile', { fileName: file.fileName })}
              onPress={() => onChange(files.filter(({ id }) => id !== file.id))}
            />
          }
        />
      ))}
    </Stack>
  );
}
