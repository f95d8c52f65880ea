import { useState, type ReactNode } from 'react';

import { Button, RowGroup, Section, Text } from '@/components/ui';
import { useStoreState } from '@/state/hooks';

const PAGE_SIZE = 20;

interface Props<Item> {
  title: string;
  hint?: string;
  items: Item[];
  renderRow: (item: Item, index: number) => ReactNode;
}

/** Draws one page of rows at a time, because a restore can change thousands of entries. */
export function PagedSection<Item>({ title, hint, items, renderRow }: Props<Item>) {
  const { t } = useStoreState('t');
  const [shown, setShown] = useState(PAGE_SIZE);
  if (items.length === 0) return null;

  return (
    <Section title={title}>
      {hint !== undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
      <RowGroup>{items.slice(0, shown).map(renderRow)}</RowGroup>
      {items.length > shown && (
        <Button
          variant="plain"
          label={t('restore.showMore', { left: items.length - shown })}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
