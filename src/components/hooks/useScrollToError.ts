import { useCallback, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '@/theme';

/** Gives a scroll view its refs, and a function that scrolls it to the first of `errorViews`. */
export function useScrollToError() {
  const [errorViews] = useState(() => new Set<View>());
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToError = useCallback(async () => {
    const content = contentRef.current;
    if (!content || errorViews.size === 0) return;
    const tops = await Promise.all([...errorViews].map((view) => topOf(view, content)));
    scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.lg) });
  }, [errorViews]);

  return { errorViews, scrollRef, contentRef, scrollToError };
}

function topOf(view: View, content: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_, top) => resolve(top)));
}
