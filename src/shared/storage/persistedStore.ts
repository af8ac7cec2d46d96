import {createStore} from 'zustand';

import type {ReadableStore} from '@/shared/lib/readableStore';
import {createSerialQueue} from '@/shared/lib/serialQueue';
import type {KeyValueStorage} from '@/shared/services/storage';

import {readDocument, writeDocument} from './documents';

export interface Persistence {
  storage: KeyValueStorage;
  onWriteError: (error: unknown) => void;
}

type StateChange<State> = (state: State) => Partial<State>;

export interface PersistedStore<State> extends ReadableStore<State> {
  /** For the courier's own input: writes first. A failed write rejects and leaves the state unchanged. */
  commitState: (change: StateChange<State>) => Promise<void>;
  /** For facts that hold whether or not they are saved: changes the state first. A failed write is reported. */
  updateState: (change: StateChange<State>) => Promise<void>;
}

// zustand's persist middleware publishes a change before writing it, which would show an unsaved step as saved.
export async function loadPersistedStore<State extends object>(
  {storage, onWriteError}: Persistence,
  key: string,
  defaultState: State,
): Promise<PersistedStore<State>> {
  const storedState = await readDocument<State>(storage, key);
  const store = createStore<State>(() => storedState ?? defaultState);
  const enqueueWrite = createSerialQueue();

  function commitState(change: StateChange<State>): Promise<void> {
    return enqueueWrite(async () => {
      const state = store.getState();
      await writeDocument(storage, key, {...state, ...change(state)});
      store.setState(change);
    });
  }

  function updateState(change: StateChange<State>): Promise<void> {
    store.setState(change);
    return enqueueWrite(() => writeDocument(storage, key, store.getState())).catch(onWriteError);
  }

  return {...store, commitState, updateState};
}
