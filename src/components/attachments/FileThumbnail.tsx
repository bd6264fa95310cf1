import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { isImageMime } from '@/core/attachments/fileTypes';
import { Icon, Stack, Text } from '@/src/components/ui';
import { THUMBNAIL_SIZE } from '@/src/constants/attachments.config';
import { SIZE, SPACE } from '@/src/constants/theme';
import type { ViewableFile } from '@/src/hooks/useAttachments';
import { useImagePreview } from '@/src/hooks/useImagePreview';
import { usePalette } from '@/src/hooks/usePalette';

/** Decorative. The control around it carries the file's name. A small one is the size of a row's icon tile. */
export function FileThumbnail({ file, isSmall }: { file: ViewableFile; isSmall?: boolean }): ReactNode {
  const { hairline } = usePalette();
  const preview = useImagePreview(file);
  const size = isSmall ? SIZE.tile : THUMBNAIL_SIZE;
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      gap="xxs"
      background="inset"
      radius="control"
      style={{ width: size, height: size, overflow: 'hidden', borderWidth: SIZE.hairline, borderColor: hairline }}
    >
      {preview.status === 'ready' ? (
        <Image
          source={{ uri: preview.uri }}
          resizeMethod="resize"
          onError={preview.onDecodeError}
          style={{ width: size, height: size }}
        />
      ) : (
        <>
          <Icon name={isImageMime(file.mime) ? 'image-outline' : 'document-text-outline'} color="primary" />
          {!isSmall && (
            <Text variant="caption" color="muted" numberOfLines={1} style={{ maxWidth: size - SPACE.md }}>
              {file.fileName}
            </Text>
          )}
        </>
      )}
    </Stack>
  );
}
