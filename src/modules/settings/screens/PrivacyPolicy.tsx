import { BackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Card, Section, Text } from '@/components/ui';
import { useStoreState } from '@/state/hooks';

const TOPICS = ['stored', 'shared', 'location', 'pin', 'deleting'] as const;

export function PrivacyPolicy() {
  const { t } = useStoreState('t');
  return (
    <Screen header={<BackHeader title={t('privacy.title')} />}>
      <Text>{t('privacy.summary')}</Text>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`privacy.${topic}Title`)}>
          <Card>
            <Text>{t(`privacy.${topic}`)}</Text>
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
