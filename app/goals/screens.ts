import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { GoalScreen } from './goal';
import { GoalsScreen } from './goals';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Goals: undefined;
    Goal: { goalId: string };
  }
}

export const goalScreens: ScreenRegistry = {
  Goals: { component: GoalsScreen, path: 'goals' },
  Goal: { component: GoalScreen, path: 'goal/:goalId' },
};
