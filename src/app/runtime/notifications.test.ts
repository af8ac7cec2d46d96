import {
  advanceTime,
  launchOnOrder,
  launchOnShift,
  launchWithOffer,
  normalizeText,
  pressAfterLock,
  waitForPoll,
} from '../../../dev/testing';

it('rings once for an offer that arrives behind another app', async () => {
  const {services, account} = await launchOnShift();
  services.appLifecycle.moveToBackground();
  account.offerOrder();

  await advanceTime(10_000);

  const history = services.notifications.getNotificationHistory();
  expect(history).toMatchObject([{title: 'New offer: 3,000 IQD'}]);
  expect(normalizeText(history[0].body)).toBe('Dijla Grill · Karrada');
});

it.each([
  ['accepted', () => pressAfterLock('Accept')],
  ['withdrawn', account => account.offers.pop()],
  ['open at a forced sign-out', account => account.revokeSession()],
])('removes the notification of an offer that is %s', async (_outcome, closeOffer) => {
  const {services, account} = await launchWithOffer();
  expect(services.notifications.getVisibleNotifications()).toHaveLength(1);

  await closeOffer(account);
  await waitForPoll();

  expect(services.notifications.getVisibleNotifications()).toEqual([]);
});

it('rings once for a cancellation behind another app', async () => {
  const {services, account} = await launchOnOrder();
  services.appLifecycle.moveToBackground();
  account.cancelOrder();

  await advanceTime(10_000);

  expect(services.notifications.getNotificationHistory()).toMatchObject([{title: 'Order cancelled'}]);
});

it('removes the notification of a dismissed cancellation', async () => {
  const {services, account} = await launchOnOrder();
  account.cancelOrder();
  await waitForPoll();

  await pressAfterLock('Back to shift', 'Dismiss');

  expect(services.notifications.getVisibleNotifications()).toEqual([]);
});

it('writes notifications in Arabic on an Arabic phone', async () => {
  const {services} = await launchWithOffer({}, {phoneLanguage: 'ar'});

  const [{title, channelName}] = services.notifications.getNotificationHistory();
  expect(title).toMatch('3,000');
  expect(title + channelName).not.toMatch(/[a-z]/i);
});
