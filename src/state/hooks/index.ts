export { RuntimeContext, useRuntime } from './useRuntime';
export { HiddenTabContext, useStoreState, useZonedNow } from './useStoreState';
