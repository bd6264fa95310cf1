import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Sheet, Stack, useOverlay } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { showErrorToast } from '@/src/hooks/useToast';

/** The camera is unavailable if access is denied or if it cannot start. */
export type CameraResult = { status: 'captured'; uri: string } | { status: 'unavailable' };

export function CameraSheet({ onResult }: { onResult: (result: CameraResult) => void }): ReactNode {
  const { t } = useTranslation('attachments');
  const { close } = useOverlay();
  const camera = useRef<CameraView>(null);
  const [permission, requestPermission] = useCameraPermissions({ get: false });
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isLightOn, setIsLightOn] = useState(false);

  function closeWithResult(result: CameraResult): void {
    onResult(result);
    close();
  }

  const requestAccess = useEffectEvent(async () => {
    const response = await requestPermission().catch(() => undefined);
    if (!response?.granted) closeWithResult({ status: 'unavailable' });
  });
  useEffect(() => void requestAccess(), []);

  function capturePhoto(): void {
    setIsCapturing(true);
    camera.current
      ?.takePictureAsync()
      .then(({ uri }) => closeWithResult({ status: 'captured', uri }), showErrorToast)
      .finally(() => setIsCapturing(false));
  }

  return (
    <Sheet
      title={t('sources.camera')}
      action={
        <IconButton
          icon={isLightOn ? 'flash' : 'flash-off-outline'}
          label={t(isLightOn ? 'camera.lightOff' : 'camera.lightOn')}
          onPress={() => setIsLightOn(!isLightOn)}
        />
      }
      isTall
      hasOwnScrolling
    >
      <Stack gap="lg" paddingX="gutter" grows style={{ paddingBottom: SPACE.xl }}>
        <Stack background="backdrop" radius="card" grows style={{ overflow: 'hidden' }}>
          {permission?.granted && (
            <CameraView
              ref={camera}
              facing="back"
              enableTorch={isLightOn}
              onCameraReady={() => setIsReady(true)}
              onMountError={() => closeWithResult({ status: 'unavailable' })}
              style={{ flex: 1 }}
            />
          )}
        </Stack>
        <Button
          icon="camera-outline"
          label={t('camera.capture')}
          onPress={capturePhoto}
          isDisabled={!isReady}
          isLoading={isCapturing}
        />
      </Stack>
    </Sheet>
  );
}
