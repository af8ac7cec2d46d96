import type {CodeRequest, Profile, ProfileUpdate, Session, VerifyRequest} from '@/shared/api/generated';

import {buildProfile, SIGN_IN_CODE} from '../fixtures';
import {FakeAccount} from './account';
import {orderRoutes} from './orderRoutes';
import {ApiError, type ApiResponse, type RouteRequest} from './route';
import {shiftRoutes} from './shiftRoutes';
import {getStatement} from './statement';

function updateProfile({account, body}: RouteRequest<ProfileUpdate>): Profile {
  account.profile.courier.preferredNav = body.preferredNav;
  return account.profile;
}

const courierRoutes = {
  ...shiftRoutes,
  ...orderRoutes,
  'GET /statement': getStatement,
  'GET /me': ({account}: RouteRequest) => account.profile,
  'PATCH /me': updateProfile,
  'POST /auth/sign-out': ({account}: RouteRequest) => account.revokeSession(),
};

export type Route = keyof typeof courierRoutes | 'POST /auth/code' | 'POST /auth/verify';

export interface ApiRequest {
  route: Route;
  id: string | undefined;
  token: string | undefined;
  body: unknown;
}

/** An in-memory courier API with two registered couriers. Its clock is `phoneClockErrorMs` behind the phone's. */
export function createFakeServer(phoneClockErrorMs: number) {
  const getServerTime = () => new Date(Date.now() - phoneClockErrorMs).toISOString();
  const account = new FakeAccount(buildProfile(), getServerTime);
  const otherProfile = buildProfile({id: 'courier-2', fullName: 'Omar Saleh', phone: '+9647700000002'});
  const otherAccount = new FakeAccount(otherProfile, getServerTime);

  function getActiveAccount(isMatch: (candidate: FakeAccount) => boolean, missingError: ApiError): FakeAccount {
    const match = [account, otherAccount].find(isMatch);
    if (!match) {
      throw missingError;
    }
    if (match.profile.courier.status === 'suspended') {
      throw new ApiError(403, 'account_suspended');
    }
    return match;
  }

  function getAccountByPhone({phone}: CodeRequest): FakeAccount {
    const missingError = new ApiError(404, 'courier_not_registered');
    return getActiveAccount(({profile}) => profile.courier.phone === phone, missingError);
  }

  function getAccountByToken(token: string | undefined): FakeAccount {
    return getActiveAccount(({sessionToken}) => sessionToken === token, new ApiError(401, 'unauthenticated'));
  }

  function verifyCode(request: VerifyRequest): Session {
    if (request.code !== SIGN_IN_CODE) {
      throw new ApiError(401, 'invalid_code');
    }
    const token = crypto.randomUUID();
    getAccountByPhone(request).sessionToken = token;
    return {token};
  }

  function runRoute(request: ApiRequest): unknown {
    // The generated client gives each route the body type that its handler declares.
    const body = request.body as never;
    switch (request.route) {
      case 'POST /auth/code':
        return void getAccountByPhone(body);
      case 'POST /auth/verify':
        return verifyCode(body);
      default:
        return courierRoutes[request.route]({account: getAccountByToken(request.token), id: request.id, body});
    }
  }

  function handleRequest(request: ApiRequest): ApiResponse {
    try {
      const body = runRoute(request);
      return {status: body === undefined ? 204 : 200, body};
    } catch (error) {
      if (error instanceof ApiError) {
        return error.response;
      }
      throw error;
    }
  }

  return {account, otherAccount, handleRequest};
}
