import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useMemo, type ComponentType } from 'react';
import type { TabName } from '@/src/constants/navigation.config';

/** The params of every screen. Each feature adds its screens by augmenting this interface in its `screens.ts`. */
export interface ScreenParams {
  UnsavedChanges: undefined;
}

export type ScreenName = keyof ScreenParams;
export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
}
/** `path` is relative to a tab, with `:name` for each required param. Other params go in the query string. */
export type ScreenRegistry = { [Name in ScreenName]?: { component: ComponentType<ScreenProps<Name>>; path: string } };

type ScreenArguments<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [name: Name, params?: ScreenParams[Name]]
  : [name: Name, params: ScreenParams[Name]];

export interface AppNavigation {
  /** Opens a screen on top of the current tab, so that Back returns to where the user was. */
  openScreen: <Name extends ScreenName>(...screen: ScreenArguments<Name>) => void;
  replaceScreen: <Name extends ScreenName>(...screen: ScreenArguments<Name>) => void;
  /** Switches to the first screen of a tab. */
  openTab: (tab: TabName) => void;
  goBack: () => void;
}

/** Works in screens and in sheets, because it dispatches to whichever navigator has focus. */
export function useAppNavigation(): AppNavigation {
  const container = useContext(NavigationContainerRefContext);
  return useMemo(
    () => ({
      openScreen: (...[name, params]) => container?.dispatch(CommonActions.navigate(name, params)),
      replaceScreen: (...[name, params]) => container?.dispatch(StackActions.replace(name, params)),
      openTab: (tab) => container?.dispatch(CommonActions.navigate(`${tab}Tab`, { screen: tab, pop: true })),
      goBack: () => container?.goBack(),
    }),
    [container]
  );
}
