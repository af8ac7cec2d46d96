import {describe, expect, it, vi} from 'vitest';
import {STORE_POSITION} from '../../../test/bodies.js';
import {admin, repeatConcurrently} from '../../../test/client.js';
import {clock, getTimestamp, START_TIME} from '../../../test/clock.js';
import {createAlert, createCourierOnShift, createCourierWithOrder} from '../../../test/fixtures.js';
import {acknowledgeAlert, endShift} from '../../../test/requests.js';
import {collectManagementEvents, runQueuedJobs, server} from '../../../test/server.js';
import {retryEmergencyJobs} from '../../jobs/recovery.js';
import {HOUR_MS, MINUTE_MS} from '../../lib/time.js';
import {escalateAlerts} from './escalation.js';

/** Runs the queued jobs, and returns the texts that operations has received about `courier`. */
async function collectEscalationTexts(courier) {
  await runQueuedJobs();
  return server.sms.messages
    .filter(({phone, text}) => phone === server.context.config.OPERATIONS_PHONE && text.includes(courier.phone))
    .map(message => message.text);
}

async function createCourierWithAlert(alertAgeMs) {
  const courier = await createCourierOnShift();
  const alert = await createAlert(courier);
  clock.advance(alertAgeMs);
  return {...courier, alertId: alert.id};
}

describe('POST /emergency', () => {
  it('stores an alert with its coordinates', async () => {
    const {id, alertId} = await createCourierWithAlert(0);

    const {items} = await admin.getBody('/admin/emergencies');

    expect(items[0]).toMatchObject({id: alertId, courierId: id, ...STORE_POSITION, acknowledgedAt: null});
  });

  it('tells management who needs help and where', async () => {
    const courier = await createCourierWithOrder('picked_up');
    const {shiftId, orderId} = courier;

    const {id} = await createAlert(courier, {orderId});

    expect(await collectManagementEvents('emergency.raised', id)).toEqual([
      {
        id,
        courierId: courier.id,
        courierName: 'Sami Adnan',
        courierPhone: courier.phone,
        shiftId,
        orderId,
        position: STORE_POSITION,
        occurredAt: START_TIME,
      },
    ]);
  });

  it('accepts an alert without a position', async () => {
    const {id} = await createAlert(await createCourierOnShift(), {position: null});

    expect(await collectManagementEvents('emergency.raised', id)).toMatchObject([{position: null}]);
  });

  it('keeps the time of an alert that arrives after its shift has ended', async () => {
    const courier = await createCourierOnShift();
    const occurredAt = getTimestamp(MINUTE_MS);
    clock.advance(HOUR_MS);
    await endShift(courier).expect(200);

    expect(await createAlert(courier, {occurredAt})).toMatchObject({occurredAt, createdAt: getTimestamp()});
  });

  it('puts the latest alert into the poll', async () => {
    const courier = await createCourierWithAlert(0);

    const {id} = await createAlert(courier);

    expect(await courier.getBody('/offers')).toMatchObject({latestEmergencyAlert: {id, acknowledgedAt: null}});
  });
});

describe('POST /admin/emergencies/:id/acknowledge', () => {
  it("shows in the courier's poll", async () => {
    const courier = await createCourierWithAlert(MINUTE_MS);

    await acknowledgeAlert(courier.alertId);

    expect(await courier.getBody('/offers')).toMatchObject({latestEmergencyAlert: {acknowledgedAt: getTimestamp()}});
  });

  it('keeps the first time when it is repeated', async () => {
    const {alertId} = await createCourierWithAlert(0);
    await acknowledgeAlert(alertId);
    clock.advance(MINUTE_MS);

    const response = await acknowledgeAlert(alertId);

    expect(response.body.acknowledgedAt).toBe(START_TIME);
  });
});

describe('escalateAlerts', () => {
  it('sends operations one SMS after 60 s, however many runs overlap', async () => {
    const courier = await createCourierWithAlert(MINUTE_MS);

    await repeatConcurrently(3, () => escalateAlerts(server.context));
    await escalateAlerts(server.context);

    expect(await collectEscalationTexts(courier)).toEqual([
      `Wardiya EMERGENCY: call ${courier.phone}. Location 33.30000,44.42000. Courier Sami Adnan`,
    ]);
  });

  it('sends nothing earlier', async () => {
    const courier = await createCourierWithAlert(MINUTE_MS - 1);

    await escalateAlerts(server.context);

    expect(await collectEscalationTexts(courier)).toEqual([]);
  });

  it('sends nothing for an acknowledged alert', async () => {
    const courier = await createCourierWithAlert(MINUTE_MS);
    await acknowledgeAlert(courier.alertId);

    await escalateAlerts(server.context);

    expect(await collectEscalationTexts(courier)).toEqual([]);
  });

  it('retries the SMS after a gateway failure', async () => {
    const courier = await createCourierWithAlert(MINUTE_MS);
    await escalateAlerts(server.context);
    const failingSend = vi.spyOn(server.sms, 'send').mockRejectedValue(new Error('Gateway is down'));
    await runQueuedJobs();
    failingSend.mockRestore();

    await retryEmergencyJobs(server.context);

    expect(await collectEscalationTexts(courier)).toHaveLength(1);
  });
});
