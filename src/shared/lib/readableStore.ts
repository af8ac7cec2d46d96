import type {StoreApi} from 'zustand';

/** A zustand store without `setState`: only its own actions change it. */
export type ReadableStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
