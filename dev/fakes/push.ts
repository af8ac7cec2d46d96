import type {PushMessage, PushService} from '@/shared/services/push';

import {createEmitter} from './emitter';

interface FakePush extends PushService {
  /** Delivers `message` only while a token is registered. */
  emitMessage(message: PushMessage): void;
  emitOrderCancelled(): void;
  getRegisteredToken(): string | null;
}

export function createFakePush(): FakePush {
  const messages = createEmitter<PushMessage>();
  let registeredToken: string | null = null;

  function emitMessage(message: PushMessage): void {
    if (registeredToken !== null) {
      messages.emitValue(message);
    }
  }

  return {
    register(token) {
      registeredToken = token;
    },
    unregister() {
      registeredToken = null;
    },
    onMessage: messages.addListener,
    emitMessage,
    emitOrderCancelled: () => emitMessage({type: 'order_cancelled'}),
    getRegisteredToken: () => registeredToken,
  };
}
