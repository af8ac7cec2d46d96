import {randomBytes} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {Context} from '../../context.js';
import {sessions, type CourierRow} from '../../db/schema/index.js';
import {ApiError} from '../../http/errors.js';
import {hashSha256} from '../../lib/hash.js';
import {addMilliseconds, DAY_MS} from '../../lib/time.js';
import type {CourierScope} from '../couriers/lock.js';
import {updateCourierRow} from '../couriers/queries.js';
import {socketAuthSchema} from './schemas.js';

const SESSION_LIFETIME_MS = 30 * DAY_MS;
const TOKEN_BYTES = 32;

interface AuthenticatedCourier {
  courierId: string;
  pushToken: string | null;
}

/** Returns the courier whose session has `token`. */
export async function authenticateCourier({sessionLoader}: Context, token: string): Promise<AuthenticatedCourier> {
  const session = await sessionLoader.load(hashSha256(token));
  if (!session) {
    throw new ApiError('unauthenticated', 'The session token is unknown, revoked or expired');
  }
  assertNotSuspended(session);
  return session;
}

/** Checks the `auth` object of a socket handshake, stores its push token and returns the courier's ID. */
export async function authenticateSocket(context: Context, auth: unknown): Promise<string> {
  const tokens = socketAuthSchema.safeParse(auth).data;
  if (!tokens) {
    throw new ApiError('unauthenticated', 'auth must have a sessionToken and a pushToken');
  }
  const {courierId, pushToken} = await authenticateCourier(context, tokens.sessionToken);
  // Every app reconnects after a restart, and a commit for each would occupy the whole connection pool.
  if (pushToken !== tokens.pushToken) {
    await updateCourierRow(context.db, courierId, {pushToken: tokens.pushToken});
  }
  return courierId;
}

export function assertNotSuspended({status}: Pick<CourierRow, 'status'>): void {
  if (status === 'suspended') {
    throw new ApiError('account_suspended', 'The courier is suspended');
  }
}

/** Replaces the courier's session and returns the new token. */
export async function createSession(scope: CourierScope): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await revokeSession(scope);
  await scope.tx.insert(sessions).values({
    authUserId: scope.courier.authUserId,
    tokenHash: hashSha256(token),
    expiresAt: addMilliseconds(scope.now, SESSION_LIFETIME_MS),
  });
  return token;
}

export async function extendSession({tx, now, courier}: CourierScope): Promise<void> {
  await tx
    .update(sessions)
    .set({expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS)})
    .where(eq(sessions.authUserId, courier.authUserId));
}

export async function revokeSession({tx, courier, pushAfterCommit}: CourierScope): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.authUserId, courier.authUserId));
  await updateCourierRow(tx, courier.id, {pushToken: null});
  pushAfterCommit.disconnectCourier(courier.id);
}
