import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isImageMime } from '@/core/attachments/fileTypes';
import { Button, EmptyState, LoadingState, Sheet, Stack } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useFileSharing, type ViewableFile } from '@/src/hooks/useAttachments';
import { useImagePreview } from '@/src/hooks/useImagePreview';
import { describeError } from '@/src/hooks/useToast';
import { formatFileSize } from './formatFileSize';
import { ZoomableImage } from './ZoomableImage';

function FilePreview({ file }: { file: ViewableFile }): ReactNode {
  const { t } = useTranslation(['attachments', 'common']);
  const preview = useImagePreview(file);
  switch (preview.status) {
    case 'ready':
      return <ZoomableImage uri={preview.uri} label={file.fileName} onError={preview.onDecodeError} />;
    case 'loading':
      return <LoadingState />;
    case 'failed':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('viewer.unavailableTitle')}
          message={describeError(preview.error)}
          action={{ label: t('common:retry'), onPress: preview.retryDownload }}
        />
      );
    case 'unsupported':
      return (
        <EmptyState
          icon="document-text-outline"
          title={t('viewer.documentTitle')}
          message={formatFileSize(file.sizeBytes)}
        />
      );
  }
}

interface FileViewerSheetProps {
  file: ViewableFile;
  /** A button in the title row. */
  action?: ReactNode;
  /** Shown under the title row. */
  notice?: ReactNode;
}

/** Shows an image in full. Any file can be handed to another app from here. */
export function FileViewerSheet({ file, action, notice }: FileViewerSheetProps): ReactNode {
  const { t } = useTranslation('attachments');
  const sharing = useFileSharing();
  const isImage = isImageMime(file.mime);
  return (
    <Sheet title={file.fileName} action={action} pinnedContent={notice} isTall={isImage} hasOwnScrolling>
      <Stack gap="lg" paddingX="gutter" grows={isImage} style={{ paddingBottom: SPACE.xl }}>
        <Stack justify="center" grows={isImage}>
          <FilePreview file={file} />
        </Stack>
        <Button
          variant={isImage ? 'outline' : 'solid'}
          icon={isImage ? 'share-outline' : 'open-outline'}
          label={t(isImage ? 'viewer.share' : 'viewer.open')}
          onPress={() => sharing.mutate(file)}
          isLoading={sharing.isPending}
        />
      </Stack>
    </Sheet>
  );
}
