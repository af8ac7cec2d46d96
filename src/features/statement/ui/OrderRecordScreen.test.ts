import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildDeliveredOrder,
  buildErrorResponse,
  buildOrder,
  getValueAfter,
  launchOnHome,
  listTexts,
  pressButton,
  selectTab,
} from '../../../../dev/testing';

const AMOUNT_LABELS = ['Your fee', 'Cash collected', 'Paid to store'];

async function openOrderRecord() {
  await selectTab('Statement');
  await pressButton(/Dijla Grill/);
}

it('shows the amounts and the timeline of a delivered order', async () => {
  await launchOnHome({orders: [buildDeliveredOrder()]});

  await openOrderRecord();

  expect(AMOUNT_LABELS.map(getValueAfter)).toEqual(['3,000 IQD', '25,000 IQD', '20,000 IQD']);
  expect(listTexts()).toEqual(expect.arrayContaining(['Accepted', 'Picked up', 'Delivered 1:45 PM']));
});

it('shows only the store payment of an order cancelled after pickup', async () => {
  const {account} = await launchOnHome({orders: [buildOrder({state: 'picked_up'})]});
  account.cancelOrder();

  await openOrderRecord();

  expect(AMOUNT_LABELS.map(getValueAfter)).toEqual(['0 IQD', '0 IQD', '20,000 IQD']);
});

it('opens the photo full screen', async () => {
  await launchOnHome({orders: [buildDeliveredOrder()]});
  await openOrderRecord();

  await pressButton('View photo full screen');

  expect(screen.getByLabelText('Delivery photo').props).toMatchObject({
    resizeMode: 'contain',
    source: {uri: 'http://localhost:3000/orders/order-1/proof?size=full'},
  });
});

it('says when the photo fails to load', async () => {
  await launchOnHome({orders: [buildDeliveredOrder()]});
  await openOrderRecord();

  await fireEvent(screen.getByLabelText('Delivery photo'), 'error');

  expect(listTexts()).toContain('Photo unavailable');
});

it('loads the order on retry after a failure', async () => {
  const {network} = await launchOnHome({orders: [buildDeliveredOrder()]});
  network.failNextRequest('GET /orders/:id', buildErrorResponse(500, 'internal_error'));
  await openOrderRecord();

  await pressButton('Try again');

  expect(getValueAfter('Your fee')).toBe('3,000 IQD');
});
