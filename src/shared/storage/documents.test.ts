import {
  buildActiveShift,
  buildOrder,
  createEnvironment,
  getLocalTime,
  getValueAfter,
  launchApp,
  listTexts,
  pressButton,
  skipToTime,
} from '../../../dev/testing';
import version1Documents from '../../../dev/testing/storageVersion1.json';

function createEnvironmentWithDocuments(documents) {
  const environment = createEnvironment({shift: buildActiveShift(), orders: [buildOrder({state: 'picked_up'})]});
  Object.entries(documents).forEach(([key, document]) => environment.storedValues.set(key, JSON.stringify(document)));
  return environment;
}

// Installed apps hold this data, so the fixture never changes: a new format adds a migration and another fixture.
describe('data stored in version 1', () => {
  async function launchOfflineWithVersion1() {
    const environment = createEnvironmentWithDocuments(version1Documents);
    await environment.services.photoFiles.moveFromCamera('file:///cache/photo.jpg', 'proof-1.jpg');
    environment.services.networkStatus.setConnected(false);
    return launchApp(environment);
  }

  it('opens on Shift with the pending upload and the unsent alert', async () => {
    await launchOfflineWithVersion1();

    expect(listTexts()).toEqual(
      expect.arrayContaining(['On duty', 'Delivered – pending upload', 'Alert not sent yet']),
    );
  });

  it('keeps the preferences', async () => {
    await launchOfflineWithVersion1();

    await pressButton('Settings');

    expect(['Language', 'Appearance', 'Text size'].map(getValueAfter)).toEqual(['English', 'Dark', 'Large']);
  });

  it('sends the step and the proof with their original times', async () => {
    const {account, goOnline} = await launchOfflineWithVersion1();

    await goOnline();

    expect(account.orders[0].events.slice(-2)).toMatchObject([
      {toState: 'heading_to_customer', occurredAt: '2027-01-11T11:00:00.000Z'},
      {toState: 'delivered', occurredAt: '2027-01-11T11:10:00.000Z'},
    ]);
    expect(await account.readPhotos()).toEqual(['file:///cache/photo.jpg']);
  });

  it('sends the alert and the buffered ping', async () => {
    const {account, goOnline} = await launchOfflineWithVersion1();

    await goOnline();
    await skipToTime(getLocalTime('14:01'));

    expect(account.alerts).toMatchObject([{id: 'alert-1', occurredAt: '2027-01-11T11:15:00.000Z'}]);
    expect(account.pings[0]).toMatchObject({occurredAt: '2027-01-11T11:05:00.000Z'});
  });
});

it('does not overwrite a document of an unknown version', async () => {
  const document = {...version1Documents['courier-1/order'], version: 999};
  jest.mocked(console.error).mockImplementation();

  const {storedValues} = await launchApp(createEnvironmentWithDocuments({'courier-1/order': document}));

  expect(listTexts()).toContain('Something went wrong');
  expect(storedValues.get('courier-1/order')).toBe(JSON.stringify(document));
});
