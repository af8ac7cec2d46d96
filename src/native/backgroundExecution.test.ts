import {Platform} from 'react-native';
import notifee, {AndroidForegroundServiceType, AndroidImportance} from 'react-native-notify-kit';

import {createBackgroundExecution} from './backgroundExecution';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const CONTENT = {title: 'On shift', body: 'Sharing your location', channelName: 'Shift'};

let backgroundExecution;

function runServiceTask() {
  const [runTask] = notifee.registerForegroundService.mock.lastCall;
  return runTask();
}

function getPromiseState(promise) {
  return Promise.race([promise.then(() => 'resolved'), new Promise(resolve => setImmediate(resolve, 'pending'))]);
}

beforeEach(() => {
  Platform.OS = 'android';
  backgroundExecution = createBackgroundExecution();
});

it('starts a foreground service of the location type', async () => {
  await backgroundExecution.startService(CONTENT);

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
  });
});

it('uses a low-importance channel', async () => {
  await backgroundExecution.startService(CONTENT);

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({name: 'Shift', importance: AndroidImportance.LOW});
});

it('reuses the notification ID when it is started again', async () => {
  await backgroundExecution.startService(CONTENT);
  await backgroundExecution.startService(CONTENT);

  expect(notifee.displayNotification.mock.calls.map(([notification]) => notification.id)).toEqual(['shift', 'shift']);
});

it('keeps the task pending while the service runs', async () => {
  await backgroundExecution.startService(CONTENT);

  expect(await getPromiseState(runServiceTask())).toBe('pending');
});

it('stops the service and resolves its task', async () => {
  await backgroundExecution.startService(CONTENT);
  const task = runServiceTask();

  await backgroundExecution.stopService();

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(await getPromiseState(task)).toBe('resolved');
});

it('resolves a task that Android starts after the service was stopped', async () => {
  await backgroundExecution.startService(CONTENT);
  await backgroundExecution.stopService();

  expect(await getPromiseState(runServiceTask())).toBe('resolved');
});

it('stops the service only after it has started', async () => {
  await Promise.all([backgroundExecution.startService(CONTENT), backgroundExecution.stopService()]);

  const [startIndex] = notifee.displayNotification.mock.invocationCallOrder;
  expect(notifee.stopForegroundService.mock.invocationCallOrder[0]).toBeGreaterThan(startIndex);
});

it('does not stop a service that was never started', async () => {
  await backgroundExecution.stopService();

  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

it('shows no service notification on iOS', async () => {
  Platform.OS = 'ios';

  await backgroundExecution.startService(CONTENT);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
