import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';
import { HoldingScreen } from './holding';
import { InvestmentsScreen } from './investments';

declare module '@/src/hooks/useAppNavigation' {
  interface ScreenParams {
    Investments: undefined;
    Holding: { holdingId: string };
  }
}

export const investmentScreens: ScreenRegistry = {
  Investments: { component: InvestmentsScreen, path: 'investments' },
  Holding: { component: HoldingScreen, path: 'holding/:holdingId' },
};
