import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui';
import { workplaceOf, type Entry } from '@/domain/records';
import type { Shift } from '@/domain/templates';
import { likelyNextShift, passedEnds } from '@/domain/work/forgottenStop';
import { askEndedAt, describeStart } from '@/lib/i18n/work';
import { stopWork, switchWork } from '@/state/actions/work';
import { useHistory, useRuntime, useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

import { WorkButton } from './WorkButton';

/** One-tap answers for work that has run past a usual end: it ended then, or other work followed. */
export function EndOffers({ entry }: { entry: Entry }) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const history = useHistory();
  const ends = passedEnds(entry, history);
  if (ends.length === 0) return null;

  const next = likelyNextShift(entry, history);

  /** The workplace is named unless the shift is at the one where work runs. */
  function nameShift({ template }: Shift): string {
    const { id, name } = workplaceOf(template, history.workplaces);
    if (template.label === '') return name;
    return id === entry.workplaceId ? template.label : `${name}: ${template.label}`;
  }

  return (
    <Column style={styles.offers}>
      {ends.map((end) => (
        <WorkButton
          key={end}
          variant="outline"
          size="small"
          label={askEndedAt(t, end, history)}
          onPress={() => stopWork(runtime, end)}
        />
      ))}
      {next && (
        <WorkButton
          variant="plain"
          size="small"
          label={t('work.nextShift', {
            name: nameShift(next),
            option: describeStart(t, next.start, history),
          })}
          onPress={() => switchWork(runtime, next.template.workplaceId, next.start)}
          style={styles.link}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  offers: { marginTop: spacing.sm },
  link: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
