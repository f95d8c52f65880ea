import { Duration } from '@/components/Duration';
import { Button, SplitRow, Text } from '@/components/ui';
import { minutesWorked } from '@/domain/counting';
import type { EntryFields } from '@/domain/entries/editing';
import { useStoreState } from '@/state/hooks';

interface Props {
  /** Undefined while the times do not make an entry. */
  fields: EntryFields | undefined;
  onSave: () => void;
}

export function EntryFooter({ fields, onSave }: Props) {
  const { t, now } = useStoreState('t', 'now');
  return (
    <>
      <SplitRow>
        <Text color="muted">{t('entries.duration')}</Text>
        {fields ? (
          <Duration testID="duration" variant="heading" minutes={minutesWorked(fields, now)} />
        ) : (
          <Text variant="heading" color="muted">
            –
          </Text>
        )}
      </SplitRow>
      <Button testID="save" label={t('common.save')} onPress={onSave} />
    </>
  );
}
