import { createContext, useContext, useEffect, useState } from 'react';
import { createAttachmentRuntime, type AttachmentRuntime } from '@/src/services/attachmentRuntime';
import type { Upload } from '@/src/store/uploadQueue';
import { useAppRuntime, useUserRuntime } from './useRuntime';

export const AttachmentRuntimeContext = createContext<AttachmentRuntime | null>(null);

export function useAttachmentRuntime(): AttachmentRuntime {
  const runtime = useContext(AttachmentRuntimeContext);
  if (!runtime) throw new Error('useAttachmentRuntime must be called inside UploadProvider');
  return runtime;
}

/** Loads the user's upload queue and sends it while mounted. `onRefusal` must have a stable identity. */
export function useAttachmentRuntimeLifecycle(onRefusal: (upload: Upload) => void): AttachmentRuntime {
  const appRuntime = useAppRuntime();
  const userRuntime = useUserRuntime();
  const [runtime] = useState(() => createAttachmentRuntime(appRuntime, userRuntime));

  useEffect(() => {
    runtime.queue.loadUploads().catch(console.error);
    runtime.uploader.startSending(onRefusal);
    return () => {
      runtime.uploader.stopSending();
      const isSignedOut = appRuntime.sessions.getSession()?.userId !== userRuntime.userId;
      // Unsent uploads belong to the user, and are sent when they sign in again.
      if (isSignedOut) runtime.clearCache().catch(console.error);
      if (appRuntime.sessions.isUserDeleted(userRuntime.userId)) runtime.discardUploads().catch(console.error);
    };
  }, [appRuntime, userRuntime, runtime, onRefusal]);

  return runtime;
}
