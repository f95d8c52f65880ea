import type { ComponentProps } from 'react';

import { formatDuration, speakDuration } from '@/lib/i18n/durations';
import { useTranslate } from '@/state/hooks';

import { Text } from './ui';

export function Duration({ minutes, ...text }: { minutes: number } & ComponentProps<typeof Text>) {
  const t = useTranslate();
  return (
    <Text variant="strong" tabular aria-label={speakDuration(t, minutes)} {...text}>
      {formatDuration(minutes)}
    </Text>
  );
}
