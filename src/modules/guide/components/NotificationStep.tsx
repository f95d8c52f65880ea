import Clock8 from 'lucide-react-native/icons/clock-8';
import type { ReactNode } from 'react';

import { useAsyncTask } from '@/components/hooks/useAsyncTask';
import { Screen } from '@/components/Screen';
import { Button, Card, Icon, Row, RowGroup, Section, SwitchRow, Text } from '@/components/ui';
import type { WorkplaceForm } from '@/domain/forms/workplaceForm';
import { wallClockAt } from '@/domain/time/zone';
import { formatDay } from '@/lib/i18n/dates';
import { changeSettings, finishGuide } from '@/state/actions/settings';
import { useRuntime, useStoreState } from '@/state/hooks';
import { requestNotificationAccess } from '@/state/store/notifications';

const REMINDERS = ['remindStart', 'remindStop'] as const;

export function NotificationStep({ header, form }: { header: ReactNode; form: WorkplaceForm }) {
  const runtime = useRuntime();
  const { t, settings } = useStoreState('t', 'settings');
  const { run, isBusy } = useAsyncTask();

  const allow = () =>
    run(async () => {
      await requestNotificationAccess(runtime);
      await finishGuide(runtime);
    });

  const footer = (
    <>
      <Button
        testID="guide-next"
        label={t('notifications.allow')}
        isBusy={isBusy}
        onPress={allow}
      />
      <Button variant="plain" label={t('guide.notNow')} onPress={() => finishGuide(runtime)} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Text role="heading" variant="title">
        {t('guide.notificationTitle')}
      </Text>
      <Text color="muted">{t('guide.notificationText')}</Text>
      <ExampleNotification form={form} />
      <Section title={t('notifications.remindersChannel')}>
        <RowGroup>
          {REMINDERS.map((name) => (
            <SwitchRow
              key={name}
              label={t(`notifications.${name}`)}
              detail={t(`notifications.${name}Hint`)}
              isOn={settings[name]}
              onChange={(isOn) => changeSettings(runtime, { [name]: isOn })}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

function ExampleNotification({ form }: { form: WorkplaceForm }) {
  const { t, now, zone } = useStoreState('t', 'now', 'zone');
  const clock = wallClockAt(now, zone);
  const time = `${formatDay(t, clock.day, 'weekday')} ${form.templates[0]?.hours.from ?? clock.time}`;
  return (
    <Section title={t('guide.example')}>
      <Card accessible>
        <Row gap="md">
          <Icon icon={Clock8} color="primary" size={28} />
          <Text fill>
            <Text variant="strong">{form.name}</Text>
            {'\n'}
            <Text variant="small" color="muted">
              {t('work.since', { time })}
            </Text>
          </Text>
          <Text variant="label" color="muted">
            {t('work.stop')}
          </Text>
        </Row>
      </Card>
    </Section>
  );
}
