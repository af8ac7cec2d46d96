import {timingSafeEqual} from 'node:crypto';
import type {Request} from 'express';
import {ApiError} from '../../http/errors.js';
import type {Access} from '../../http/route.js';
import {hashSha256} from '../../lib/hash.js';
import {authenticateCourier} from './sessions.js';

export const publicAccess: Access<{ipAddress: string}> = {
  tag: 'courier',
  maxJsonSize: '100kb',
  errors: [],
  // request.ip is undefined after the client has disconnected.
  authenticate: (_context, request) => ({ipAddress: request.ip ?? 'unknown'}),
};

export const courierAccess: Access<{courierId: string}> = {
  ...publicAccess,
  securityScheme: 'sessionToken',
  errors: ['unauthenticated', 'account_suspended'],
  authenticate: (context, request) => authenticateCourier(context, getBearerToken(request)),
};

export const adminAccess: Access<object> = {
  tag: 'back-office',
  securityScheme: 'adminApiKey',
  maxJsonSize: '1mb',
  errors: ['unauthenticated'],
  authenticate({config}, request) {
    // timingSafeEqual needs inputs of equal length, which hashes have.
    const actualHash = Buffer.from(hashSha256(getBearerToken(request)));
    if (!timingSafeEqual(actualHash, Buffer.from(hashSha256(config.ADMIN_API_KEY)))) {
      throw new ApiError('unauthenticated', 'The bearer token is not the admin API key');
    }
    return {};
  },
};

function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError('unauthenticated', 'The Authorization header has no bearer token');
  }
  return token;
}
