import request from 'supertest';
import {expect} from 'vitest';
import {DEV_ENVIRONMENT} from '../dev/config.js';
import {server} from './server.js';

export function createClient(token?: string, baseUrl?: string) {
  function sendRequest(method: 'get' | 'post' | 'patch' | 'delete', path: string, body?: object) {
    const pendingRequest = request(baseUrl ?? server.url)[method](path);
    return pendingRequest.set(token ? {Authorization: `Bearer ${token}`} : {}).send(body);
  }
  return {
    sendRequest,
    get: (path: string) => sendRequest('get', path),
    post: (path: string, body?: object) => sendRequest('post', path, body),
    patch: (path: string, body?: object) => sendRequest('patch', path, body),
    delete: (path: string) => sendRequest('delete', path),
    /** Returns the body of a GET request that must succeed. */
    getBody: async (path: string, query = {}) => (await sendRequest('get', path).query(query).expect(200)).body,
  };
}

export const anonymous = createClient();
export const admin = createClient(DEV_ENVIRONMENT.ADMIN_API_KEY);

export function expectError({status, body}: request.Response, expectedStatus: number, code: string, messagePart = '') {
  expect({status, body}).toEqual({status: expectedStatus, body: {code, message: expect.stringContaining(messagePart)}});
}

export function repeatConcurrently<Result>(count: number, action: (index: number) => PromiseLike<Result>) {
  return Promise.all(Array.from({length: count}, (_value, index) => action(index)));
}

export async function repeatSequentially<Result>(count: number, action: (index: number) => PromiseLike<Result>) {
  const results: Result[] = [];
  for (let index = 0; index < count; index++) {
    results.push(await action(index));
  }
  return results;
}

export function countStatuses(responses: request.Response[]) {
  const counts: Record<number, number> = {};
  for (const {status} of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
