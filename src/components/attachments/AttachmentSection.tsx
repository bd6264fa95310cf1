import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttachmentParent } from '@/core/attachments/records';
import { Card, Icon, Inline, Section, Stack, Text, Touchable } from '@/src/components/ui';
import { SPACE, TONES } from '@/src/constants/theme';
import { useAttachedFiles, useUploads } from '@/src/hooks/useAttachments';
import { AddFileButton } from './AddFileButton';
import { showAttachedFile } from './AttachedFileSheet';
import { FileThumbnail } from './FileThumbnail';
import { RefusedUploadNotice } from './RefusedUploadNotice';

const STATUS_MARKERS = {
  waiting: { icon: 'cloud-upload-outline', ...TONES.primary },
  refused: { icon: 'alert-circle-outline', ...TONES.negative },
} as const;

function StatusMarker({ status }: { status: keyof typeof STATUS_MARKERS }): ReactNode {
  const { icon, foreground, background } = STATUS_MARKERS[status];
  return (
    <Stack
      padding="xs"
      radius="pill"
      background={background}
      style={{ position: 'absolute', top: SPACE.xxs, right: SPACE.xxs }}
    >
      <Icon name={icon} size="smallIcon" color={foreground} />
    </Stack>
  );
}

interface AttachmentSectionProps extends AttachmentParent {
  title: string;
  canEdit: boolean;
}

/** The stored and waiting files of a record. Renders nothing if there are none and none can be added. */
export function AttachmentSection({ parentType, parentId, title, canEdit }: AttachmentSectionProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { queueUploads } = useUploads();
  const files = useAttachedFiles({ parentType, parentId });
  if (files.length === 0 && !canEdit) return null;

  const waitingCount = files.filter(({ status }) => status === 'waiting').length;
  const refusedFiles = files.filter(({ status }) => status === 'refused');
  return (
    <Section title={title}>
      <Card>
        {files.length > 0 && (
          <Inline gap="sm" wraps>
            {files.map((file) => (
              <Touchable
                key={file.id}
                aria-label={t('viewFile', { fileName: file.fileName })}
                onPress={() => showAttachedFile(file, { canEdit })}
              >
                <FileThumbnail file={file} />
                {file.status !== 'stored' && <StatusMarker status={file.status} />}
              </Touchable>
            ))}
          </Inline>
        )}
        {waitingCount > 0 && (
          <Text role="status" variant="caption" color="muted">
            {t('waitingCount', { count: waitingCount })}
          </Text>
        )}
        {refusedFiles.map((file) => (
          <RefusedUploadNotice key={file.id} file={file} />
        ))}
        {canEdit && <AddFileButton onAdd={(file) => queueUploads(parentType, parentId, [file])} />}
      </Card>
    </Section>
  );
}
