import {
  advanceTime,
  buildErrorResponse,
  deliverWithPhoto,
  getButton,
  getValueAfter,
  launchOnOrder,
  listTexts,
  pressAfterLock,
  pressButton,
  waitForPoll,
} from '../../../../dev/testing';

const PROOF_ROUTE = 'POST /orders/:id/proof';
const FIRST_PHOTO = 'file:///cache/photo-1.jpg';
const SECOND_PHOTO = 'file:///cache/photo-2.jpg';

function launchAtCustomer() {
  return launchOnOrder({state: 'heading_to_customer'});
}

describe('camera', () => {
  it.each(['denied', 'blocked'])('explains a %s permission and leads to the settings', async status => {
    const {services, account} = await launchAtCustomer();
    services.permissions.setStatus('camera', status);

    await pressAfterLock('Deliver', 'Open Settings');

    expect(listTexts()).toContain('Camera access is off');
    expect(services.permissions.getOpenedSettingsPages()).toEqual(['app']);
    expect(account.orders).toMatchObject([{state: 'heading_to_customer'}]);
  });

  it('opens on return from the settings with the permission', async () => {
    const {services, returnToApp} = await launchAtCustomer();
    services.permissions.setStatus('camera', 'blocked');
    await pressAfterLock('Deliver');
    services.permissions.setStatus('camera', 'granted');

    await returnToApp();

    expect(getButton('Confirm delivery')).toBeEnabled();
  });

  it('does not prompt again on return without the permission', async () => {
    const {services, returnToApp} = await launchAtCustomer();
    services.permissions.setStatus('camera', 'denied');
    await pressAfterLock('Deliver');

    await returnToApp();

    expect(services.permissions.getRequestedNames()).toEqual(['camera']);
  });

  it('allows a retry after it was unavailable', async () => {
    const {services} = await launchAtCustomer();
    services.camera.setResultStatus('unavailable');
    await pressAfterLock('Deliver');
    services.camera.setResultStatus('captured');

    await pressButton('Try again');

    expect(getButton('Confirm delivery')).toBeEnabled();
  });

  it('returns to the order when closed without a photo', async () => {
    const {services} = await launchAtCustomer();
    services.camera.setResultStatus('cancelled');

    await pressAfterLock('Deliver');

    expect(services.camera.getLaunchCount()).toBe(1);
    expect(getButton('Deliver')).toBeEnabled();
  });

  it.each([
    ['captured', SECOND_PHOTO],
    ['cancelled', FIRST_PHOTO],
  ])('uploads the latest photo after a %s retake', async (retakeStatus, expectedPhoto) => {
    const {services, account} = await launchAtCustomer();
    await pressAfterLock('Deliver');
    services.camera.setResultStatus(retakeStatus);

    await pressButton('Retake');
    await pressButton('Confirm delivery');

    expect(await account.readPhotos()).toEqual([expectedPhoto]);
  });

  it('leaves the order deliverable when the app is killed before the confirmation', async () => {
    const {account, relaunchApp} = await launchAtCustomer();
    await pressAfterLock('Deliver');
    await relaunchApp();

    await pressButton('Open order');
    await deliverWithPhoto();

    expect(await account.readPhotos()).toEqual([SECOND_PHOTO]);
  });
});

