import { createContext, use } from 'react';

import type { AppRuntime } from '../store/runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('This component must be inside <App>');
  return runtime;
}
