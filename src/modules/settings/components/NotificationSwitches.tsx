import { Button, Notice, RowGroup, Section, SwitchRow } from '@/components/ui';
import { changeSettings, openSystemSettings } from '@/state/actions/settings';
import { useRuntime, useStoreState } from '@/state/hooks';
import { requestNotificationAccess } from '@/state/store/notifications';

const SWITCHES = [
  { name: 'notifyRunning', channel: 'running' },
  { name: 'remindStart', channel: 'reminders' },
  { name: 'remindStop', channel: 'reminders' },
  { name: 'remindBackup', channel: 'reminders' },
] as const;

type Switch = (typeof SWITCHES)[number];

/** A switch that the phone blocks shows off, but the stored choice is kept for when it is allowed. */
export function NotificationSwitches() {
  const runtime = useRuntime();
  const { t, settings, notificationAccess, blockedChannels } = useStoreState(
    't',
    'settings',
    'notificationAccess',
    'blockedChannels',
  );
  const hasAccess = notificationAccess === 'granted';
  const canAsk = notificationAccess === 'askable';
  const isAllowed = ({ channel }: Switch) => hasAccess && !blockedChannels.includes(channel);
  const askToAllow = () =>
    canAsk ? requestNotificationAccess(runtime) : openSystemSettings(runtime);

  async function change(changed: Switch, isOn: boolean) {
    await changeSettings(runtime, { [changed.name]: isOn });
    if (!isAllowed(changed)) await askToAllow();
  }

  return (
    <Section title={t('notifications.title')}>
      {!SWITCHES.every(isAllowed) && (
        <Notice text={t(hasAccess ? 'notifications.someBlocked' : 'notifications.notAllowed')}>
          <Button
            variant="plain"
            size="small"
            label={t(canAsk ? 'notifications.allow' : 'common.openSystemSettings')}
            onPress={askToAllow}
          />
        </Notice>
      )}
      <RowGroup>
        {SWITCHES.map((each) => (
          <SwitchRow
            key={each.name}
            label={t(`notifications.${each.name}`)}
            detail={t(`notifications.${each.name}Hint`)}
            isOn={isAllowed(each) && settings[each.name]}
            onChange={(isOn) => change(each, isOn)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
