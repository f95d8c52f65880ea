import type { ComponentProps } from 'react';

import { useAsyncTask } from '@/components/hooks/useAsyncTask';
import { useAreTapsPaused } from '@/components/TapPause';
import { Button } from '@/components/ui';

interface Props extends ComponentProps<typeof Button> {
  onPress: () => unknown;
}

/** A button that starts or ends work. It ignores taps while it saves, and just after work has started or stopped. */
export function WorkButton({ onPress, ...button }: Props) {
  const { run } = useAsyncTask();
  return <Button {...button} disabled={useAreTapsPaused()} onPress={() => run(onPress)} />;
}
