import { useStoreState } from '@/state/hooks';

import { FinishSheet } from '../components/FinishSheet';
import { StartSheet } from '../components/StartSheet';

/** Home's sheets. They are drawn beside the tabs, so that they cover the tab bar too. */
export function WorkSheets() {
  const { sheet } = useStoreState('sheet');
  if (!sheet) return null;
  if (sheet.kind === 'finish') {
    return <FinishSheet running={sheet.running} request={sheet.request} />;
  }
  return <StartSheet action={sheet.kind} />;
}
