import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Board: { boardId: string };
    Task: { taskId: string };
  }
}

export const taskScreens: ScreenRegistry = {};
