import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPersonalBoardId } from '@/core/tasks/boards';
import { BoardList } from '@/src/components/tasks/BoardList';
import { NewTaskSheet } from '@/src/components/tasks/NewTaskSheet';
import { FloatingButton, Screen, ScreenScroll, showOverlay } from '@/src/components/ui';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useBoard, type BoardDetails } from '@/src/hooks/useBoards';
import { useUserId } from '@/src/hooks/useCurrentUser';

export function BoardsScreen(): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const { openScreen } = useAppNavigation();
  const personalBoard = useBoard(getPersonalBoardId(useUserId()));

  function addTask(board: BoardDetails): Promise<void> {
    openScreen('Board', { boardId: board.id });
    return showOverlay(<NewTaskSheet board={board} />);
  }
  return (
    <Screen
      isHero
      title={t('common:tabs.Tasks')}
      floatingAction={personalBoard && <FloatingButton label={t('add')} onPress={() => addTask(personalBoard)} />}
    >
      <ScreenScroll>
        <BoardList />
      </ScreenScroll>
    </Screen>
  );
}
