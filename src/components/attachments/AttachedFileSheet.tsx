import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, IconButton, Notice, showOverlay, useOverlay } from '@/src/components/ui';
import { useAttachedFiles, useUploads, type AttachedFile } from '@/src/hooks/useAttachments';
import { FileViewerSheet } from './FileViewerSheet';

type FileReference = Pick<AttachedFile, 'id' | 'parentType' | 'parentId'>;

function UploadStatusNotice({ file }: { file: AttachedFile }): ReactNode {
  const { t } = useTranslation(['attachments', 'common']);
  const { retryUpload } = useUploads();
  if (file.refusalMessage === null) return <Notice icon="cloud-upload-outline" message={t('waiting')} />;
  return (
    <Notice
      tone="negative"
      message={file.refusalMessage}
      action={{ label: t('common:retry'), onPress: () => retryUpload(file) }}
    />
  );
}

function AttachedFileSheet({ id, parentType, parentId, canEdit }: FileReference & { canEdit: boolean }): ReactNode {
  const { t } = useTranslation(['attachments', 'common']);
  const { close } = useOverlay();
  const { removeFile } = useUploads();
  const file = useAttachedFiles({ parentType, parentId }).find((candidate) => candidate.id === id);
  const isRemoved = file === undefined;

  useEffect(() => {
    if (isRemoved) close();
  }, [isRemoved, close]);
  if (!file) return null;

  const { fileName } = file;
  const isStored = file.status === 'stored';
  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('removal.title'),
      message: t(isStored ? 'removal.stored' : 'removal.unsent', { fileName }),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeFile(file);
  };

  return (
    <FileViewerSheet
      file={file}
      notice={!isStored && <UploadStatusNotice file={file} />}
      action={
        file.canRemove &&
        (canEdit || !isStored) && (
          <IconButton
            icon="trash-outline"
            color="negative"
            label={t('removeFile', { fileName })}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}

/** Opens the viewer. Without `canEdit`, only a file that has not reached the server can be removed. */
export function showAttachedFile({ id, parentType, parentId }: FileReference, { canEdit = false } = {}): Promise<void> {
  return showOverlay(<AttachedFileSheet id={id} parentType={parentType} parentId={parentId} canEdit={canEdit} />);
}
