import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { clamp, scrollTo, useAnimatedStyle, useFrameCallback } from 'react-native-reanimated';
import { BOARD_DRAG } from '@/src/constants/tasks.config';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { usePalette } from '@/src/hooks/usePalette';
import { getEdgeScrollVelocity, getMaxScrollOffset } from './boardGeometry';
import type { BoardDrag } from './useBoardDrag';

/** Scrolls the board on every frame in which the pointer is near its left or right edge. */
function useEdgeScrolling({ layout, scrollViewRef, scrollOffset, pointerPosition }: BoardDrag): void {
  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const distance = getEdgeScrollVelocity(layout, pointerPosition.get().x) * (timeSincePreviousFrame ?? 0);
    if (distance === 0) return;
    scrollOffset.set(clamp(scrollOffset.get() + distance, 0, getMaxScrollOffset(layout)));
    scrollTo(scrollViewRef, scrollOffset.get(), 0, false);
  });
}

/** The copy of the dragged card that follows the pointer. It lies above the columns, which would clip the card. */
export function DragPreview({ drag, children }: PropsWithChildren<{ drag: BoardDrag }>): ReactNode {
  const { layout, pointerPosition, grabOffset } = drag;
  const palette = usePalette();
  useEdgeScrolling(drag);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointerPosition.get().x - grabOffset.get().x },
      { translateY: pointerPosition.get().y - grabOffset.get().y },
      { rotate: BOARD_DRAG.previewRotation },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        {
          position: 'absolute',
          top: 0,
          left: 0,
          width: layout.columnWidth - 2 * SPACE.sm,
          borderRadius: RADIUS.control,
          boxShadow: `0 ${SPACE.sm}px ${SPACE.xl}px ${palette.gradientInset}`,
          pointerEvents: 'none',
        },
        positionStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}
