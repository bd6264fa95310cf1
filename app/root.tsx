import '@/src/constants/i18n';
import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, ThemeProvider } from '@/src/components/ui';
import { AppRuntimeContext } from '@/src/hooks/useRuntime';
import { useAppRuntimeLifecycle, type AppDependencies } from '@/src/hooks/useRuntimeLifecycle';
import { SessionRouter } from './navigation/session-router';

const FONTS = {
  Montserrat_400Regular,
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...Ionicons.font,
};

void preventAutoHideAsync();

function createQueryClient(): QueryClient {
  // By default TanStack Query pauses a call while offline. The user is better served by an immediate error.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function RuntimeProviders({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const runtime = useAppRuntimeLifecycle(dependencies);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [queryClient] = useState(createQueryClient);
  const isReady = runtime !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
    // Also on unmount, so that the splash screen never covers the error boundary's message.
    return hideSplashScreen;
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <SessionRouter />
        </ThemeProvider>
      </QueryClientProvider>
    </AppRuntimeContext>
  );
}

/** The whole app. Every entry point renders this with its own dependencies. */
export function Root({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary>
          <RuntimeProviders dependencies={dependencies} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
