import { useEffect } from 'react';

import { useRuntime } from '@/state/hooks';

import { useIsCovered } from '../ui/Layer';

/** Has a screen reader speak the text when it appears. The alert role alone does not, on a phone. */
export function useAnnouncement(text: string | undefined): void {
  const { display } = useRuntime().services;
  const isCovered = useIsCovered();
  useEffect(() => {
    if (text && !isCovered) display.announce(text);
  }, [display, isCovered, text]);
}
