import {sendHttpRequest} from './http-request.js';

export interface SmsGateway {
  /** Rejects unless the gateway has accepted the message. */
  send(phone: string, text: string): Promise<void>;
}

const KANNEL_CODINGS = {gsm7Bit: '0', ucs2: '2'};

/** `sendsmsUrl` is the URL of Kannel's sendsms interface, with the username, password and sender in its query. */
export function createKannelGateway(sendsmsUrl: string): SmsGateway {
  return {
    async send(phone, text) {
      const url = new URL(sendsmsUrl);
      url.searchParams.set('to', phone);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      url.searchParams.set('coding', /\P{ASCII}/u.test(text) ? KANNEL_CODINGS.ucs2 : KANNEL_CODINGS.gsm7Bit);
      await sendHttpRequest('Kannel', url);
    },
  };
}
