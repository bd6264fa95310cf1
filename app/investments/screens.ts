import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { HoldingScreen } from './holding';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Investments: undefined;
    Holding: { holdingId: string };
  }
}

export const investmentScreens: ScreenRegistry = {
  Holding: { component: HoldingScreen, path: 'holding/:holdingId' },
};
