import {Webhook} from 'standardwebhooks';
import {beforeEach, describe, expect, it} from 'vitest';
import {START_TIME} from '../../test/clock.js';
import {createAlert, createCourierOnShift} from '../../test/fixtures.js';
import {startHttpReceiver, WEBHOOK_SECRET} from '../../test/http-receiver.js';
import {deleteQueuedJobs, runQueuedJobs, startSecondServer} from '../../test/server.js';
import {retryEmergencyJobs} from '../jobs/recovery.js';
import {createManagementWebhook} from './management-webhook.js';

beforeEach(deleteQueuedJobs);

async function createAlertAndReceiver() {
  const receiver = await startHttpReceiver();
  const sender = await startSecondServer({managementPush: createManagementWebhook(receiver.url, WEBHOOK_SECRET)});
  const alert = await createAlert(await createCourierOnShift());

  async function attemptDelivery() {
    await retryEmergencyJobs(sender.context);
    await runQueuedJobs(sender);
  }
  return {alert, receiver, attemptDelivery};
}

describe('the management webhook', () => {
  it('posts a message with a valid Standard Webhooks signature', async () => {
    const {alert, receiver, attemptDelivery} = await createAlertAndReceiver();

    await attemptDelivery();

    const [{body, headers}] = receiver.requests;
    expect(new Webhook(WEBHOOK_SECRET).verify(body, headers)).toMatchObject({
      type: 'emergency.raised',
      timestamp: START_TIME,
      data: {id: alert.id},
    });
  });

  it('delivers an emergency after the receiver was down', async () => {
    const {alert, receiver, attemptDelivery} = await createAlertAndReceiver();
    await receiver.stop();
    await attemptDelivery();
    await receiver.restart();

    await attemptDelivery();

    expect(receiver.requests).toMatchObject([{body: expect.stringContaining(alert.id)}]);
  });

  it('repeats a message under one ID until the response is a 2xx', async () => {
    const {receiver, attemptDelivery} = await createAlertAndReceiver();

    for (const status of [503, 400, 302, 204, 204]) {
      receiver.status = status;
      await attemptDelivery();
    }

    const messageIds = receiver.requests.map(request => request.headers['webhook-id']);
    expect(messageIds).toEqual(Array(4).fill(messageIds[0]));
  });
});
