import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  buildDeliveredOrder,
  getTextContent,
  launchOnHome,
  launchOnOrder,
  launchOnShift,
  launchWithOffer,
  listTexts,
  selectTab,
  STORE_POSITION,
} from '../../dev/testing';

/** React gives a host element new props whenever the component above it renders. */
function trackRenderedElements() {
  const listElements = () => screen.container.queryAll(() => true);
  const initialProps = new Map(listElements().map(element => [element, element.props]));
  return () => listElements().filter(element => element.props !== initialProps.get(element));
}

function isInside(element, ancestor) {
  return element !== null && (element === ancestor || isInside(element.parent, ancestor));
}

it.each([
  ['Shift with an offer', launchWithOffer],
  ['Order detail', launchOnOrder],
])('renders nothing for an unchanged poll on %s', async (_screenName, launchOnScreen) => {
  const {network, onCommit, triggerPoll} = await launchOnScreen();
  network.clearRequests();
  onCommit.mockClear();

  await triggerPoll();

  expect(network.listRequests()).toMatchObject([{route: 'GET /offers'}]);
  expect(onCommit).not.toHaveBeenCalled();
});

it('renders nothing for a location fix at the same position', async () => {
  const {onCommit, moveCourier} = await launchOnOrder();
  onCommit.mockClear();

  await moveCourier(STORE_POSITION);

  expect(onCommit).not.toHaveBeenCalled();
});

it('renders only the elapsed time when a second passes', async () => {
  const {onCommit} = await launchOnShift();
  const listRenderedElements = trackRenderedElements();
  onCommit.mockClear();

  await advanceTime(1_000);

  expect(listRenderedElements().map(getTextContent)).toEqual(['1:00:01']);
  expect(onCommit).toHaveBeenCalledTimes(1);
});

it("renders nothing of an offer's card but its countdown when a second passes", async () => {
  const {receiveOffer} = await launchOnShift();
  await receiveOffer();
  await advanceTime(1_500);
  const listRenderedElements = trackRenderedElements();

  await advanceTime(1_000);

  const countdown = screen.getByRole('timer', {name: '43 seconds left'});
  const otherElements = listRenderedElements().filter(element => !isInside(element, countdown));
  expect(otherElements.map(getTextContent)).toEqual(['1:00:02']);
});

it('mounts only the rows near the viewport of a 1,000-order statement', async () => {
  const orders = Array.from({length: 1_000}, (_, index) => buildDeliveredOrder({id: `order-${index}`}));
  await launchOnHome({orders});

  await selectTab('Statement');
  await advanceTime(1_000);

  const rowCount = screen.getAllByText(/Dijla Grill/).length;
  expect(listTexts()).toContain('3,000,000 IQD');
  expect(rowCount).toBeLessThan(30);
});
