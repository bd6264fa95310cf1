import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { isImageMime } from '@/core/attachments/fileTypes';
import { NetworkError } from '@/src/services/apiClient';
import { useAttachmentRuntime } from './useAttachmentRuntime';
import type { ViewableFile } from './useAttachments';
import { useUserId } from './useCurrentUser';

const DOWNLOAD_RETRY_INTERVAL_MS = 10_000;

/** `unsupported` is a document, or an image that this device cannot decode. */
type ImagePreview =
  | { status: 'unsupported' }
  | { status: 'loading' }
  | { status: 'failed'; error: Error; retryDownload: () => unknown }
  | { status: 'ready'; uri: string; onDecodeError: () => void };

/** Loads a local URI at which an `Image` can show `file`. Documents are not downloaded. */
export function useImagePreview(file: ViewableFile): ImagePreview {
  const userId = useUserId();
  const { queue, loadFileUri } = useAttachmentRuntime();
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const isImage = isImageMime(file.mime);
  // A finished upload moves from the queue to the download cache, which changes its URI.
  const isQueued = useStore(queue.state, ({ uploads }) => uploads.some(({ id }) => id === file.id));
  const query = useQuery({
    queryKey: [userId, 'imageUri', file.id, file.uri, isQueued],
    queryFn: () => file.uri ?? loadFileUri(file),
    enabled: isImage,
    refetchInterval: ({ state }) => state.error instanceof NetworkError && DOWNLOAD_RETRY_INTERVAL_MS,
    staleTime: Infinity,
    // The system may clear the download cache, so a URI is kept only while it is shown.
    gcTime: 0,
  });
  const { data: uri, error, refetch } = query;

  if (!isImage) return { status: 'unsupported' };
  if (error) return { status: 'failed', error, retryDownload: refetch };
  if (!uri) return { status: 'loading' };
  if (uri === undecodableUri) return { status: 'unsupported' };
  return { status: 'ready', uri, onDecodeError: () => setUndecodableUri(uri) };
}
