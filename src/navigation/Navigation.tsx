import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import { useColors, useScheme } from '@/components/ui';
import { BackupScreen } from '@/modules/backup/screens/BackupScreen';
import { RestoreScreen } from '@/modules/backup/screens/RestoreScreen';
import { DayDetail } from '@/modules/calendar/screens/DayDetail';
import { EntryEditor } from '@/modules/entries/screens/EntryEditor';
import { Guide } from '@/modules/guide/screens/Guide';
import { PinSettings } from '@/modules/pin/screens/PinSettings';
import { LimitEditor } from '@/modules/settings/screens/LimitEditor';
import { PrivacyPolicy } from '@/modules/settings/screens/PrivacyPolicy';
import { ProfileEditor } from '@/modules/settings/screens/ProfileEditor';
import { SettingsMenu } from '@/modules/settings/screens/SettingsMenu';
import { WorkplaceEditor } from '@/modules/workplaces/screens/WorkplaceEditor';
import { WorkplaceList } from '@/modules/workplaces/screens/WorkplaceList';
import { useRuntime, useStoreState } from '@/state/hooks';
import { clearPendingScreen } from '@/state/store/pendingScreen';

import type { StackRoutes } from './routes';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** An editor keeps its draft, so another record must open another editor and not reuse this one. */
const byParams = ({ params }: { params: object }) => JSON.stringify(params);

/** Every screen is pushed. A native modal would show above the lock. */
export function Navigation() {
  const runtime = useRuntime();
  const { onboardingDone, pendingScreen, isLocked } = useStoreState(
    'onboardingDone',
    'pendingScreen',
    'isLocked',
  );
  const container = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  const theme = useNavigationTheme();

  useEffect(() => {
    if (!pendingScreen || !isReady || isLocked || !onboardingDone) return;
    clearPendingScreen(runtime);
    container.dispatch(
      pendingScreen.screen === 'Home'
        ? StackActions.popTo('Tabs', { screen: 'Home' })
        : StackActions.push('Entry', { entry: pendingScreen.entry }),
    );
  }, [runtime, container, pendingScreen, isLocked, isReady, onboardingDone]);

  return (
    <NavigationContainer ref={container} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        {onboardingDone ? (
          <Stack.Screen name="Tabs" component={Tabs} />
        ) : (
          <Stack.Screen name="Guide" component={Guide} />
        )}
        <Stack.Screen name="Day" component={DayDetail} />
        <Stack.Screen name="Entry" component={EntryEditor} getId={byParams} />
        <Stack.Screen name="Settings" component={SettingsMenu} />
        <Stack.Screen name="Workplaces" component={WorkplaceList} />
        <Stack.Screen name="Workplace" component={WorkplaceEditor} getId={byParams} />
        <Stack.Screen name="Limit" component={LimitEditor} />
        <Stack.Screen name="Profile" component={ProfileEditor} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Pin" component={PinSettings} />
        <Stack.Screen name="Privacy" component={PrivacyPolicy} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const { primary, background, card, text, line, danger } = useColors();
  const colors = { primary, background, card, text, border: line, notification: danger };
  return { ...DefaultTheme, dark: useScheme() === 'dark', colors };
}
