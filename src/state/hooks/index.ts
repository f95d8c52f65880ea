export { RuntimeContext, useRuntime } from './useRuntime';
export { HiddenTabContext, useHistory, useStoreState, useZonedNow } from './useStoreState';
