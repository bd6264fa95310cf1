import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getLastColumn } from '@/core/tasks/boards';
import type { Task } from '@/core/tasks/records';
import { Inline, Stack, Text } from '@/src/components/ui';
import { BOARD_SIZE } from '@/src/constants/tasks.config';
import { RADIUS, SIZE } from '@/src/constants/theme';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import type { BoardDetails, ColumnTasks } from '@/src/hooks/useBoards';
import { usePalette } from '@/src/hooks/usePalette';
import { findColumnIndex } from './boardGeometry';
import { DraggableTask } from './DraggableTask';
import { TaskCard } from './TaskCard';
import type { BoardDrag } from './useBoardDrag';

interface BoardColumnProps {
  board: BoardDetails;
  column: ColumnTasks;
  columnIndex: number;
  drag: BoardDrag;
}

/** Outlines the column while the dragged card would be dropped in it. */
function DropTargetOutline({ columnIndex, drag }: Pick<BoardColumnProps, 'columnIndex' | 'drag'>): ReactNode {
  const { layout, scrollOffset, pointerPosition } = drag;
  const palette = usePalette();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: findColumnIndex(layout, scrollOffset.get() + pointerPosition.get().x) === columnIndex ? 1 : 0,
  }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {
          borderWidth: BOARD_SIZE.dropTargetBorder,
          borderColor: palette.primary,
          borderRadius: RADIUS.card,
          pointerEvents: 'none',
        },
        visibilityStyle,
      ]}
    />
  );
}

export function BoardColumn({ board, column, columnIndex, drag }: BoardColumnProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { openScreen } = useAppNavigation();

  function renderTask(task: Task): ReactElement {
    const card = <TaskCard task={task} board={board} onPress={() => openScreen('Task', { taskId: task.id })} />;
    return (
      <Stack paddingX="sm" paddingY="xs">
        {board.canEdit ? (
          <DraggableTask task={task} columns={board.columns} drag={drag}>
            {card}
          </DraggableTask>
        ) : (
          card
        )}
      </Stack>
    );
  }

  return (
    <Stack
      role="group"
      aria-label={column.name}
      background="inset"
      radius="card"
      style={{ width: drag.layout.columnWidth, overflow: 'hidden' }}
    >
      <Inline gap="sm" paddingX="md" style={{ minHeight: SIZE.touchTarget }}>
        <Text role="heading" aria-level={2} variant="heading">
          {column.name}
        </Text>
        <Text variant="strong" color="muted" grows>
          {column.tasks.length}
        </Text>
        {board.requireApproval && column.name === getLastColumn(board) && (
          <Text variant="caption" color="muted">
            {t('column.needsApproval')}
          </Text>
        )}
      </Inline>
      <FlashList
        data={column.tasks}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderTask(item)}
        ListEmptyComponent={
          <Stack padding="xl">
            <Text variant="caption" color="muted" align="center">
              {t(board.canEdit ? 'column.dropHint' : 'column.empty')}
            </Text>
          </Stack>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: SIZE.floatingButtonClearance }}
      />
      {drag.draggedTask && <DropTargetOutline columnIndex={columnIndex} drag={drag} />}
    </Stack>
  );
}
