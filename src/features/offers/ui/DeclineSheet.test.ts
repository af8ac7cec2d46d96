import {
  advanceTime,
  buildErrorResponse,
  enterText,
  launchWithOffer,
  listTexts,
  pressAfterLock,
  pressButton,
  selectOption,
  waitForPoll,
} from '../../../../dev/testing';

const DECLINE_ROUTE = 'POST /offers/:id/decline';

async function openDeclineSheet() {
  const app = await launchWithOffer();
  await pressAfterLock('Decline');
  return app;
}

it('requires a reason', async () => {
  const {network} = await openDeclineSheet();

  await pressButton('Decline offer');

  expect(listTexts()).toContain('Choose a reason.');
  expect(network.listRequests(DECLINE_ROUTE)).toEqual([]);
});

it('sends the reason and removes the offer', async () => {
  const {network} = await openDeclineSheet();

  await selectOption('Too far');
  await pressButton('Decline offer');

  expect(network.listRequests(DECLINE_ROUTE)).toMatchObject([{id: 'offer-1', body: {reason: 'too_far'}}]);
  expect(listTexts()).toContain('Waiting for offers');
});

it('keeps the reason and the note for a retry after a failure', async () => {
  const {network} = await openDeclineSheet();
  network.failNextRequest(DECLINE_ROUTE, buildErrorResponse(500, 'internal_error'));
  await selectOption('Other');
  await enterText('Tell us more (optional)', ' Flat tire ');
  await pressButton('Decline offer');
  network.clearRequests();

  await pressButton('Decline offer');

  expect(network.listRequests(DECLINE_ROUTE)).toMatchObject([{body: {reason: 'other', note: 'Flat tire'}}]);
});

it('closes when the offer is withdrawn', async () => {
  const {account} = await openDeclineSheet();
  account.offers = [];

  await waitForPoll();

  expect(listTexts()).not.toContain('Why are you declining?');
});

it('does not bring the offer back with a poll that started before the decline', async () => {
  const {network, triggerPoll} = await openDeclineSheet();
  network.delayNextResponse('GET /offers', 1_000);
  await triggerPoll();
  await selectOption('Too far');
  await pressButton('Decline offer');

  await advanceTime(1_000);

  expect(listTexts()).toContain('Waiting for offers');
});
