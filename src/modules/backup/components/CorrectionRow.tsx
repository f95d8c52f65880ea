import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isDeleted, type Entry } from '@/domain/records';
import type { Instant } from '@/domain/time/instant';
import { proposedEnd } from '@/domain/work/forgottenStop';
import { useHistory } from '@/state/hooks';
import { usePhoneVersion } from '@/state/queries';

import { plainRow, type RowWording, type WordingContext } from '../wording';
import { SummaryRow } from './SummaryRow';

interface Props {
  /** The entry as the restore skipped or ended it. */
  entry: Entry;
  wording: RowWording;
  restoredAt: Instant;
  context: WordingContext;
}

/** Opens the entry in the editor, and afterwards shows what the user saved there. */
export function CorrectionRow({ entry, wording, restoredAt, context }: Props) {
  const { t } = context;
  const navigation = useNavigation();
  const history = useHistory();
  const { data: stored } = usePhoneVersion(entry, restoredAt);
  // The phone's version when the editor was opened. Null if it had none.
  const [opened, setOpened] = useState<Entry | null>();

  if (stored === undefined) return <SummaryRow {...wording} />;
  if (stored && isDeleted(stored)) {
    return <SummaryRow {...plainRow(stored, context, t('entries.deleted'))} />;
  }
  if (stored && opened !== undefined && stored.updatedAt !== opened?.updatedAt) {
    return (
      <SummaryRow
        {...plainRow(stored, context, t('restore.corrected'))}
        onPress={() => navigation.navigate('Entry', { entry: stored })}
      />
    );
  }

  const openEditor = () => {
    const { workplaceId, start, note } = entry;
    const end = entry.end ?? (stored ? stored.end : proposedEnd(entry, history));
    const proposed = { workplaceId, start, end, note };
    setOpened(stored);
    navigation.navigate('Entry', stored ? { entry: stored, proposed } : { workplaceId, proposed });
  };
  return <SummaryRow {...wording} onPress={openEditor} />;
}
