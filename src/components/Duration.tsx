import type { ComponentProps } from 'react';

import { formatDuration, speakDuration } from '@/lib/i18n/durations';
import { useStoreState } from '@/state/hooks';

import { Text } from './ui';

export function Duration({ minutes, ...text }: { minutes: number } & ComponentProps<typeof Text>) {
  const { t } = useStoreState('t');
  return (
    <Text variant="strong" tabular aria-label={speakDuration(t, minutes)} {...text}>
      {formatDuration(minutes)}
    </Text>
  );
}
