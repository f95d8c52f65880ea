import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Duration } from '@/components/Duration';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { WorkplaceName } from '@/components/WorkplaceName';
import { workplaceOf, type FinishedEntry } from '@/domain/records';
import { minutesIn } from '@/domain/time/instant';
import { clockChangeIn } from '@/domain/time/zone';
import { labelClockChange } from '@/lib/i18n/durations';
import { formatRecentSpan } from '@/lib/i18n/work';
import { useStoreState, useZonedNow } from '@/state/hooks';
import { spacing } from '@/theme';

/** A finished entry in two lines. A tap opens it. */
export function EntrySummary({ entry }: { entry: FinishedEntry }) {
  const { t, workplaces } = useStoreState('t', 'workplaces');
  const zonedNow = useZonedNow();
  const navigation = useNavigation();
  const clockChange = clockChangeIn(entry, zonedNow.zone);
  const times = formatRecentSpan(t, entry, zonedNow);

  return (
    <Touchable onPress={() => navigation.navigate('Entry', { entry })} style={styles.summary}>
      <Row>
        <WorkplaceName
          workplace={workplaceOf(entry, workplaces)}
          numberOfLines={1}
          ellipsizeMode="middle"
        />
        <Duration minutes={minutesIn(entry)} style={styles.duration} />
        <Icon icon={ChevronRight} />
      </Row>
      <Text variant="small" color="muted" style={styles.times}>
        {clockChange ? `${times}, ${labelClockChange(t, clockChange)}` : times}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center', marginRight: -spacing.xs },
  duration: { flexShrink: 0 },
  // Lines up with the name, past its dot.
  times: { marginLeft: 18 },
});
