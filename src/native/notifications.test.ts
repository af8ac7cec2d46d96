import {Platform} from 'react-native';
import notifee, {AndroidImportance} from 'react-native-notify-kit';

import {createNotificationService} from './notifications';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const CONTENT = {title: 'Fish & Chips', body: '<b>Grill</b>\n3,500 IQD', channelName: 'Orders'};

function createService({permissionStatus = 'granted'} = {}) {
  return createNotificationService({checkPermission: async () => permissionStatus});
}

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  it('uses a high-importance channel with sound', async () => {
    await createService().showNotification('offer-1', CONTENT);

    const [channel] = notifee.createChannel.mock.lastCall;
    expect(channel).toMatchObject({name: 'Orders', importance: AndroidImportance.HIGH, sound: 'default'});
    expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe(channel.id);
  });

  it('escapes text that would be parsed as HTML', async () => {
    await createService().showNotification('offer-1', CONTENT);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      title: 'Fish &amp; Chips',
      body: '&lt;b&gt;Grill&lt;/b&gt;<br>3,500 IQD',
    });
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  it('shows a time-sensitive notification with sound', async () => {
    await createService().showNotification('offer-1', CONTENT);

    expect(notifee.displayNotification.mock.lastCall[0].ios).toEqual({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
    });
  });

  it('leaves the text unchanged', async () => {
    await createService().showNotification('offer-1', CONTENT);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({title: CONTENT.title, body: CONTENT.body});
  });
});

it.each(['denied', 'blocked'])('shows nothing when the permission is %s', async permissionStatus => {
  await createService({permissionStatus}).showNotification('offer-1', CONTENT);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('removes a notification by the ID that it was shown with', async () => {
  const service = createService();
  await service.showNotification('offer-1', CONTENT);

  await service.removeNotification('offer-1');

  expect(notifee.cancelNotification).toHaveBeenCalledWith(notifee.displayNotification.mock.lastCall[0].id);
});

it('removes a notification only after it has been displayed', async () => {
  const service = createService();

  await Promise.all([service.showNotification('offer-1', CONTENT), service.removeNotification('offer-1')]);

  const [displayIndex] = notifee.displayNotification.mock.invocationCallOrder;
  expect(notifee.cancelNotification.mock.invocationCallOrder[0]).toBeGreaterThan(displayIndex);
});
