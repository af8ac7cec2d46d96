import {Webhook} from 'standardwebhooks';
import {sendHttpRequest} from './http-request.js';
import type {ManagementPush} from './push.js';

export function createManagementWebhook(url: string, secret: string): ManagementPush {
  const webhook = new Webhook(secret);
  return {
    async sendToManagement(messageId, message) {
      const body = JSON.stringify(message);
      const sentAt = new Date();
      const headers = {
        'content-type': 'application/json',
        'webhook-id': messageId,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': webhook.sign(messageId, sentAt, body),
      };
      await sendHttpRequest('The management webhook', url, {method: 'POST', headers, body});
    },
  };
}