describe('upload', () => {
  it('shows the fee and deletes the local photo once the server has it', async () => {
    const {services} = await launchAtCustomer();

    await deliverWithPhoto();

    expect(getValueAfter('You earned')).toBe('3,000 IQD');
    expect(services.photoFiles.getFileNames()).toEqual([]);
  });

  it('does not show the order as delivered before the response', async () => {
    const {network} = await launchAtCustomer();
    network.setStalled(true);

    await deliverWithPhoto();

    expect(listTexts()).toContain('Sending your photo…');
  });

  it('waits 180 s for a response before it retries', async () => {
    const {network} = await launchAtCustomer();
    network.setStalled(true);
    await deliverWithPhoto();
    await pressAfterLock('Back to shift');

    await advanceTime(179_000);
    expect(network.listRequests(PROOF_ROUTE)).toHaveLength(1);

    await advanceTime(1_000);
    expect(network.listRequests(PROOF_ROUTE)).toHaveLength(2);
  });

  it('is pending while offline, with the photo kept on the phone', async () => {
    const {services, goOffline} = await launchAtCustomer();
    await goOffline();

    await deliverWithPhoto();

    expect(listTexts()).toContain('Delivered – pending upload');
    expect(services.photoFiles.getFileNames()).toHaveLength(1);
  });

  it('completes once when the response is lost', async () => {
    const {services, network, account} = await launchAtCustomer();
    network.loseNextResponse(PROOF_ROUTE);

    await deliverWithPhoto();
    await waitForPoll();

    expect(listTexts()).toContain('Delivered');
    expect(await account.readPhotos()).toEqual([FIRST_PHOTO]);
    expect(services.photoFiles.getFileNames()).toEqual([]);
  });

  it.each([
    ['an invalid photo', buildErrorResponse(422, 'invalid_photo')],
    ['an oversized photo', buildErrorResponse(413, 'payload_too_large')],
    ["a proxy's size limit", {status: 413, body: 'Request Entity Too Large'}],
  ])('leads to a retake after %s', async (_cause, response) => {
    const {services, network, account} = await launchAtCustomer();
    network.failNextRequest(PROOF_ROUTE, response);
    await deliverWithPhoto();

    await pressAfterLock('Take photo', 'Confirm delivery');

    expect(await account.readPhotos()).toEqual([SECOND_PHOTO]);
    expect(services.photoFiles.getFileNames()).toEqual([]);
  });

  it('asks for a retake when the queued file is missing', async () => {
    const {services, goOffline, goOnline} = await launchAtCustomer();
    await goOffline();
    await deliverWithPhoto();
    await pressAfterLock('Back to shift');
    await services.photoFiles.removeFile(services.photoFiles.getFileNames()[0]);

    await goOnline();

    expect(listTexts()).toContain('Take the photo again');
    expect(getButton('Open order')).toBeEnabled();
  });
});

describe('closing the screen while the photo is being saved', () => {
  const SAVE_DURATION_MS = 300;

  async function closeDuringSave({photoFiles}) {
    photoFiles.setMoveDuration(SAVE_DURATION_MS);
    await deliverWithPhoto();
    await pressButton('Close');
    await advanceTime(SAVE_DURATION_MS);
  }

  it('ends on Shift once the order is delivered', async () => {
    const {services} = await launchAtCustomer();

    await closeDuringSave(services);

    expect(listTexts()).toContain('Waiting for offers');
  });

  it('ends on Shift with the pending upload while offline', async () => {
    const {services, goOffline} = await launchAtCustomer();
    await goOffline();

    await closeDuringSave(services);

    expect(listTexts()).toEqual(expect.arrayContaining(['On duty', 'Delivered – pending upload']));
  });
});

describe.each(['photoFiles', 'keyValueStorage'])('a failed write to %s', storageName => {
  async function deliverWithWriteFailure() {
    const app = await launchAtCustomer();
    app.services[storageName].setWriteFailure(true);
    await deliverWithPhoto();
    return app;
  }

  it('is reported, and the photo is not shown as saved', async () => {
    await deliverWithWriteFailure();

    expect(listTexts()).toContain("Couldn't save on this phone. Free up some space and try again.");
    expect(getButton('Confirm delivery')).toBeEnabled();
  });

  it('lets the courier confirm the same photo again', async () => {
    const {services, account} = await deliverWithWriteFailure();
    services[storageName].setWriteFailure(false);

    await pressButton('Confirm delivery');

    expect(await account.readPhotos()).toEqual([FIRST_PHOTO]);
  });
});
