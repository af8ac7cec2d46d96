import {randomUUID} from 'node:crypto';
import type {SmsGateway} from '../src/gateways/sms.js';

export interface SentSms {
  id: string;
  phone: string;
  text: string;
  sentAt: Date;
}

export interface FakeSmsGateway extends SmsGateway {
  /** Newest first. */
  messages: SentSms[];
}

export function createFakeSmsGateway(onSend?: (message: SentSms) => void): FakeSmsGateway {
  const messages: SentSms[] = [];
  return {
    messages,
    send(phone, text) {
      const message = {id: randomUUID(), phone, text, sentAt: new Date()};
      messages.unshift(message);
      onSend?.(message);
      return Promise.resolve();
    },
  };
}
