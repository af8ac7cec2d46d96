import type {ManagementMessage, ManagementPush} from '../src/gateways/push.js';

export interface FakeManagementPush extends ManagementPush {
  /** Newest first. */
  messages: ManagementMessage[];
}

export function createFakeManagementPush(): FakeManagementPush {
  const messages: ManagementMessage[] = [];
  return {
    messages,
    sendToManagement(_messageId, message) {
      messages.unshift(message);
      return Promise.resolve();
    },
  };
}
