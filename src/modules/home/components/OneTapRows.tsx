import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { Row, RowGroup, Section } from '@/components/ui';
import { WorkplaceName } from '@/components/WorkplaceName';
import { likeliestWorkplaces } from '@/domain/habits/usualStarts';
import type { Workplace } from '@/domain/records';
import type { Instant } from '@/domain/time/instant';
import { oneTapStart } from '@/domain/work/startOptions';
import { useHistory, useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

import { StartOptionButton } from './StartOptionButton';

const MAX_ROWS = 3;
/** Assumed until a row is measured, so that the first frame has the right number of rows. */
const ROW_HEIGHT = 60;
/** Rough widths in pixels: of a letter, a row's margins, its buttons, and the icon that each has if there is room. */
const WIDTH = { letter: 7.5, margins: 82, now: 64, from: 104, icon: 20 };

interface OneTap {
  workplace: Workplace;
  from: Instant | undefined;
}

/** The likeliest workplaces: as many as fit in `maxHeight`, and always at least one. */
export function OneTapRows({ maxHeight }: { maxHeight: number }) {
  const { t } = useStoreState('t');
  const history = useHistory();
  const { width, fontScale } = useWindowDimensions();
  const [heights, setHeights] = useState<Record<string, number>>({});

  const rows = likeliestWorkplaces(history)
    .slice(0, MAX_ROWS)
    .map((workplace) => ({ workplace, from: oneTapStart(workplace.id, history) }));
  const icon = rows.every((row) => fitsBesideButtons(row, width / fontScale - 2 * WIDTH.icon))
    ? Play
    : undefined;
  // If one name needs a line of its own, all get one, so that the rows look alike.
  const isStacked = !rows.every((row) => fitsBesideButtons(row, width / fontScale));
  const estimate = isStacked ? 2 * ROW_HEIGHT : ROW_HEIGHT;
  const heightOfFirst = (count: number) =>
    rows
      .slice(0, count)
      .reduce((sum, { workplace }) => sum + (heights[workplace.id] ?? estimate), 0);
  const shown = rows.filter((_, index) => index === 0 || heightOfFirst(index + 1) <= maxHeight);

  function measure({ id }: Workplace, { nativeEvent }: LayoutChangeEvent) {
    setHeights((known) => ({ ...known, [id]: nativeEvent.layout.height }));
  }

  return (
    // With very large text the rows scroll, so that Start stays in view.
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <Section title={t('home.oneTap')}>
        <RowGroup>
          {shown.map(({ workplace, from }) => (
            <Row
              key={workplace.id}
              onLayout={(event) => measure(workplace, event)}
              style={[styles.row, isStacked && styles.stacked]}
            >
              <WorkplaceName workplace={workplace} variant="label" />
              <Row wrap={isStacked} style={styles.buttons}>
                {from !== undefined && (
                  <StartOptionButton action="start" workplace={workplace} from={from} icon={icon} />
                )}
                <StartOptionButton
                  testID="start-now"
                  action="start"
                  workplace={workplace}
                  icon={icon}
                />
              </Row>
            </Row>
          ))}
        </RowGroup>
      </Section>
    </ScrollView>
  );
}

/** Whether the name fits beside the buttons on three lines, with no word broken. */
function fitsBesideButtons({ workplace: { name }, from }: OneTap, screenWidth: number): boolean {
  const room = screenWidth - WIDTH.margins - WIDTH.now - (from === undefined ? 0 : WIDTH.from);
  const lettersPerLine = room / WIDTH.letter;
  return (
    name.length <= 3 * lettersPerLine &&
    name.split(' ').every((word) => word.length <= lettersPerLine)
  );
}

const styles = StyleSheet.create({
  // It reaches past the card on every side, so that it does not cut off the shadow.
  scroll: { flexGrow: 0, margin: -spacing.xs },
  content: { padding: spacing.xs },
  row: { padding: spacing.sm, paddingLeft: spacing.lg },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  buttons: { justifyContent: 'flex-end' },
});
