import { useEffect } from 'react';

import { t } from '../browser/locale';

/**
 * Has the browser ask before the page closes with changes. Returns a function that asks too, and
 * is true if the changes may be discarded.
 */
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
