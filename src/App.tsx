import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DamageGate } from '@/components/DamageGate';
import { DatabaseErrorScreen } from '@/components/DatabaseErrorScreen';
import { LastTouchProvider } from '@/components/DoubleTapShield';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { TapPauseProvider } from '@/components/TapPause';
import { ToastTimer } from '@/components/ToastView';
import { SchemeContext } from '@/components/ui';
import { PinGate } from '@/modules/pin/screens/PinGate';
import { Navigation } from '@/navigation/Navigation';
import { RuntimeContext, useRuntime, useStoreState } from '@/state/hooks';
import type { AppRuntime } from '@/state/store/runtime';

export function App({ runtime }: { runtime: AppRuntime }) {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Themed>
            <Content />
            <ToastTimer />
          </Themed>
        </SafeAreaProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

function Themed({ children }: { children: ReactNode }) {
  const { display } = useRuntime().services;
  const { theme } = useStoreState('settings').settings;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const barIcons = scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => display.setTheme(theme), [display, theme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={barIcons} />
      <NavigationBar style={barIcons} />
      {children}
    </SchemeContext>
  );
}

function Content() {
  const { display } = useRuntime().services;
  const { status } = useStoreState('status');
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const isLoading = status === 'opening' || !(hasFonts || fontError);

  useEffect(() => {
    if (!isLoading) display.hideSplash();
  }, [display, isLoading]);

  if (isLoading) return null;
  if (status !== 'ready') return <DatabaseErrorScreen cause={status} />;
  return (
    <ErrorBoundary>
      <LastTouchProvider>
        <TapPauseProvider>
          <PinGate>
            <DamageGate>
              <Navigation />
            </DamageGate>
          </PinGate>
        </TapPauseProvider>
      </LastTouchProvider>
    </ErrorBoundary>
  );
}
