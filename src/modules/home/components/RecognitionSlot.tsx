import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { Icon, makeStyles, Row, Text } from '@/components/ui';
import { recogniseWorkplace, type Recognition } from '@/state/actions/location';
import { useRuntime, useStoreState } from '@/state/hooks';
import { radius, spacing, textScale } from '@/theme';

import { SuggestedCard } from './StartOptionsCard';

const HEIGHT = 100;

/** Its height is fixed, so no row moves under a finger when the position arrives. */
export function RecognitionSlot() {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [recognition, setRecognition] = useState<Recognition>();

  useEffect(() => {
    void recogniseWorkplace(runtime).then(setRecognition);
  }, [runtime]);

  const suggested = recognition?.ok && recognition.value;
  const hint = t(`location.${recognition && !recognition.ok ? recognition.refusal : 'locating'}`);
  useAnnouncement(suggested ? `${suggested.name}, ${t('location.here')}` : hint);

  return (
    <View style={{ height: HEIGHT * Math.min(Math.max(1, fontScale), textScale.roomy) }}>
      {suggested ? (
        <SuggestedCard workplace={suggested} />
      ) : (
        <Row gap="md" fill style={styles.hint}>
          <Icon icon={MapPin} />
          <Text variant="small" color="muted" fill maxFontSizeMultiplier={textScale.tight}>
            {hint}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  hint: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
}));
