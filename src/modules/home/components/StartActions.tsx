import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Card, Row, Section, SplitRow, Text } from '@/components/ui';
import { WorkplaceName } from '@/components/WorkplaceName';
import type { StartOptions } from '@/domain/work/startOptions';
import { openSheet } from '@/state/actions/sheets';
import { useRuntime, useStoreState } from '@/state/hooks';
import { spacing } from '@/theme';

import { OptionButton } from './OptionButton';
import { WorkButton } from './WorkButton';
import { useStartOptions } from '../hooks/useStartOptions';

const ONE_TAP_WORKPLACES = 3;
/** A longer name gets a line of its own. Two wards of one hospital differ only at the end. */
const SHORT_NAME = 24;

export function StartActions() {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  const likeliest = useStartOptions().slice(0, ONE_TAP_WORKPLACES);
  if (likeliest.length === 0) return <NoWorkplace />;

  return (
    <>
      <ScrollView
        style={styles.list}
        contentContainerStyle={styles.listContent}
        alwaysBounceVertical={false}
      >
        <Section title={t('home.oneTap')}>
          {likeliest.map((options) => (
            <OneTapRow key={options.workplace.id} {...options} />
          ))}
        </Section>
      </ScrollView>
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

function OneTapRow({ workplace, oneTapFrom }: StartOptions) {
  const isLong = workplace.name.length > SHORT_NAME;
  return (
    <Card style={styles.row}>
      <SplitRow>
        <Row style={isLong ? styles.longName : styles.name}>
          <WorkplaceName workplace={workplace} variant={isLong ? 'label' : 'strong'} />
        </Row>
        <Row wrap style={styles.options}>
          {oneTapFrom !== undefined && (
            <OptionButton action="start" workplace={workplace} from={oneTapFrom} icon={Play} />
          )}
          <OptionButton testID="start-now" action="start" workplace={workplace} icon={Play} />
        </Row>
      </SplitRow>
    </Card>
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

const styles = StyleSheet.create({
  // The list reaches into the gutter, so that it does not cut off the cards' shadows.
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  listContent: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  row: { padding: spacing.sm, paddingLeft: spacing.lg },
  name: { flex: 1, minWidth: 112 },
  longName: { width: '100%' },
  options: { flexShrink: 1, justifyContent: 'flex-end', marginLeft: 'auto' },
});
