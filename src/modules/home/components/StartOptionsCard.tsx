import MapPin from 'lucide-react-native/icons/map-pin';
import { ScrollView } from 'react-native';

import { Column, Icon, makeStyles, Row, Text } from '@/components/ui';
import { WorkplaceName } from '@/components/WorkplaceName';
import type { Workplace } from '@/domain/records';
import { earlierStarts } from '@/domain/work/startOptions';
import { useHistory, useStoreState } from '@/state/hooks';
import { radius, spacing, textScale } from '@/theme';

import { StartOptionButton, type StartOrSwitch } from './StartOptionButton';

interface Props {
  action: StartOrSwitch;
  workplace: Workplace;
}

export function StartOptionsCard({ action, workplace }: Props) {
  const styles = useStyles();
  return (
    <Column style={styles.card}>
      <Row>
        <WorkplaceName workplace={workplace} />
      </Row>
      <StartOptionButtons action={action} workplace={workplace} />
    </Column>
  );
}

/** It has to fit a slot of fixed height, so nothing in it wraps. */
export function SuggestedCard({ workplace }: { workplace: Workplace }) {
  const { t } = useStoreState('t');
  const styles = useStyles();
  return (
    <Column testID="suggested-workplace" fill style={[styles.card, styles.suggested]}>
      <Row gap="xs">
        <WorkplaceName workplace={workplace} numberOfLines={1} ellipsizeMode="middle" />
        <Icon icon={MapPin} color="primary" size={16} />
        <Text
          variant="small"
          color="primary"
          maxFontSizeMultiplier={textScale.tight}
          style={styles.here}
        >
          {t('location.here')}
        </Text>
      </Row>
      <ScrollView horizontal style={styles.line}>
        <StartOptionButtons action="start" workplace={workplace} />
      </ScrollView>
    </Column>
  );
}

function StartOptionButtons({ action, workplace }: Props) {
  const starts = earlierStarts(workplace.id, useHistory());
  return (
    <Row wrap>
      <StartOptionButton action={action} workplace={workplace} />
      {starts.map((start) => (
        <StartOptionButton key={start} action={action} workplace={workplace} from={start} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
  },
  suggested: { justifyContent: 'center', borderColor: colors.primary },
  here: { flexShrink: 0 },
  line: { flexGrow: 0 },
}));
