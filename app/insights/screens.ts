import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import type { EntryParams } from '@/src/validation/insights';
import { InsightEntriesScreen } from './insight-entries';
import { InsightsScreen } from './insights';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Insights: undefined;
    InsightEntries: EntryParams;
  }
}

export const insightScreens: ScreenRegistry = {
  Insights: { component: InsightsScreen, path: 'insights' },
  InsightEntries: { component: InsightEntriesScreen, path: 'insights/:flowKind/:month/:currency/:categoryId' },
};
