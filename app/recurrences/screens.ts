import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { RecurrencesScreen } from './recurrences';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    /** Without a `teamId`, lists the user's own repeating entries. */
    Recurrences: { teamId?: string } | undefined;
  }
}

export const recurrenceScreens: ScreenRegistry = { Recurrences: { component: RecurrencesScreen, path: 'repeating' } };
