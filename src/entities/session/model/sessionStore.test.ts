import {
  advanceTime,
  buildActiveShift,
  buildDeliveredOrder,
  buildErrorResponse,
  buildShift,
  deliverWithPhoto,
  getButton,
  launchOnHome,
  launchOnOrder,
  launchOnShift,
  listTexts,
  MAX_RETRY_DELAY_MS,
  pressAfterLock,
  pressButton,
  selectTab,
  signIn,
  waitForPoll,
} from '../../../../dev/testing';

/** Delivers an order offline, and reconnects after the server has revoked the session. */
async function forceSignOutWithUnsentProof() {
  const app = await launchOnOrder({state: 'picked_up'});
  await app.goOffline();
  await pressAfterLock('Go to customer');
  await deliverWithPhoto();
  app.account.revokeSession();
  await app.goOnline();
  return app;
}

async function signOut() {
  await selectTab('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
}

describe('forced sign-out', () => {
  it('says that the account is suspended', async () => {
    const {account} = await launchOnShift();
    account.suspendCourier();

    await waitForPoll();

    expect(listTexts()).toEqual(expect.arrayContaining(['Account suspended', 'Send code']));
  });

  it('says that a revoked session has ended', async () => {
    const {account} = await launchOnShift();
    account.revokeSession();

    await waitForPoll();

    expect(listTexts()).toEqual(expect.arrayContaining(['Your session has ended', 'Send code']));
  });

  it.each([
    ['a 500', buildErrorResponse(500, 'internal_error')],
    ["a proxy's 401", {status: 401, body: 'Unauthorized'}],
    ["a proxy's 403", {status: 403, body: 'Forbidden'}],
  ])('does not follow %s', async (_description, response) => {
    const {network} = await launchOnShift();
    network.failRoute('GET /offers', response);

    await waitForPoll();

    expect(listTexts()).toContain('On duty');
  });

  it('sends no request until the next sign-in', async () => {
    const {network} = await forceSignOutWithUnsentProof();
    network.clearRequests();

    await advanceTime(60_000);

    expect(network.listRequests()).toEqual([]);
  });

  it("removes the customer's data from the phone", async () => {
    const {storedValues} = await forceSignOutWithUnsentProof();

    expect([...storedValues].join()).not.toMatch(/Zainab|Street 52|7722222222/);
  });

  it('keeps the photo for the same courier, also across a relaunch', async () => {
    const {account, relaunchApp} = await forceSignOutWithUnsentProof();
    await relaunchApp();

    await signIn(account);

    expect(account.orders).toMatchObject([{state: 'delivered'}]);
    expect(await account.readPhotos()).toEqual(['file:///cache/photo-1.jpg']);
    expect(listTexts()).toContain('Waiting for offers');
  });

  it('shows nothing of the unsent work to another courier', async () => {
    const {otherAccount, goOffline} = await forceSignOutWithUnsentProof();
    otherAccount.shift = buildActiveShift({id: 'shift-2'});

    await signIn(otherAccount);
    await goOffline();

    expect(listTexts()).toContain("You're offline. Offers need a connection.");
    expect(listTexts().join()).not.toMatch(/Dijla|Zainab|pending upload/);
  });

  it("sends nothing of the unsent work in another courier's session", async () => {
    const {services, network, otherAccount} = await forceSignOutWithUnsentProof();
    network.clearRequests();

    await signIn(otherAccount);
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(network.listRequests().filter(({route}) => route.includes('/orders'))).toEqual([]);
    expect(services.photoFiles.getFileNames()).toHaveLength(1);
  });

  it("shows the customer's data again to the returning courier", async () => {
    const {account} = await launchOnOrder();
    account.revokeSession();
    await waitForPoll();

    await signIn(account);
    await pressButton('Open order');

    expect(listTexts()).toContain('Street 52, House 7');
  });

  it('tells the returning courier that the order was cancelled in the meantime', async () => {
    const {account} = await launchOnOrder({state: 'picked_up'});
    account.revokeSession();
    await waitForPoll();
    account.cancelOrder();

    await signIn(account);

    expect(listTexts()).toContain('Cancelled');
  });

  it('shows that cancellation on Home when the shift has ended too', async () => {
    const {account} = await launchOnOrder({state: 'picked_up'});
    account.revokeSession();
    await waitForPoll();
    account.cancelOrder();
    account.endShift();

    await signIn(account);

    expect(listTexts()).toEqual(expect.arrayContaining(['Cancelled', 'You have finished this shift']));
  });
});

describe('sign-out', () => {
  it('revokes the session and removes its token', async () => {
    const {services, account} = await launchOnHome();

    await signOut();

    expect(getButton('Send code')).toBeEnabled();
    expect(account.sessionToken).toBeNull();
    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  it('clears the cached data and images', async () => {
    const {services, storedValues} = await launchOnHome({shift: buildShift(), orders: [buildDeliveredOrder()]});

    await signOut();

    expect([...storedValues].join()).not.toMatch(/Ali Hassan|Karrada|Dijla/);
    expect(services.getImageCacheClearCount()).toBe(1);
  });

  it('keeps the session when the server is unreachable', async () => {
    const {goOffline} = await launchOnHome();
    await goOffline();

    await signOut();

    expect(listTexts()).toContain("Can't reach Wardiya. Check your connection and try again.");
    expect(listTexts()).toContain('Ali Hassan');
  });

  it("never pairs a profile that it failed to remove with the next courier's token", async () => {
    const {services, otherAccount, goOffline, relaunchApp} = await launchOnHome();
    services.keyValueStorage.setWriteFailure(true);
    await signOut();
    await signIn(otherAccount);
    await goOffline();

    await relaunchApp();

    expect(listTexts()).not.toContain('Good afternoon, Ali');
    expect(getButton('Send code')).toBeEnabled();
  });
});
