import type {Unsubscribe} from '@/shared/services/subscription';

interface Emitter<Value> {
  addListener: (listener: (value: Value) => void) => Unsubscribe;
  emitValue: (value: Value) => void;
  hasListeners: () => boolean;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitValue(value) {
      // The copy keeps a listener that subscribes again from receiving the same value twice.
      [...listeners].forEach(listener => listener(value));
    },
    hasListeners: () => listeners.size > 0,
  };
}
