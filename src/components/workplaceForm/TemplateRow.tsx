import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import type { TemplateForm } from '@/domain/forms/workplaceForm';
import { asTemplateHours } from '@/domain/templates';
import { MINUTES_PER_DAY } from '@/domain/time/calendar';
import { formatHours } from '@/lib/i18n/dates';
import { formatDuration } from '@/lib/i18n/durations';
import { describeHours } from '@/lib/i18n/names';
import { useStoreState } from '@/state/hooks';
import { spacing, textScale } from '@/theme';

import { defaultLabel } from './presets';
import { Icon, makeStyles, Text, Touchable } from '../ui';

interface Props {
  template: TemplateForm;
  isOpen: boolean;
  onTick: () => void;
  onToggleOpen: () => void;
}

/** Two controls: the name ticks the template, and the hours open it. */
export function TemplateRow({ template, isOpen, onTick, onToggleOpen }: Props) {
  const { t } = useStoreState('t');
  const styles = useStyles();
  const { isTicked } = template;
  const label = template.label.trim() || defaultLabel(t, template.hours);
  const hours = asTemplateHours(template.hours);
  // Past 24 h, the two times alone do not tell the length.
  const showsLength = hours.durationMin > MINUTES_PER_DAY;

  return (
    <View style={styles.row}>
      <Touchable role="checkbox" aria-checked={isTicked} onPress={onTick} style={styles.name}>
        <View style={[styles.box, isTicked && styles.ticked]}>
          {isTicked && <Icon icon={Check} color="onPrimary" size={16} />}
        </View>
        <Text fill>{label}</Text>
      </Touchable>
      <Touchable
        aria-label={t('templates.change', { template: `${label}, ${describeHours(hours)}` })}
        aria-expanded={isOpen}
        onPress={onToggleOpen}
        style={styles.hours}
      >
        <Text
          variant="small"
          color={isTicked ? 'primary' : 'muted'}
          tabular
          centered
          maxFontSizeMultiplier={textScale.tight}
        >
          {formatHours(hours)}
          {showsLength && `\n${formatDuration(hours.durationMin)}`}
        </Text>
        <Icon icon={isOpen ? ChevronDown : ChevronRight} />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', minHeight: 48 },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  hours: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 6,
  },
  ticked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
