import { View } from 'react-native';

import type { Workplace } from '@/domain/records';
import { speakDuration } from '@/lib/i18n/durations';
import { nameWorkplaceOrAll } from '@/lib/i18n/names';
import { useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

import { Duration } from './Duration';
import { Dot, makeStyles, Row, RowGroup, Text, Touchable } from './ui';

interface Total {
  minutes: number;
  /** A small line under the hours. */
  detail?: string;
}

interface Props {
  sum: Total;
  totals: (Total & { workplace: Workplace })[];
  /** Workplaces that get a row even with no work. The chosen one always does. */
  alwaysListed?: Workplace[];
  /** Null for all workplaces. */
  value: Workplace | null;
  onChange: (workplaceId: string | null) => void;
}

/** A month's totals, of which one is chosen: all workplaces, or a single one. */
export function WorkplaceTotals({ sum, totals, alwaysListed = [], value, onChange }: Props) {
  const { t } = useStoreState('t');
  const rows = [{ ...sum, workplace: null }, ...totals];
  for (const workplace of value ? [...alwaysListed, value] : alwaysListed) {
    if (!rows.some((row) => row.workplace?.id === workplace.id)) {
      rows.push({ workplace, minutes: 0 });
    }
  }

  return (
    <View role="radiogroup" aria-label={t('entries.workplace')}>
      <RowGroup>
        {rows.map((row) => (
          <TotalRow
            key={row.workplace?.id ?? ''}
            {...row}
            isChosen={row.workplace?.id === value?.id}
            onPress={() => onChange(row.workplace?.id ?? null)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

interface RowProps extends Total {
  workplace: Workplace | null;
  isChosen: boolean;
  onPress: () => void;
}

function TotalRow({ workplace, minutes, detail, isChosen, onPress }: RowProps) {
  const { t } = useStoreState('t');
  const styles = useStyles();
  const name = nameWorkplaceOrAll(t, workplace);
  const color = isChosen ? 'primary' : 'text';

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={[name, speakDuration(t, minutes), detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, isChosen && styles.chosen]}
    >
      <Row style={styles.name}>
        {workplace && <Dot color={workplace.color} />}
        <Text variant={isChosen ? 'strong' : 'body'} color={color}>
          {name}
        </Text>
      </Row>
      <View style={styles.figures}>
        <Duration minutes={minutes} color={color} />
        {detail !== undefined && (
          <Text variant="small" color="muted" tabular>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  chosen: {
    paddingLeft: spacing.lg - spacing.xs,
    borderLeftWidth: spacing.xs,
    borderLeftColor: colors.primary,
    backgroundColor: colors.tint,
  },
  // A name wraps beside its figures. They move below it when large text leaves it less than this.
  name: { flexGrow: 1, flexBasis: '45%' },
  figures: { alignItems: 'flex-end', marginLeft: 'auto' },
}));
