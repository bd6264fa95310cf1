import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { SplitwiseImportScreen } from './splitwise-import';
import { StatementImportScreen } from './statement-import';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    SplitwiseImport: undefined;
    StatementImport: { accountId: string };
  }
}

export const importScreens: ScreenRegistry = {
  SplitwiseImport: { component: SplitwiseImportScreen, path: 'import/splitwise' },
  StatementImport: { component: StatementImportScreen, path: 'account/:accountId/import' },
};
