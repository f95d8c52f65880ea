import { useEffect } from 'react';

import { t } from './locale';

/** Asks before the page closes on unsaved changes. The result asks the same before other exits. */
export function useDiscardGuard(hasChanges: boolean): () => boolean {
  useEffect(() => {
    if (!hasChanges) return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [hasChanges]);

  return () =>
    !hasChanges || confirm(`${t('common.discardTitle')}\n\n${t('common.discardMessage')}`);
}
