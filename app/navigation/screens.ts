import type { ComponentType } from 'react';
import { FinanceScreen } from '@/app/accounts/finance';
import { accountScreens } from '@/app/accounts/screens';
import { businessScreens } from '@/app/business/screens';
import { debtScreens } from '@/app/debts/screens';
import { goalScreens } from '@/app/goals/screens';
import { GroupsScreen } from '@/app/groups/groups';
import { groupScreens } from '@/app/groups/screens';
import { HomeScreen } from '@/app/home/home';
import { importScreens } from '@/app/imports/screens';
import { insightScreens } from '@/app/insights/screens';
import { investmentScreens } from '@/app/investments/screens';
import { MoreScreen } from '@/app/more/more';
import { moreScreens } from '@/app/more/screens';
import { notificationScreens } from '@/app/notifications/screens';
import { recurrenceScreens } from '@/app/recurrences/screens';
import { UnsavedChangesScreen } from '@/app/sync/unsaved-changes';
import { BoardsScreen } from '@/app/tasks/boards';
import { taskScreens } from '@/app/tasks/screens';
import type { TabName } from '@/src/constants/navigation.config';
import type { ScreenRegistry } from '@/src/hooks/useAppNavigation';

export const TAB_ROOT_SCREENS: Record<TabName, ComponentType> = {
  Home: HomeScreen,
  Groups: GroupsScreen,
  Finance: FinanceScreen,
  Tasks: BoardsScreen,
  More: MoreScreen,
};

/** The screens that can open on top of any tab. */
export const SHARED_SCREENS: ScreenRegistry = {
  ...groupScreens,
  ...recurrenceScreens,
  ...accountScreens,
  ...insightScreens,
  ...investmentScreens,
  ...importScreens,
  ...goalScreens,
  ...debtScreens,
  ...taskScreens,
  ...businessScreens,
  ...notificationScreens,
  ...moreScreens,
  UnsavedChanges: { component: UnsavedChangesScreen, path: 'unsaved-changes' },
};
