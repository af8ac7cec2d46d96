import {describe, expect, it} from 'vitest';
import {startHttpReceiver} from '../../test/http-receiver.js';
import {createKannelGateway} from './sms.js';

const PHONE = '+9647710000001';

async function createGateway(status) {
  const receiver = await startHttpReceiver(status);
  return {receiver, gateway: createKannelGateway(`${receiver.url}/cgi-bin/sendsms?username=wardiya&password=secret`)};
}

describe('the Kannel gateway', () => {
  it.each([
    ['Code 123456 &to=1 #+%', '0'],
    ['رمز 123456', '2'],
  ])('sends "%s" with coding %s', async (text, coding) => {
    const {receiver, gateway} = await createGateway(202);

    await gateway.send(PHONE, text);

    expect(receiver.requests).toMatchObject([
      {method: 'GET', query: {username: 'wardiya', password: 'secret', to: PHONE, text, charset: 'UTF-8', coding}},
    ]);
  });

  it('reports a refusal without the credentials', async () => {
    const {gateway} = await createGateway(403);

    await expect(gateway.send(PHONE, 'Text')).rejects.toThrow(new Error('Kannel responded with status 403'));
  });
});
