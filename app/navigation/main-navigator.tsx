import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBar } from '@/src/components/navigation/TabBar';
import { PushChannelBridge } from '@/src/components/notifications/PushChannelBridge';
import { ErrorBoundary } from '@/src/components/ui';
import { dismissTopOverlay } from '@/src/components/ui/overlay';
import { TABS, type TabName } from '@/src/constants/navigation.config';
import { useTimeZoneSync } from '@/src/hooks/useTimeZoneSync';
import { createLinking, getStateFromUrl } from './linking';
import { SHARED_SCREENS, TAB_ROOT_SCREENS } from './screens';
import { ThemedContainer } from './themed-container';

// On by default on phones. In a browser it removes inactive tabs from layout and from the Tab order.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };
const SCREEN_LISTENERS = {
  // The browser's Back closes an open sheet instead of the screen under it.
  beforeRemove: (event: { preventDefault(): void }): void => {
    if (dismissTopOverlay()) event.preventDefault();
  },
};

function TabStack({ tab }: { tab: TabName }): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenListeners={SCREEN_LISTENERS}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Stack.Screen name={tab} component={TAB_ROOT_SCREENS[tab]} />
      {Object.entries(SHARED_SCREENS).map(([name, { component }]) => (
        // ScreenRegistry has already checked each component against its own params.
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

export function MainNavigator({ initialUrl }: { initialUrl: string | null }): ReactNode {
  const [containerProps] = useState(() => ({ linking: createLinking(), initialState: getStateFromUrl(initialUrl) }));
  useTimeZoneSync();
  return (
    <ThemedContainer {...containerProps}>
      <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={`${name}Tab`}>
            {() => <TabStack tab={name} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <PushChannelBridge />
    </ThemedContainer>
  );
}
