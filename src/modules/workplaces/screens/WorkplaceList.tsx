import Hospital from 'lucide-react-native/icons/hospital';
import Plus from 'lucide-react-native/icons/plus';

import { BackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Button, Dot, EmptyState, LinkRow, RowGroup } from '@/components/ui';
import { withoutDeleted, type Workplace } from '@/domain/records';
import { templatesAt } from '@/domain/templates';
import { formatRate } from '@/lib/i18n/money';
import type { ScreenProps } from '@/navigation/routes';
import { useStoreState } from '@/state/hooks';

export function WorkplaceList({ navigation }: ScreenProps<'Workplaces'>) {
  const { t, workplaces, templates } = useStoreState('t', 'workplaces', 'templates');
  const inUse = withoutDeleted(workplaces);
  const open = (workplaceId: string | null) => navigation.navigate('Workplace', { workplaceId });

  function describe(workplace: Workplace): string {
    const rate = workplace.hourlyRate;
    const details = [
      t('workplaces.templateCount', { count: templatesAt(workplace.id, templates).length }),
      rate !== null && t('workplaces.perHour', { amount: formatRate(t, rate) }),
      workplace.lat !== null && t('workplaces.hasLocation'),
    ];
    return details.filter(Boolean).join(', ');
  }

  return (
    <Screen
      header={<BackHeader title={t('workplaces.title')} />}
      footer={<Button icon={Plus} label={t('common.addWorkplace')} onPress={() => open(null)} />}
    >
      {inUse.length === 0 ? (
        <EmptyState icon={Hospital} text={t('home.noWorkplace')} />
      ) : (
        <RowGroup>
          {inUse.map((workplace) => (
            <LinkRow
              key={workplace.id}
              leading={<Dot color={workplace.color} size={14} />}
              label={workplace.name}
              detail={describe(workplace)}
              onPress={() => open(workplace.id)}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
