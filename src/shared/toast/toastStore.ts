import {createStore} from 'zustand';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ReadableStore} from '@/shared/lib/readableStore';

interface ToastState {
  /** A new object for each call, so that a repeated message restarts its timeout. */
  toast: {message: string} | null;
}

export interface ToastStore extends ReadableStore<ToastState> {
  showToast: (message: string) => void;
  hideToast: () => void;
}

export function createToastStore(): ToastStore {
  const store = createStore<ToastState>(() => ({toast: null}));
  return {
    ...store,
    showToast: message => store.setState({toast: {message}}),
    hideToast: () => store.setState({toast: null}),
  };
}

export const [ToastContext, useToastStore] = createRequiredContext<ToastStore>('ToastContext');
