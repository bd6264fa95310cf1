import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { BoardScreen } from './board';
import { TaskScreen } from './task';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Board: { boardId: string };
    Task: { taskId: string };
  }
}

export const taskScreens: ScreenRegistry = {
  Board: { component: BoardScreen, path: 'board/:boardId' },
  Task: { component: TaskScreen, path: 'task/:taskId' },
};
