import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { measure } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Task } from '@/core/tasks/records';
import { BOARD_DRAG } from '@/src/constants/tasks.config';
import { OPACITY } from '@/src/constants/theme';
import { useCommand } from '@/src/hooks/useCommand';
import { findColumnIndex } from './boardGeometry';
import type { BoardDrag } from './useBoardDrag';

interface DraggableTaskProps extends PropsWithChildren {
  task: Task;
  columns: readonly string[];
  drag: BoardDrag;
}

/** Lets the card in `children` be dragged to another column: after a long press, or at once with a mouse. */
export function DraggableTask({ task, columns, drag, children }: DraggableTaskProps): ReactNode {
  const { tryCommand } = useCommand();
  const { layout, viewportRef, scrollOffset, pointerPosition, grabOffset, draggedTask, startDrag, endDrag } = drag;
  const isDragged = draggedTask?.id === task.id;

  // The gesture reports no end if a sync removes the card during the drag.
  useEffect(() => (isDragged ? endDrag : undefined), [isDragged, endDrag]);

  function startTaskDrag(): void {
    startDrag(task);
  }

  function moveTask(columnIndex: number): void {
    const column = columns[columnIndex];
    if (column !== task.column) void tryCommand('task.update', { id: task.id, column });
  }

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .maxPointers(1)
      .onStart(({ x, y, absoluteX, absoluteY }) => {
        'worklet';
        const viewport = measure(viewportRef);
        grabOffset.set({ x, y });
        pointerPosition.set({ x: absoluteX - (viewport?.pageX ?? 0), y: absoluteY - (viewport?.pageY ?? 0) });
        scheduleOnRN(startTaskDrag);
      })
      .onChange(({ changeX, changeY }) => {
        'worklet';
        const { x, y } = pointerPosition.get();
        pointerPosition.set({ x: x + changeX, y: y + changeY });
      })
      .onEnd((_event, wasReleased) => {
        'worklet';
        if (wasReleased) scheduleOnRN(moveTask, findColumnIndex(layout, scrollOffset.get() + pointerPosition.get().x));
        scheduleOnRN(endDrag);
      });
  }

  const longPressDrag = createDragGesture()
    .withTestId(`longPressDrag:${task.id}`)
    .activateAfterLongPress(BOARD_DRAG.longPressMs)
    .onTouchesDown(({ pointerType }, stateManager) => {
      'worklet';
      if (pointerType === PointerType.MOUSE || pointerType === PointerType.KEY) stateManager.fail();
    });
  const mouseDrag = createDragGesture().onTouchesDown(({ pointerType }, stateManager) => {
    'worklet';
    if (pointerType !== PointerType.MOUSE) stateManager.fail();
  });

  return (
    <GestureDetector gesture={Gesture.Race(longPressDrag, mouseDrag)} touchAction="manipulation">
      <View collapsable={false} style={isDragged && { opacity: OPACITY.disabled }}>
        {children}
      </View>
    </GestureDetector>
  );
}
