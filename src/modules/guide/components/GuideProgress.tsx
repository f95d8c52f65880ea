import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { Button, IconButton, makeStyles, Row, Text } from '@/components/ui';
import { useStoreState } from '@/state/hooks';
import { radius, spacing, TOUCH_TARGET } from '@/theme';

const STEPS = [1, 2, 3];

interface Props {
  step: number;
  onBack: (() => void) | null;
  onSkip: (() => void) | null;
}

export function GuideProgress({ step, onBack, onSkip }: Props) {
  const { t } = useStoreState('t');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const progress = t('guide.step', { step, steps: STEPS.length });
  useAnnouncement(progress);

  return (
    <View style={[styles.header, { paddingTop: top + spacing.lg }]}>
      <Row>
        {STEPS.map((each) => (
          <View key={each} style={[styles.segment, each <= step && styles.reached]} />
        ))}
      </Row>
      <Row style={styles.controls}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <Text variant="overline" color="muted" fill>
          {progress}
        </Text>
        {onSkip && (
          <Button
            variant="plain"
            size="small"
            label={t('guide.skip')}
            onPress={onSkip}
            style={styles.skip}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { paddingHorizontal: spacing.gutter },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  reached: { backgroundColor: colors.primary },
  controls: { gap: 0, minHeight: TOUCH_TARGET },
  back: { marginLeft: -spacing.lg },
  skip: { marginRight: -spacing.md },
}));
