import { useCallback, useState } from 'react';
import type { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import type { Task } from '@/core/tasks/records';
import type { BoardLayout } from './boardGeometry';
import { useBrowserDefaultsGuard } from './useBrowserDefaultsGuard';

interface Point {
  x: number;
  y: number;
}

/** The drag state that a board shares with its columns, its cards and the drag preview. */
export interface BoardDrag {
  layout: BoardLayout;
  viewportRef: AnimatedRef<View>;
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  handleScroll: ScrollHandlerProcessed;
  /** Relative to the viewport. */
  pointerPosition: SharedValue<Point>;
  /** Where the drag started, relative to the card. */
  grabOffset: SharedValue<Point>;
  draggedTask: Task | null;
  startDrag: (task: Task) => void;
  endDrag: () => void;
}

export function useBoardDrag(layout: BoardLayout): BoardDrag {
  const viewportRef = useAnimatedRef<View>();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    'worklet';
    scrollOffset.set(contentOffset.x);
  });
  const pointerPosition = useSharedValue({ x: 0, y: 0 });
  const grabOffset = useSharedValue({ x: 0, y: 0 });
  const [draggedTask, setDraggedTask] = useState<Task | null>(null);
  const cancelBrowserDefaults = useBrowserDefaultsGuard();
  const endDrag = useCallback(() => setDraggedTask(null), []);

  function startDrag(task: Task): void {
    cancelBrowserDefaults();
    setDraggedTask(task);
  }
  return {
    layout,
    viewportRef,
    scrollViewRef,
    scrollOffset,
    handleScroll,
    pointerPosition,
    grabOffset,
    draggedTask,
    startDrag,
    endDrag,
  };
}
