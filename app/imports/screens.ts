import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    SplitwiseImport: undefined;
    StatementImport: { accountId: string };
  }
}

export const importScreens: ScreenRegistry = {};
