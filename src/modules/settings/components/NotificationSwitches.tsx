import { Button, Notice, RowGroup, Section, SwitchRow } from '@/components/ui';
import { changeSettings, openSystemSettings } from '@/state/actions/settings';
import { useRuntime, useStoreState } from '@/state/hooks';
import { requestNotificationAccess } from '@/state/store/notifications';

const SWITCHES = ['notifyRunning', 'remindStart', 'remindStop', 'remindBackup'] as const;

/** Without permission every switch shows off, but the stored choices are kept for when it comes. */
export function NotificationSwitches() {
  const runtime = useRuntime();
  const { t, settings, notificationAccess } = useStoreState('t', 'settings', 'notificationAccess');
  const isAllowed = notificationAccess === 'granted';
  const canAsk = notificationAccess === 'askable';
  const seekAccess = () =>
    canAsk ? requestNotificationAccess(runtime) : openSystemSettings(runtime);

  async function turn(name: (typeof SWITCHES)[number], isOn: boolean) {
    await changeSettings(runtime, { [name]: isOn });
    if (!isAllowed) await seekAccess();
  }

  return (
    <Section title={t('notifications.title')}>
      {!isAllowed && (
        <Notice text={t('notifications.notAllowed')}>
          <Button
            variant="plain"
            size="small"
            label={t(canAsk ? 'notifications.allow' : 'common.openSystemSettings')}
            onPress={seekAccess}
          />
        </Notice>
      )}
      <RowGroup>
        {SWITCHES.map((name) => (
          <SwitchRow
            key={name}
            label={t(`notifications.${name}`)}
            detail={t(`notifications.${name}Hint`)}
            isOn={isAllowed && settings[name]}
            onChange={(isOn) => turn(name, isOn)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
