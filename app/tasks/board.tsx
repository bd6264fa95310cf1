import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardColumns } from '@/src/components/tasks/board/BoardColumns';
import { NewTaskSheet } from '@/src/components/tasks/NewTaskSheet';
import {
  Card,
  EmptyState,
  FloatingButton,
  MissingRecordScreen,
  Screen,
  ScreenScroll,
  showOverlay,
} from '@/src/components/ui';
import type { ScreenProps } from '@/src/hooks/useAppNavigation';
import { useBoard, useBoardStatusCounts } from '@/src/hooks/useBoards';
import { joinDetails } from '@/src/utils/format';

export function BoardScreen({ route: { params } }: ScreenProps<'Board'>): ReactNode {
  const { t } = useTranslation('tasks');
  const board = useBoard(params.boardId);
  const hasTasks = useBoardStatusCounts(params.boardId).size > 0;
  if (!board) return <MissingRecordScreen title={t('board')} />;

  const showNewTaskSheet = (): Promise<void> => showOverlay(<NewTaskSheet board={board} />);
  return (
    <Screen
      title={board.name}
      subtitle={joinDetails(!board.canEdit && t('readOnly'), board.teamDetails?.team.name)}
      floatingAction={board.canEdit && <FloatingButton label={t('add')} onPress={showNewTaskSheet} />}
    >
      {hasTasks ? (
        <BoardColumns board={board} />
      ) : (
        <ScreenScroll>
          <Card>
            <EmptyState
              icon="checkbox-outline"
              title={t('empty.title')}
              message={t(board.canEdit ? 'empty.message' : 'empty.readOnlyMessage')}
              action={board.canEdit ? { label: t('empty.action'), onPress: showNewTaskSheet } : undefined}
            />
          </Card>
        </ScreenScroll>
      )}
    </Screen>
  );
}
