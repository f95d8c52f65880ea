import { useNavigation } from '@react-navigation/native';

import { newDraft, type NewEntryRequest } from '@/domain/entries/newDraft';
import { blockedSpan } from '@/domain/entries/overlap';
import { withoutDeleted } from '@/domain/records';
import { useHistory, useStoreState } from '@/state/hooks';

import { useEntriesAround } from './useEntriesAround';

/** The label and action of an Add button. It adds a workplace instead while none is in use. */
export function useAddEntry({ day, workplaceId }: NewEntryRequest) {
  const { t } = useStoreState('t');
  const history = useHistory();
  const { entries } = useEntriesAround(day);
  const navigation = useNavigation();
  const idsInUse = withoutDeleted(history.workplaces).map(({ id }) => id);

  function addEntry() {
    const request = { day, workplaceId: idsInUse.find((id) => id === workplaceId) };
    const draft = newDraft(request, history, entries.map(blockedSpan));
    navigation.navigate('Entry', { workplaceId: draft.workplaceId, day });
  }

  return idsInUse.length > 0
    ? { label: t('entries.add'), onPress: addEntry }
    : {
        label: t('common.addWorkplace'),
        onPress: () => navigation.navigate('Workplace', { workplaceId: null }),
      };
}
