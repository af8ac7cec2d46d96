import {AxiosError, CanceledError, type AxiosAdapter, type InternalAxiosRequestConfig} from 'axios';

import type {ApiResponse} from './route';
import type {ApiRequest, Route} from './server';

const ID_SEGMENT = /(?<=^\/(?:shifts|offers|orders)\/)(?!today)[^/]+/;

interface Fault {
  /** Replaces the server, which never sees the request. */
  response?: ApiResponse;
  isResponseLost?: boolean;
  delayMs?: number;
}

interface RecordedRequest extends ApiRequest {
  sentAt: number;
}

function parseBody({data, params}: InternalAxiosRequestConfig): unknown {
  if (data instanceof FormData) {
    return Object.fromEntries(data);
  }
  return typeof data === 'string' ? JSON.parse(data) : params;
}

function parseRequest(config: InternalAxiosRequestConfig): ApiRequest {
  const {method = '', url = '', headers} = config;
  return {
    // The app sends requests only through the generated client.
    route: `${method.toUpperCase()} ${url.replace(ID_SEGMENT, ':id')}` as Route,
    id: ID_SEGMENT.exec(url)?.[0],
    token: headers.get('Authorization')?.toString().replace('Bearer ', ''),
    body: parseBody(config),
  };
}

/** Rejects, as XMLHttpRequest does, if the request times out or is aborted first. */
function waitForTransfer(config: InternalAxiosRequestConfig, durationMs: number): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  let handleAbort: () => void;
  return new Promise<void>((resolve, reject) => {
    if (durationMs < timeoutMs) {
      setTimeout(resolve, durationMs);
    } else if (timeoutMs < Infinity) {
      setTimeout(() => reject(new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config)), timeoutMs);
    }
    handleAbort = () => reject(new CanceledError());
    config.signal?.addEventListener?.('abort', handleAbort);
  }).finally(() => config.signal?.removeEventListener?.('abort', handleAbort));
}

/** Connects an axios adapter to `handleRequest`, with the faults of a mobile network. */
export function createFakeNetwork(handleRequest: (request: ApiRequest) => ApiResponse, isConnected: () => boolean) {
  const requests: RecordedRequest[] = [];
  const nextFaults = new Map<Route, Fault>();
  const permanentFaults = new Map<Route, Fault>();
  let isStalled = false;

  function takeFault(route: Route): Fault {
    const fault = nextFaults.get(route) ?? permanentFaults.get(route) ?? {};
    nextFaults.delete(route);
    return fault;
  }

  const httpAdapter: AxiosAdapter = async config => {
    const request = parseRequest(config);
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    requests.push({...request, sentAt: Date.now()});
    if (!isConnected()) {
      throw networkError;
    }
    if (isStalled) {
      await waitForTransfer(config, Infinity);
    }

    const fault = takeFault(request.route);
    const {status, body, headers = {}} = fault.response ?? handleRequest(request);
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = {status, statusText: '', data, headers, config};
    if (fault.delayMs) {
      await waitForTransfer(config, fault.delayMs);
    }
    if (fault.isResponseLost) {
      throw networkError;
    }
    if (status >= 400) {
      throw new AxiosError(`Request failed with status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };

  return {
    httpAdapter,
    /** Returns every attempt, including those that did not reach the server. */
    listRequests: (route?: Route) => requests.filter(request => route === undefined || request.route === route),
    clearRequests: () => void requests.splice(0),
    /** A stalled connection is reported as connected and transfers nothing. */
    setStalled(nextIsStalled: boolean) {
      isStalled = nextIsStalled;
    },
    loseNextResponse: (route: Route) => void nextFaults.set(route, {isResponseLost: true}),
    delayNextResponse: (route: Route, delayMs: number) => void nextFaults.set(route, {delayMs}),
    failNextRequest: (route: Route, response: ApiResponse) => void nextFaults.set(route, {response}),
    failRoute: (route: Route, response: ApiResponse) => void permanentFaults.set(route, {response}),
    restoreRoute: (route: Route) => void permanentFaults.delete(route),
  };
}
