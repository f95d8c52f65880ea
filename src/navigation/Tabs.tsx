import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapShield } from '@/components/DoubleTapShield';
import { Icon, Layer, useColors } from '@/components/ui';
import { CalendarTab } from '@/modules/calendar/screens/CalendarTab';
import { LogTab } from '@/modules/entries/screens/LogTab';
import { HomeTab } from '@/modules/home/screens/HomeTab';
import { WorkSheets } from '@/modules/home/screens/WorkSheets';
import { ReportsTab } from '@/modules/reports/screens/ReportsTab';
import { useStoreState } from '@/state/hooks';
import { fontFamily, fontSize } from '@/theme';

import type { TabRoutes } from './routes';
import { tabLayout } from './screenLayout';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;

function tab(title: string, icon: LucideIcon, testID: string): BottomTabNavigationOptions {
  return {
    title,
    // The default label is in English.
    tabBarAccessibilityLabel: title,
    tabBarButtonTestID: testID,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} color={focused ? 'primary' : 'muted'} size={24} />
    ),
  };
}

export function Tabs() {
  const { t, sheet } = useStoreState('t', 'sheet');
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.muted,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
  };

  return (
    <>
      <Layer isCovered={sheet !== null}>
        <Tab.Navigator screenOptions={options} screenLayout={tabLayout}>
          <Tab.Screen
            name="Home"
            component={HomeTab}
            options={tab(t('home.tab'), House, 'tab-home')}
          />
          <Tab.Screen
            name="Calendar"
            component={CalendarTab}
            options={tab(t('calendar.tab'), CalendarDays, 'tab-calendar')}
          />
          <Tab.Screen
            name="Log"
            component={LogTab}
            options={tab(t('entries.log'), List, 'tab-log')}
          />
          <Tab.Screen
            name="Reports"
            component={ReportsTab}
            options={tab(t('report.tab'), FileText, 'tab-reports')}
          />
        </Tab.Navigator>
        <DoubleTapShield />
      </Layer>
      <WorkSheets />
    </>
  );
}

const styles = StyleSheet.create({
  // With both a border and elevation, Android draws a grey band.
  bar: { elevation: 0 },
  label: {
    fontFamily: fontFamily.semibold,
    fontWeight: 'normal',
    fontSize: fontSize.xs,
    lineHeight: 16,
  },
});
