import { createContext, use, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** The views on a screen that show an error, so that the screen can scroll to the first. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

/** Returns a ref for a view, which is listed with its screen while it has an error. */
export function useErrorViewRef(hasError: boolean) {
  const errorViews = use(ErrorViewsContext);
  const ref = useRef<View>(null);

  useEffect(() => {
    const view = ref.current;
    if (!hasError || !view) return;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, hasError]);

  return ref;
}
