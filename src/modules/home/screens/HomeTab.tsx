import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useWindowDimensions, View } from 'react-native';

import { TabHeader } from '@/components/Header';
import { LimitBanner } from '@/components/LimitBanner';
import { Screen } from '@/components/Screen';
import { Card, Column, IconButton, Text } from '@/components/ui';
import { isBackupDue } from '@/domain/backup/reminder';
import { countMonth } from '@/domain/counting';
import { limitStatus } from '@/domain/monthlyLimit';
import { isFinished } from '@/domain/records';
import { dayAt, monthAt } from '@/domain/time/zone';
import { canResume } from '@/domain/work/ending';
import { lateStoppedEntries } from '@/domain/work/lateStop';
import { formatDay } from '@/lib/i18n/dates';
import { useHistory, useStoreState } from '@/state/hooks';

import { BackupBanner } from '../components/BackupBanner';
import { LastEntryCard } from '../components/LastEntryCard';
import { LateStopCard } from '../components/LateStopCard';
import { MonthCard } from '../components/MonthCard';
import { RunningCard } from '../components/RunningCard';
import { StartActions } from '../components/StartActions';
import { StopActions } from '../components/StopActions';
import { CHART_HEIGHT, TwoWeekBars } from '../components/TwoWeekBars';
import { useRoomForRows } from '../hooks/useRoomForRows';

/** Below this height, a late Stop goes above the month, and the chart goes last. */
const TALL_SCREEN = 800;

export function HomeTab() {
  const { t, running, settings, firstStart } = useStoreState(
    't',
    'running',
    'settings',
    'firstStart',
  );
  const history = useHistory();
  const { latest, recent, now, zone } = history;
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  const room = useRoomForRows();

  const month = countMonth(recent, monthAt(now, zone), history);
  const lateStop = lateStoppedEntries(settings.lateStops, history).at(-1);
  const lastEntry = latest && isFinished(latest) && latest.id !== lateStop?.id ? latest : null;
  const isResumable = lastEntry !== null && canResume(lastEntry, history);
  const needsBackup = !running && isBackupDue({ settings, firstStart }, history);
  const isNearLimit = limitStatus(month.minutes, settings.monthlyLimitH).level !== 'below';
  const hasExtraCard = lateStop !== undefined || isResumable || needsBackup || isNearLimit;
  const isChartOnTop = isTall && lastEntry !== null && !hasExtraCard;
  // The rows may cover the chart.
  const roomForRows = room.height + (isChartOnTop ? CHART_HEIGHT : 0);

  return (
    <Column fill onLayout={room.onScreenLayout}>
      <Screen
        header={
          <View onLayout={room.onHeaderLayout}>
            <HomeHeader />
          </View>
        }
        footer={running ? <StopActions /> : <StartActions roomForRows={roomForRows} />}
      >
        <Column gap="lg" onLayout={room.onTopCardsLayout}>
          {running && <RunningCard entry={running} />}
          {lateStop && !isTall && <LateStopCard entry={lateStop} />}
          <LimitBanner minutes={month.minutes} />
          <MonthCard count={month}>
            {!latest && <Text color="muted">{t('common.noEntries')}</Text>}
            {isChartOnTop && <TwoWeekBars />}
          </MonthCard>
          {lateStop && isTall && <LateStopCard entry={lateStop} />}
          {isResumable && <LastEntryCard entry={lastEntry} />}
        </Column>
        {needsBackup && <BackupBanner />}
        {lastEntry && !isResumable && <LastEntryCard entry={lastEntry} />}
        {latest && !running && !isChartOnTop && (
          <Card>
            <TwoWeekBars />
          </Card>
        )}
      </Screen>
    </Column>
  );
}

function HomeHeader() {
  const { t, now, zone } = useStoreState('t', 'now', 'zone');
  const navigation = useNavigation();
  return (
    <TabHeader overline={formatDay(t, dayAt(now, zone), 'long')} title={t('common.appName')}>
      <IconButton
        testID="settings"
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
}
