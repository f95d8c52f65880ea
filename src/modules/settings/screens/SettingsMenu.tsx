import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Gauge from 'lucide-react-native/icons/gauge';
import Hospital from 'lucide-react-native/icons/hospital';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';

import { BackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Choice, Icon, LinkRow, RowGroup, Section, SwitchRow, Text } from '@/components/ui';
import { THEME_CHOICES } from '@/domain/settings';
import { describeLastBackup } from '@/lib/i18n/dates';
import { formatDuration } from '@/lib/i18n/durations';
import type { ScreenProps } from '@/navigation/routes';
import { changeSettings } from '@/state/actions/settings';
import { useRuntime, useStoreState } from '@/state/hooks';

import appConfig from '../../../../app.json';
import { NotificationSwitches } from '../components/NotificationSwitches';

export function SettingsMenu({ navigation }: ScreenProps<'Settings'>) {
  const runtime = useRuntime();
  const { t, settings, zone } = useStoreState('t', 'settings', 'zone');

  return (
    <Screen header={<BackHeader title={t('settings.title')} />}>
      <Section title={t('settings.work')}>
        <RowGroup>
          <LinkRow
            leading={<Icon icon={Hospital} />}
            label={t('workplaces.title')}
            onPress={() => navigation.navigate('Workplaces')}
          />
          <LinkRow
            leading={<Icon icon={Gauge} />}
            label={t('settings.limit')}
            detail={formatDuration(settings.monthlyLimitH * 60)}
            onPress={() => navigation.navigate('Limit')}
          />
          <LinkRow
            leading={<Icon icon={User} />}
            label={t('profile.title')}
            detail={settings.fullName ?? t('profile.notSet')}
            onPress={() => navigation.navigate('Profile', {})}
          />
        </RowGroup>
      </Section>

      <Section title={t('settings.privacy')}>
        <RowGroup>
          <LinkRow
            leading={<Icon icon={DatabaseBackup} />}
            label={t('backup.title')}
            detail={describeLastBackup(t, settings, zone)}
            onPress={() => navigation.navigate('Backup')}
          />
          <LinkRow
            leading={<Icon icon={Lock} />}
            label={t('pin.title')}
            detail={t(settings.pinSet ? 'pin.on' : 'pin.off')}
            onPress={() => navigation.navigate('Pin')}
          />
          <SwitchRow
            label={t('location.recognition')}
            detail={t('location.recognitionHint')}
            isOn={settings.locationEnabled}
            onChange={(locationEnabled) => changeSettings(runtime, { locationEnabled })}
          />
          <LinkRow
            leading={<Icon icon={ShieldCheck} />}
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
      </Section>

      <NotificationSwitches />

      <Section title={t('settings.theme')}>
        <Choice
          label={t('settings.theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => changeSettings(runtime, { theme })}
        />
      </Section>

      <Text variant="small" color="muted">
        {t('common.disclaimer')}
      </Text>
      <Text variant="small" color="muted">
        {t('settings.version', { version: appConfig.expo.version })}
      </Text>
    </Screen>
  );
}
