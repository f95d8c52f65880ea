import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ComponentProps } from 'react';

import type { Entry } from '@/domain/records';
import { resumeWork } from '@/state/actions/corrections';
import { useRuntime, useStoreState } from '@/state/hooks';

import { WorkButton } from './WorkButton';

interface Props extends Pick<ComponentProps<typeof WorkButton>, 'variant' | 'style'> {
  entry: Entry;
}

export function ResumeButton({ entry, ...button }: Props) {
  const runtime = useRuntime();
  const { t } = useStoreState('t');
  return (
    <WorkButton
      {...button}
      size="small"
      icon={RotateCcw}
      label={t('work.resume')}
      onPress={() => resumeWork(runtime, entry)}
    />
  );
}
