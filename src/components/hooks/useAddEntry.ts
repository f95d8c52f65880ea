import { useNavigation } from '@react-navigation/native';

import { withoutDeleted } from '@/domain/records';
import type { Day } from '@/domain/time/calendar';
import { useStoreState } from '@/state/hooks';

/** The label and action of an Add button. With no workplace to add an entry at, it adds one of those. */
export function useAddEntry({ day, workplaceId }: { day?: Day; workplaceId?: string }) {
  const { t, workplaces, latest } = useStoreState('t', 'workplaces', 'latest');
  const navigation = useNavigation();
  const ids = withoutDeleted(workplaces).map(({ id }) => id);
  const likeliest = [workplaceId, latest?.workplaceId, ...ids].find(
    (id) => id !== undefined && ids.includes(id),
  );

  return likeliest === undefined
    ? {
        label: t('common.addWorkplace'),
        onPress: () => navigation.navigate('Workplace', { workplaceId: null }),
      }
    : {
        label: t('entries.add'),
        onPress: () => navigation.navigate('Entry', { workplaceId: likeliest, day }),
      };
}
