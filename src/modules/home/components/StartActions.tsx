import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';

import { Button, Text } from '@/components/ui';
import { isDeleted } from '@/domain/records';
import { openSheet } from '@/state/actions/sheets';
import { useRuntime, useStoreState } from '@/state/hooks';

import { OneTapRows } from './OneTapRows';
import { WorkButton } from './WorkButton';

export function StartActions({ roomForRows }: { roomForRows: number }) {
  const runtime = useRuntime();
  const { t, workplaces } = useStoreState('t', 'workplaces');
  if (workplaces.every(isDeleted)) return <NoWorkplace />;

  return (
    <>
      <OneTapRows maxHeight={roomForRows} />
      <WorkButton
        testID="start"
        size="huge"
        icon={Play}
        label={t('work.start')}
        onPress={() => openSheet(runtime, { kind: 'start' })}
      />
    </>
  );
}

function NoWorkplace() {
  const { t } = useStoreState('t');
  const navigation = useNavigation();
  return (
    <>
      <Text color="muted" centered>
        {t('home.noWorkplace')}
      </Text>
      <Button
        icon={Plus}
        label={t('common.addWorkplace')}
        onPress={() => navigation.navigate('Workplace', { workplaceId: null })}
      />
    </>
  );
}
