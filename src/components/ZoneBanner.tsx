import { clocksDiffer } from '@/domain/time/zone';
import { nameZone } from '@/lib/i18n/dates';
import { switchToPhoneZone } from '@/state/actions/zone';
import { useRuntime, useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

import { Button, makeStyles, Row, Text } from './ui';

/** Shows only while the phone's clock differs from the zone that days are counted in. */
export function ZoneBanner() {
  const runtime = useRuntime();
  const { t, now, zone, phoneZone } = useStoreState('t', 'now', 'zone', 'phoneZone');
  const styles = useStyles();
  if (!clocksDiffer({ now, zone, phoneZone })) return null;

  return (
    <Row style={styles.banner}>
      <Text variant="small" fill>
        {t('time.timesAreIn', { city: nameZone(t, zone) })}
      </Text>
      <Button
        variant="plain"
        size="small"
        label={t('time.useZone', { city: nameZone(t, phoneZone) })}
        onPress={() => switchToPhoneZone(runtime)}
        style={styles.button}
      />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: { paddingLeft: spacing.gutter, paddingRight: spacing.sm, backgroundColor: colors.tint },
  button: { maxWidth: '55%' },
}));
