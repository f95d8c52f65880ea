import type { ComponentProps } from 'react';

import { Button } from '@/components/ui';
import { useStoreState } from '@/state/hooks';

/** A button that starts or ends work. It does not light up for a tap that would be ignored. */
export function WorkButton(props: ComponentProps<typeof Button>) {
  const { tapHolds } = useStoreState('tapHolds');
  return <Button {...props} disabled={tapHolds > 0} />;
}
