import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Dot, Icon, SplitRow, Text, Touchable } from '@/components/ui';
import { formatDuration, speakDuration } from '@/lib/i18n/durations';
import { useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

import type { RowWording } from '../wording';

export function SummaryRow({
  color,
  title,
  lines,
  minutes = 0,
  onPress,
}: RowWording & { onPress?: () => void }) {
  const content = (
    <>
      <Dot color={color} />
      <View style={styles.words}>
        <SplitRow>
          <Text variant="strong">{title}</Text>
          {minutes !== 0 && <GainOrLoss minutes={minutes} />}
        </SplitRow>
        {lines.map(({ label, replaced, text }, index) => (
          <Text key={index} variant="small" color="muted">
            {label !== undefined && `${label}: `}
            {replaced !== undefined && (
              <>
                <Text variant="small" color="muted" style={styles.replaced}>
                  {replaced}
                </Text>
                {' → '}
              </>
            )}
            {text}
          </Text>
        ))}
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} />
    </Touchable>
  ) : (
    <View accessible role="listitem" style={styles.row}>
      {content}
    </View>
  );
}

function GainOrLoss({ minutes }: { minutes: number }) {
  const { t } = useStoreState('t');
  const isLoss = minutes < 0;
  const duration = speakDuration(t, Math.abs(minutes));
  return (
    <Text
      variant="strong"
      color={isLoss ? 'danger' : 'text'}
      tabular
      aria-label={t(isLoss ? 'restore.less' : 'restore.more', { duration })}
    >
      {`${isLoss ? '−' : '+'}${formatDuration(Math.abs(minutes))}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
  replaced: { textDecorationLine: 'line-through' },
});
