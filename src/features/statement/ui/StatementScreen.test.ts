import {screen} from '@testing-library/react-native';

import {
  buildDeliveredOrder,
  buildErrorResponse,
  buildManualEntry,
  buildOrder,
  deliverWithPhoto,
  getButton,
  getLocalTime,
  getValueAfter,
  launchOnHome,
  launchOnOrder,
  listTexts,
  pressAfterLock,
  pressButton,
  pullToRefresh,
  selectTab,
  skipToTime,
} from '../../../../dev/testing';

const YESTERDAY_NOON = getLocalTime('12:00', '2027-01-11');

async function openStatement(options) {
  const app = await launchOnHome({orders: [buildDeliveredOrder()], ...options});
  await selectTab('Statement');
  return app;
}

describe('totals', () => {
  it('shows rows that add up to what the courier owes', async () => {
    await openStatement();

    expect(getValueAfter('Cash collected')).toBe('25,000');
    expect(getValueAfter('Paid to stores')).toBe('−20,000');
    expect(getValueAfter('Your earnings')).toBe('−3,000');
    expect(getValueAfter('Net owed today')).toBe('2,000 IQD');
    expect(getValueAfter('You owe in total')).toBe('2,000 IQD');
  });

  it('says that the platform owes the courier after a prepaid order', async () => {
    await openStatement({orders: [buildDeliveredOrder({collectCustomerAmount: 0})]});

    expect(getValueAfter('Net owed today')).toBe('−23,000 IQD');
    expect(getValueAfter("You're owed in total")).toBe('23,000 IQD');
  });

  it('says that all is settled once the cash is handed in', async () => {
    await openStatement({manualEntries: [buildManualEntry({amount: 2_000})]});

    expect(getValueAfter('Handed in')).toBe('−2,000');
    expect(listTexts()).toContain('All settled');
  });

  it('includes earlier days in the total balance only', async () => {
    await openStatement({orders: [buildDeliveredOrder({deliveredAt: YESTERDAY_NOON})]});

    expect(getValueAfter('Net owed today')).toBe('0 IQD');
    expect(getValueAfter('You owe in total')).toBe('2,000 IQD');
  });

  it('keeps two currencies apart', async () => {
    const amounts = {fee: 250, payStoreAmount: 1_000, collectCustomerAmount: 1_455};
    const orders = [buildDeliveredOrder(), buildDeliveredOrder({id: 'order-2', currency: 'USD', ...amounts})];

    await openStatement({orders});

    expect(listTexts()).toEqual(expect.arrayContaining(['2,000 IQD', '2.05 USD', '+3,000', '+2.50 USD']));
  });

  it('includes a delivery made since the statement was last open', async () => {
    await launchOnOrder({state: 'heading_to_customer'});
    await pressAfterLock('Back', 'Statement', 'Close', 'Open order');
    await deliverWithPhoto();

    await pressAfterLock('Back to shift', 'Statement');

    expect(getValueAfter('Net owed today')).toBe('2,000 IQD');
  });
});

describe('rows', () => {
  it('lists an order with its time, fee and thumbnail', async () => {
    await openStatement();

    expect(listTexts()).toEqual(expect.arrayContaining(['Dijla Grill', '1:45 PM', '+3,000']));
    expect(screen.getByLabelText('Delivery photo')).toHaveProp('source', {
      uri: 'http://localhost:3000/orders/order-1/proof?size=thumbnail',
      headers: {Authorization: 'Bearer session-token'},
    });
  });

  it('lists an order cancelled after pickup, with the store payment owed to the courier', async () => {
    const {account} = await openStatement({orders: [buildOrder({state: 'picked_up'})]});
    account.cancelOrder();

    await pullToRefresh();

    expect(listTexts()).toContain('Cancelled');
    expect(getValueAfter("You're owed in total")).toBe('20,000 IQD');
  });

  it('says when the period has no orders', async () => {
    await openStatement({orders: []});

    expect(listTexts()).toContain('No orders in this period');
  });
});

describe('periods', () => {
  it.each([
    ['Day', 'Today, 12 Jan', '2027-01-12', '2027-01-13'],
    ['Week', 'Sat 9 – Fri 15 Jan', '2027-01-09', '2027-01-16'],
    ['Month', 'January 2027', '2027-01-01', '2027-02-01'],
  ])('requests the %s between local midnights', async (tabName, expectedLabel, firstDate, endDate) => {
    const {network} = await openStatement();

    await selectTab(tabName);

    expect(listTexts()).toContain(expectedLabel);
    expect(network.listRequests('GET /statement').at(-1).body).toEqual({
      from: getLocalTime('00:00', firstDate),
      to: getLocalTime('00:00', endDate),
    });
  });

  it('steps back to the previous day', async () => {
    await openStatement({orders: [buildDeliveredOrder({deliveredAt: YESTERDAY_NOON})]});

    await pressButton('Previous day');

    expect(listTexts()).toEqual(expect.arrayContaining(['Monday, 11 January', 'Dijla Grill']));
  });

  it('does not step into the future', async () => {
    await openStatement();

    expect(getButton('Next day')).toBeDisabled();
  });

  it("opens a day from its bar in the week's chart", async () => {
    await openStatement({orders: [buildDeliveredOrder({deliveredAt: YESTERDAY_NOON})]});
    await selectTab('Week');

    await pressButton(/Monday, 11 January.*3,000 IQD/);

    expect(getValueAfter('Net owed this day')).toBe('2,000 IQD');
  });

  it('moves to the new day at midnight', async () => {
    await openStatement();

    await skipToTime(getLocalTime('00:00', '2027-01-13'));

    expect(listTexts()).toEqual(expect.arrayContaining(['Today, 13 Jan', 'No orders in this period']));
  });
});

describe('loading', () => {
  it('shows a skeleton instead of the figures of another period', async () => {
    const {network} = await openStatement();
    network.setStalled(true);

    await pressButton('Previous day');

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
    expect(listTexts()).not.toContain('Cash collected');
  });

  it('opens a period from an earlier launch offline', async () => {
    const {goOffline, relaunchApp} = await openStatement();
    await goOffline();
    await relaunchApp();

    await selectTab('Statement');

    expect(getValueAfter('Net owed today')).toBe('2,000 IQD');
    expect(listTexts()).toContain("You're offline. Showing saved data.");
  });

  it('fails offline for a new period, and loads it when the connection returns', async () => {
    const {goOffline, goOnline} = await openStatement();
    await goOffline();

    await selectTab('Month');
    expect(listTexts()).toContain("Couldn't load your statement");

    await goOnline();
    expect(getValueAfter('Net owed this month')).toBe('2,000 IQD');
  });

  it('marks the figures as out of date when a refresh fails', async () => {
    const {network} = await openStatement();
    network.failRoute('GET /statement', buildErrorResponse(500, 'internal_error'));

    await pullToRefresh();

    expect(listTexts()).toEqual(expect.arrayContaining(['These figures may be out of date', '2,000 IQD']));
  });
});
