import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Stack } from '@/src/components/ui';
import { DOUBLE_TAP_IMAGE_ZOOM, MAX_IMAGE_ZOOM } from '@/src/constants/attachments.config';

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Limits `offset` so that the scaled image still covers a frame of `frameLength`. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactNode {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_IMAGE_ZOOM));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_IMAGE_ZOOM;
      scale.set(withTiming(targetScale));
      // These offsets keep the tapped point under the finger.
      offsetX.set(withTiming((width / 2 - x) * (targetScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (targetScale - 1)));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Stack
        collapsable={false}
        background="inset"
        radius="card"
        grows
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        style={{ overflow: 'hidden' }}
      >
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>
          <Image
            source={{ uri }}
            role="img"
            accessible
            aria-label={label}
            resizeMode="contain"
            resizeMethod="scale"
            onError={onError}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </Stack>
    </GestureDetector>
  );
}
