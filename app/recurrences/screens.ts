import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    /** Without a `teamId`, lists the user's own repeating entries. */
    Recurrences: { teamId?: string } | undefined;
  }
}

export const recurrenceScreens: ScreenRegistry = {};
