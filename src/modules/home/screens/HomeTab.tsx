import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';

import { TabHeader } from '@/components/Header';
import { LimitBanner } from '@/components/LimitBanner';
import { Screen } from '@/components/Screen';
import { IconButton } from '@/components/ui';
import { countMonth } from '@/domain/counting';
import { monthOf } from '@/domain/time/calendar';
import { dayAt } from '@/domain/time/zone';
import { formatDay } from '@/lib/i18n/dates';
import { useStoreState, useZonedNow } from '@/state/hooks';

import { BackupBanner } from '../components/BackupBanner';
import { MonthCard } from '../components/MonthCard';
import { RunningCard } from '../components/RunningCard';
import { StartActions } from '../components/StartActions';
import { StopActions } from '../components/StopActions';
import { TwoWeekBars } from '../components/TwoWeekBars';

export function HomeTab() {
  const { t, running, recent } = useStoreState('t', 'running', 'recent');
  const zonedNow = useZonedNow();
  const navigation = useNavigation();
  const today = dayAt(zonedNow.now, zonedNow.zone);
  const month = countMonth(recent, monthOf(today), zonedNow);

  const header = (
    <TabHeader overline={formatDay(t, today, 'long')} title={t('common.appName')}>
      <IconButton
        testID="settings"
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} footer={running ? <StopActions /> : <StartActions />}>
      {running && <RunningCard entry={running} />}
      <LimitBanner minutes={month.minutes} />
      <MonthCard count={month}>{!running && <TwoWeekBars />}</MonthCard>
      <BackupBanner />
    </Screen>
  );
}
