import sharp from 'sharp';
import {describe, expect, it, vi} from 'vitest';
import {countStatuses, expectError, repeatConcurrently} from '../../../test/client.js';
import {clock, getTimestamp} from '../../../test/clock.js';
import {createCourierWithOrder} from '../../../test/fixtures.js';
import {createNoiseImage, listPhotoKeys, SAMPLE_JPEG} from '../../../test/photos.js';
import {getOrderDetail, uploadProof} from '../../../test/requests.js';
import {server} from '../../../test/server.js';
import {HOUR_MS, MINUTE_MS} from '../../lib/time.js';

/** Delivers an order with `photo`, and returns the stored photo in `size`. */
async function uploadAndDownload(photo, size) {
  const courier = await createCourierWithOrder('heading_to_customer');
  await uploadProof(courier, {photo}).expect(200);
  return courier.getBody(`/orders/${courier.orderId}/proof`, {size});
}

describe('POST /orders/:id/proof', () => {
  it('delivers the order', async () => {
    const courier = await createCourierWithOrder('heading_to_customer');

    const response = await uploadProof(courier);

    expect(response.body).toMatchObject({state: 'delivered', hasProof: true, deliveredAt: getTimestamp()});
  });

  it('stores the position of the delivery', async () => {
    const courier = await createCourierWithOrder('heading_to_customer');

    await uploadProof(courier, {lat: 33.32, lng: 44.42});

    const {events} = await getOrderDetail(courier.orderId);
    expect(events.at(-1)).toMatchObject({toState: 'delivered', lat: 33.32, lng: 44.42});
  });

  it('writes three ledger entries, including one of 0', async () => {
    const {orderId} = await createCourierWithOrder('delivered', {collectCustomerAmount: 0});

    const {ledgerEntries} = await getOrderDetail(orderId);

    expect(ledgerEntries).toMatchObject([
      {kind: 'fee', amount: 3_000},
      {kind: 'cash_collected', amount: 0},
      {kind: 'store_paid', amount: -20_000},
    ]);
  });

  it('dates a queued delivery and its entries at the time of the press', async () => {
    const courier = await createCourierWithOrder('heading_to_customer');
    const occurredAt = getTimestamp(5 * MINUTE_MS);
    clock.advance(20 * HOUR_MS);

    await uploadProof(courier, {occurredAt});

    expect(await getOrderDetail(courier.orderId)).toMatchObject({
      deliveredAt: occurredAt,
      ledgerEntries: [{occurredAt}, {occurredAt}, {occurredAt}],
    });
  });

  it.each([
    ['before the previous step', -HOUR_MS],
    ['in the future', HOUR_MS],
  ])('does not date a delivery %s', async (_description, offsetMs) => {
    const courier = await createCourierWithOrder('heading_to_customer');

    const response = await uploadProof(courier, {occurredAt: getTimestamp(offsetMs)});

    expect(response.body.deliveredAt).toBe(getTimestamp());
  });

  it('leaves one photo key and three ledger entries after ten concurrent uploads', async () => {
    const courier = await createCourierWithOrder('heading_to_customer');
    // Each upload reads a different time, and so would store its photo under a different key.
    let timeMs = clock.now().getTime();
    vi.spyOn(clock, 'now').mockImplementation(() => new Date(++timeMs));

    const responses = await repeatConcurrently(10, () => uploadProof(courier));

    const {proofPhotoKey, ledgerEntries} = await getOrderDetail(courier.orderId);
    expect(countStatuses(responses)).toEqual({200: 10});
    expect(await listPhotoKeys(courier.orderId)).toEqual([proofPhotoKey, expect.stringContaining('thumbnail')]);
    expect(ledgerEntries).toHaveLength(3);
  });

  it('names the photo after the order and the time in milliseconds', async () => {
    const {orderId} = await createCourierWithOrder('delivered');

    expect(await listPhotoKeys(orderId)).toContain(`proof/${orderId}/${clock.now().getTime()}.jpg`);
  });

  it('stores nothing before the courier heads to the customer', async () => {
    const courier = await createCourierWithOrder('picked_up');

    expectError(await uploadProof(courier), 409, 'invalid_transition');
    expect(await listPhotoKeys(courier.orderId)).toEqual([]);
  });

  it('does not deliver the order when the photo cannot be stored', async () => {
    const courier = await createCourierWithOrder('heading_to_customer');
    vi.spyOn(server.context.media, 'write').mockRejectedValue(new Error('No space left on device'));

    await uploadProof(courier).expect(500);

    expect(await getOrderDetail(courier.orderId)).toMatchObject({state: 'heading_to_customer', ledgerEntries: []});
  });

  it("hides the customer's contact details afterward", async () => {
    const courier = await createCourierWithOrder('delivered');

    expect(await courier.getBody(`/orders/${courier.orderId}`)).toMatchObject({
      customerPhone: null,
      customerAddress: null,
      customerLat: null,
      customerLng: null,
    });
  });
});

describe('GET /orders/:id/proof', () => {
  it('returns the photo upright, with a long edge of 1280 px', async () => {
    const photo = await sharp(SAMPLE_JPEG).resize(2000, 1000).withMetadata({orientation: 6}).toBuffer();

    const storedPhoto = await uploadAndDownload(photo, 'full');

    expect(await sharp(storedPhoto).metadata()).toMatchObject({format: 'jpeg', width: 640, height: 1280});
  });

  it('returns the photo without its metadata', async () => {
    const photo = await sharp(SAMPLE_JPEG)
      .withExif({IFD3: {GPSLatitude: '33/1 18/1 0/1'}})
      .toBuffer();

    const storedPhoto = await uploadAndDownload(photo, 'full');

    expect(await sharp(storedPhoto).metadata()).not.toHaveProperty('exif');
  });

  it('returns a photo whose upload had extraneous bytes between its segments', async () => {
    const scanOffset = SAMPLE_JPEG.indexOf(Buffer.from([0xff, 0xda]));
    const photo = Buffer.concat([
      SAMPLE_JPEG.subarray(0, scanOffset),
      Buffer.from([1, 2]),
      SAMPLE_JPEG.subarray(scanOffset),
    ]);

    const storedPhoto = await uploadAndDownload(photo, 'full');

    expect(await sharp(storedPhoto).metadata()).toMatchObject({width: 64, height: 48});
  });

  it('returns a thumbnail of at most 10 KB even for noise', async () => {
    const photo = await createNoiseImage(144, 144).jpeg({quality: 100}).toBuffer();

    const thumbnail = await uploadAndDownload(photo, 'thumbnail');

    expect(thumbnail.length).toBeLessThanOrEqual(10_000);
  });

  it('returns 404 before the delivery', async () => {
    const courier = await createCourierWithOrder('heading_to_customer');

    expectError(await courier.get(`/orders/${courier.orderId}/proof`), 404, 'not_found', 'photo');
  });
});
