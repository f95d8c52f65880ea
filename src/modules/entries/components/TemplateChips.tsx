import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { Chip, Text } from '@/components/ui';
import type { EntryDraft } from '@/domain/entries/draft';
import { matchesTemplate, withTemplate } from '@/domain/entries/draftChanges';
import { templatesAt } from '@/domain/templates';
import type { Zone } from '@/domain/time/zone';
import { describeHours, nameTemplate } from '@/lib/i18n/names';
import { useStoreState } from '@/state/hooks';
import { spacing, TOUCH_TARGET } from '@/theme';

interface Props {
  draft: EntryDraft;
  zone: Zone;
  onChange: (draft: EntryDraft) => void;
}

/** One row that scrolls sideways, so that any number of templates leaves the times in view. */
export function TemplateChips({ draft, zone, onChange }: Props) {
  const { t, templates } = useStoreState('t', 'templates');
  const windowWidth = useWindowDimensions().width;
  const row = useRef<ScrollView>(null);
  const own = templatesAt(draft.workplaceId, templates);
  const chosen = own.find((template) => matchesTemplate(draft, template, zone));
  if (own.length === 0) return null;

  /** Shows the whole chip, and the edge of the next one. */
  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const overflow = layout.x + layout.width + TOUCH_TARGET - windowWidth;
    if (overflow > 0) row.current?.scrollTo({ x: overflow, animated: false });
  }

  return (
    <ScrollView
      key={draft.workplaceId}
      ref={row}
      horizontal
      role="radiogroup"
      aria-label={t('entries.templates')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {own.map((template) => {
        const isChosen = template === chosen;
        return (
          <Chip
            key={template.id}
            aria-label={nameTemplate(template)}
            onPress={() => onChange(withTemplate(draft, template, zone))}
            onLayout={(event) => isChosen && scrollToChip(event)}
            isChosen={isChosen}
            style={styles.chip}
          >
            {template.label !== '' && (
              <Text variant="label" color={isChosen ? 'primary' : 'text'} numberOfLines={1}>
                {template.label}
              </Text>
            )}
            <Text variant="caption" color="muted">
              {describeHours(template)}
            </Text>
          </Chip>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: { justifyContent: 'center', minHeight: 52, maxWidth: 240 },
});
