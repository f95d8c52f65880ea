import Clock8 from 'lucide-react-native/icons/clock-8';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useAsyncTask } from '@/components/hooks/useAsyncTask';
import { Screen } from '@/components/Screen';
import {
  Button,
  Card,
  Icon,
  Notice,
  Row,
  RowGroup,
  Section,
  SwitchRow,
  Text,
} from '@/components/ui';
import { withoutDeleted } from '@/domain/records';
import { formatDayAndTime } from '@/lib/i18n/dates';
import { allowNotificationsAndFinish, finishGuide } from '@/state/actions/guide';
import type { RestoreOutcome } from '@/state/actions/restore';
import { changeSettings, openSystemSettings } from '@/state/actions/settings';
import { useRuntime, useStoreState } from '@/state/hooks';

import { RestoredNotice } from './RestoredNotice';

const REMINDERS = ['remindStart', 'remindStop'] as const;

interface Props {
  header: ReactNode;
  /** Set when the user got here by restoring a backup. */
  restored?: RestoreOutcome;
}

export function NotificationStep({ header, restored }: Props) {
  const runtime = useRuntime();
  const { t, settings, notificationAccess } = useStoreState('t', 'settings', 'notificationAccess');
  const { run, isBusy } = useAsyncTask();

  const isBlocked = notificationAccess === 'blocked';

  const footer = (
    <>
      {isBlocked && <Notice variant="warning" text={t('notifications.notAllowed')} />}
      <Button
        testID="guide-next"
        label={t(isBlocked ? 'common.openSystemSettings' : 'notifications.allow')}
        isBusy={isBusy}
        onPress={() =>
          run(() =>
            isBlocked ? openSystemSettings(runtime) : allowNotificationsAndFinish(runtime),
          )
        }
      />
      <Button
        variant="plain"
        size="small"
        label={t('guide.notNow')}
        onPress={() => finishGuide(runtime)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {restored && <RestoredNotice {...restored} />}
      <Text role="heading" variant="title">
        {t('guide.notificationTitle')}
      </Text>
      <Text color="muted">
        {t(Platform.OS === 'ios' ? 'guide.notificationTextIos' : 'guide.notificationText')}
      </Text>
      <ExampleNotification />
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

function ExampleNotification() {
  const { t, workplaces, ...zonedNow } = useStoreState('t', 'workplaces', 'now', 'zone');
  const time = formatDayAndTime(t, zonedNow.now, zonedNow);
  return (
    <Section title={t('guide.example')}>
      <Card accessible>
        <Row gap="md">
          <Icon icon={Clock8} color="primary" size={28} />
          <Text fill>
            <Text variant="strong">{withoutDeleted(workplaces)[0]?.name}</Text>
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
