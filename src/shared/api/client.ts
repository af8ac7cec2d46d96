import axios, {AxiosError, type AxiosAdapter, type AxiosResponse} from 'axios';

import type {Services} from '@/shared/services/services';

import type {ConnectionStore} from './connectionStore';
import {getErrorCode, isTransportError} from './errors';
import {getCourierApi} from './generated';

const JSON_TIMEOUT_MS = 10_000;
const NO_CONTENT_STATUS = 204;

export type CourierApi = ReturnType<typeof getCourierApi>;

export type SessionEndReason = 'unauthenticated' | 'account_suspended';

export interface ApiCredentials {
  token: string;
  /** Aborts every request of this client, in flight or later. */
  signal?: AbortSignal;
  onSessionEnd?: (reason: SessionEndReason) => void;
}

export function createCourierApi(
  {config, httpAdapter}: Services,
  connectionStore: ConnectionStore,
  credentials?: ApiCredentials,
): CourierApi {
  const instance = axios.create({
    adapter: repeatOutdatedReads(httpAdapter),
    baseURL: config.apiUrl,
    timeout: JSON_TIMEOUT_MS,
    headers: {Accept: 'application/json', Authorization: credentials && `Bearer ${credentials.token}`},
    signal: credentials?.signal,
  });

  instance.interceptors.response.use(requireJsonBody);
  instance.interceptors.response.use(
    response => {
      connectionStore.setState({isOffline: false});
      return response;
    },
    (error: unknown) => {
      connectionStore.setState({isOffline: isTransportError(error)});
      const code = getErrorCode(error);
      if (code === 'unauthenticated' || code === 'account_suspended') {
        credentials?.onSessionEnd?.(code);
      }
      throw error;
    },
  );

  return getCourierApi(instance);
}

/** A proxy's own page with status 200 must not confirm a step, a photo or an alert. It counts as a transport error. */
function requireJsonBody(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  const {status, data, config} = response;
  if (status !== NO_CONTENT_STATUS && typeof data !== 'object') {
    throw new AxiosError(`The ${status} response to ${config.url} is not JSON`, AxiosError.ERR_BAD_RESPONSE, config);
  }
  return response;
}

/** A read that was in flight when a mutation completed may describe the earlier state, so it is sent again. */
function repeatOutdatedReads(sendRequest: AxiosAdapter): AxiosAdapter {
  let completedMutationCount = 0;

  const sendRead: AxiosAdapter = async request => {
    const mutationCountAtStart = completedMutationCount;
    const response = await sendRequest(request);
    return mutationCountAtStart === completedMutationCount ? response : sendRead(request);
  };

  return request => {
    if (request.method === 'get') {
      return sendRead(request);
    }
    // Pings change nothing that the app reads.
    if (request.url === '/pings') {
      return sendRequest(request);
    }
    return sendRequest(request).finally(() => {
      completedMutationCount += 1;
    });
  };
}
