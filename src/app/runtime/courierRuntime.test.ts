import fc from 'fast-check';

import {NEXT_STATES} from '@/entities/order/model/orderRules';
import {selectCurrentOrder, selectPendingProof} from '@/entities/order/model/orderStoreState';
import {combineSubscriptions} from '@/shared/lib/combineSubscriptions';

import {buildActiveShift, buildOrder, createEnvironment} from '../../../dev/testing';
import {createProcess} from '../../../dev/testing/process';
import {loadAppRuntime} from './appRuntime';
import {loadCourierRuntime} from './courierRuntime';

const PHOTO_URI = 'file:///cache/photo.jpg';
const RECOVERY_DURATION_MS = 60_000;

const routeArbitrary = fc.constantFrom(
  'POST /orders/:id/step',
  'POST /orders/:id/proof',
  'GET /orders/:id',
  'GET /offers',
);

function defineCommand(weight, methodName, ...argumentArbitraries) {
  return {weight, arbitrary: fc.tuple(fc.constant(methodName), ...argumentArbitraries)};
}

const commandArbitrary = fc.oneof(
  defineCommand(14, 'pressNextStep'),
  defineCommand(8, 'advanceClock', fc.integer({min: 0, max: 5_000})),
  defineCommand(5, 'setConnected', fc.boolean()),
  defineCommand(2, 'setStalled', fc.boolean()),
  defineCommand(4, 'loseNextResponse', routeArbitrary),
  defineCommand(4, 'delayNextResponse', routeArbitrary, fc.integer({min: 1, max: 12_000})),
  defineCommand(4, 'relaunchRuntime'),
  defineCommand(1, 'cancelOrder'),
);

/** Runs the app's stores and scheduler without its screens, for one accepted order. */
async function startSimulation() {
  const {services, network, account} = createEnvironment({shift: buildActiveShift(), orders: [buildOrder()]});
  const pressedSteps = [];
  let stores;
  let killRuntime;

  async function relaunchRuntime() {
    killRuntime?.();
    const appProcess = createProcess(services);
    const appRuntime = await loadAppRuntime(appProcess.services);
    const courierRuntime = await loadCourierRuntime(appRuntime, appRuntime.sessionStore.getState().session);
    stores = courierRuntime.stores;
    killRuntime = combineSubscriptions(
      appProcess.killProcess,
      appRuntime.startRuntime(),
      courierRuntime.startRuntime(),
    );
  }

  /** Returns undefined once the order has left the screen. */
  function getDisplayedState() {
    const state = stores.orderStore.getState();
    return selectPendingProof(state) ? 'delivered' : selectCurrentOrder(state)?.state;
  }

  async function pressNextStep() {
    const step = {toState: NEXT_STATES[getDisplayedState()], occurredAt: stores.clock.getIsoNow()};
    if (!step.toState) {
      return;
    }
    const entry = {...step, orderId: 'order-1', position: null};
    pressedSteps.push(step);
    await (step.toState === 'delivered'
      ? stores.orderStore.enqueueProof({...entry, fileName: 'proof.jpg'}, PHOTO_URI)
      : stores.orderStore.enqueueStep(entry));
  }

  await relaunchRuntime();
  await stores.shiftStore.refreshTodayShift();
  await jest.advanceTimersByTimeAsync(1_000);

  return {
    services,
    account,
    pressedSteps,
    getDisplayedState,
    getOrderStoreState: () => stores.orderStore.getState(),
    killRuntime: () => killRuntime(),
    commands: {
      pressNextStep,
      relaunchRuntime,
      advanceClock: durationMs => jest.advanceTimersByTimeAsync(durationMs),
      setConnected: services.networkStatus.setConnected,
      setStalled: network.setStalled,
      loseNextResponse: network.loseNextResponse,
      delayNextResponse: network.delayNextResponse,
      cancelOrder: () => account.cancelOrder(),
    },
  };
}

/** Runs seeded random command sequences, each followed by a minute with a working connection. */
function assertProperty({afterCommand, afterRecovery}) {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, {minLength: 5, maxLength: 35, size: 'max'}),
    async sequence => {
      const simulation = await startSimulation();
      const {commands} = simulation;
      for (const [methodName, ...args] of sequence) {
        await commands[methodName](...args);
        afterCommand?.(simulation);
      }
      commands.setStalled(false);
      commands.setConnected(true);
      await commands.advanceClock(RECOVERY_DURATION_MS);
      simulation.killRuntime();
      await afterRecovery?.(simulation);
    },
  );
  return fc.assert(property, {seed: 20_270_112, numRuns: 100});
}

describe('through random presses, network faults, cancellations and relaunches', () => {
  it('always shows the latest pressed step until the order closes', () =>
    assertProperty({
      afterCommand({account, pressedSteps, getDisplayedState}) {
        const latestState = pressedSteps.at(-1)?.toState ?? 'accepted';
        const allowedStates = account.findCurrentOrder() ? [latestState] : [latestState, undefined];

        expect(allowedStates).toContain(getDisplayedState());
      },
    }));

  it('gets each press to the server once, as an event with its original time or as a late submission', () =>
    assertProperty({
      async afterRecovery({account, pressedSteps}) {
        const [order] = account.orders;
        const events = order.events.filter(({toState}) => toState !== 'accepted' && toState !== 'cancelled');
        const timelyStepCount = order.state === 'cancelled' ? events.length : pressedSteps.length;
        const pressedStates = pressedSteps.map(step => step.toState);
        const lateStates = pressedStates.slice(timelyStepCount);

        expect(events).toMatchObject(pressedSteps.slice(0, timelyStepCount));
        expect(account.lateSubmissions).toEqual(lateStates.filter(state => ['picked_up', 'delivered'].includes(state)));
        expect(await account.readPhotos()).toEqual(pressedStates.includes('delivered') ? [PHOTO_URI] : []);
      },
    }));

  it('ends in agreement with the server, with nothing left to send', () =>
    assertProperty({
      afterRecovery({account, getOrderStoreState}) {
        const [order] = account.orders;
        const cancellation = {order, hasLateSubmission: account.lateSubmissions.length > 0};

        expect(getOrderStoreState()).toMatchObject({
          serverOrder: account.findCurrentOrder() ?? null,
          cancellations: order.state === 'cancelled' ? [cancellation] : [],
          outbox: [],
          rejectionReason: null,
        });
      },
    }));
});
