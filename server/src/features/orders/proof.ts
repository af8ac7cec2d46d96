import type {Context} from '../../context.js';
import type {Queryable} from '../../db/client.js';
import type {MediaGateway} from '../../gateways/media.js';
import {requireFound} from '../../http/errors.js';
import {withCourierLock, type CourierScope} from '../couriers/lock.js';
import {recordDeliveryEntries} from '../ledger/order-entries.js';
import {getOrder, loadOrder} from './courier-view.js';
import {createPhotoKey, processPhoto, readPhoto, writePhoto, type Photo} from './photos.js';
import {getOrderRow, listLateSubmissions, listOrderEvents, lockOrder} from './queries.js';
import {recordLateSubmission} from './review.js';
import {assertNextState, clampEventTime, throwOrderCancelled} from './rules.js';
import type {Order, PhotoSize, ProofRequest} from './schemas.js';
import {transitionOrder} from './transition.js';

type Proof = Omit<ProofRequest, 'photo'> & {photo: Photo};

export async function uploadProof(
  context: Context,
  courierId: string,
  orderId: string,
  request: ProofRequest,
): Promise<Order> {
  // Decoding is slow, so it happens before the locks are taken, and not at all for a replay.
  const {state} = await getOrderRow(context.db, orderId, courierId);
  if (state === 'delivered') {
    return getOrder(context, courierId, orderId);
  }
  const proof = {...request, photo: await processPhoto(request.photo)};

  const order = await withCourierLock(context, courierId, scope => applyProof(scope, context.media, orderId, proof));
  return order ?? throwOrderCancelled(orderId);
}

export async function getProofPhoto(
  {db, media}: Context,
  courierId: string,
  orderId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const {proofPhotoKey} = await getOrderRow(db, orderId, courierId);
  return readPhoto(media, requireFound(proofPhotoKey, `The photo of order ${orderId}`), size);
}

export async function getAdminProofPhoto({db, media}: Context, orderId: string, size: PhotoSize): Promise<Buffer> {
  const {proofPhotoKey} = await getOrderRow(db, orderId);
  const key = proofPhotoKey ?? (await findLatePhotoKey(db, orderId));
  return readPhoto(media, requireFound(key, `The photo of order ${orderId}`), size);
}

/**
 * Stores the photo before the commit, so a committed key always has its files.
 * Returns null for a cancelled order, because throwing would roll back the late submission.
 */
async function applyProof(
  scope: CourierScope,
  media: MediaGateway,
  orderId: string,
  proof: Proof,
): Promise<Order | null> {
  const {tx, now, courier} = scope;
  const {photo, lat, lng} = proof;
  const order = await lockOrder(tx, orderId, courier.id);
  const occurredAt = clampEventTime(proof.occurredAt, await listOrderEvents(tx, orderId), now);
  const proofPhotoKey = createPhotoKey(orderId, now);

  if (order.state === 'cancelled') {
    if (!(await findLatePhotoKey(tx, orderId))) {
      await writePhoto(media, proofPhotoKey, photo);
      await recordLateSubmission(scope, order, {kind: 'proof', occurredAt, lat, lng, proofPhotoKey});
    }
    return null;
  }

  if (order.state !== 'delivered') {
    assertNextState(order, 'delivered');
    await writePhoto(media, proofPhotoKey, photo);
    const changes = {proofPhotoKey, deliveredAt: occurredAt};
    await transitionOrder(scope, order, {toState: 'delivered', occurredAt, lat, lng}, changes);
    await recordDeliveryEntries(tx, courier.id, order, occurredAt);
  }
  return loadOrder(tx, courier.id, orderId);
}

async function findLatePhotoKey(db: Queryable, orderId: string): Promise<string | null> {
  const submissions = await listLateSubmissions(db, orderId);
  return submissions.find(submission => submission.kind === 'proof')?.proofPhotoKey ?? null;
}
