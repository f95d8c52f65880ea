import MapPin from 'lucide-react-native/icons/map-pin';
import { ScrollView } from 'react-native';

import { Column, Icon, makeStyles, Row, Text } from '@/components/ui';
import { WorkplaceName } from '@/components/WorkplaceName';
import type { StartOptions } from '@/domain/work/startOptions';
import { useStoreState } from '@/state/hooks';
import { radius, spacing, textScale } from '@/theme';

import { OptionButton, type StartAction } from './OptionButton';

interface Props {
  action: StartAction;
  options: StartOptions;
}

export function OptionsCard({ action, options }: Props) {
  const styles = useStyles();
  return (
    <Column style={styles.card}>
      <Row>
        <WorkplaceName workplace={options.workplace} />
      </Row>
      <OptionButtons action={action} options={options} />
    </Column>
  );
}

/** It has to fit a slot of fixed height, so nothing in it wraps. */
export function SuggestedCard({ options }: { options: StartOptions }) {
  const { t } = useStoreState('t');
  const styles = useStyles();
  return (
    <Column testID="suggested-workplace" fill style={[styles.card, styles.suggested]}>
      <Row gap="xs">
        <WorkplaceName workplace={options.workplace} numberOfLines={1} ellipsizeMode="middle" />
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
        <OptionButtons action="start" options={options} />
      </ScrollView>
    </Column>
  );
}

function OptionButtons({ action, options: { workplace, from } }: Props) {
  return (
    <Row wrap>
      <OptionButton action={action} workplace={workplace} />
      {from.map((start) => (
        <OptionButton key={start} action={action} workplace={workplace} from={start} />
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
