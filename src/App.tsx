import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DatabaseTrouble } from '@/components/DatabaseErrorScreen';
import { CrashBoundary } from '@/components/ErrorBoundary';
import { ToastTimer } from '@/components/ToastView';
import { SchemeContext } from '@/components/ui';
import type { Services } from '@/lib/device/services';
import { PinGate } from '@/modules/pin/screens/PinGate';
import { Navigation } from '@/navigation/Navigation';
import { AppContext, useApp, useAppState } from '@/state/hooks';
import { runApp } from '@/state/store/lifecycle';
import { createApp } from '@/state/store/runtime';

export function App({ services }: { services: Services }) {
  const [app] = useState(() => createApp(services));
  useEffect(() => runApp(app), [app]);

  return (
    <AppContext value={app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Themed>
          <Content />
          <ToastTimer />
        </Themed>
      </SafeAreaProvider>
    </AppContext>
  );
}

function Themed({ children }: { children: ReactNode }) {
  const { display } = useApp().services;
  const { theme } = useAppState('settings').settings;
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
  const { display } = useApp().services;
  const { status } = useAppState('status');
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const isLoading = status === 'opening' || !(hasFonts || fontError);

  useEffect(() => {
    if (!isLoading) display.hideSplash();
  }, [display, isLoading]);

  if (isLoading) return null;
  if (status !== 'ready') return <DatabaseTrouble cause={status} />;
  return (
    <CrashBoundary>
      <PinGate>
        <Navigation />
      </PinGate>
    </CrashBoundary>
  );
}
