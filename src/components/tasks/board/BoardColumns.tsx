import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SPACE } from '@/src/constants/theme';
import { useBoardColumns, type BoardDetails } from '@/src/hooks/useBoards';
import { BoardColumn } from './BoardColumn';
import { computeBoardLayout } from './boardGeometry';
import { DragPreview } from './DragPreview';
import { TaskCard } from './TaskCard';
import { useBoardDrag } from './useBoardDrag';

export function BoardColumns({ board }: { board: BoardDetails }): ReactNode {
  const columns = useBoardColumns(board);
  const layout = computeBoardLayout(useWindowDimensions().width, columns.length);
  const drag = useBoardDrag(layout);
  const { viewportRef, scrollViewRef, handleScroll, draggedTask } = drag;
  return (
    <View ref={viewportRef} collapsable={false} style={{ flex: 1 }}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        onScroll={handleScroll}
        snapToInterval={layout.columnWidth + layout.columnGap}
        decelerationRate="fast"
        contentContainerStyle={{
          gap: layout.columnGap,
          paddingHorizontal: layout.sidePadding,
          paddingBottom: SPACE.sm,
        }}
      >
        {columns.map((column, index) => (
          <BoardColumn key={column.name} board={board} column={column} columnIndex={index} drag={drag} />
        ))}
      </Animated.ScrollView>
      {draggedTask && (
        <DragPreview drag={drag}>
          <TaskCard task={draggedTask} board={board} />
        </DragPreview>
      )}
    </View>
  );
}
