import {describe, expect, it, vi} from 'vitest';
import {anonymous, createClient} from '../test/client.js';
import {createCourierWithOrder} from '../test/fixtures.js';
import {uploadProof} from '../test/requests.js';
import {server, startTestServer} from '../test/server.js';

describe('the server', () => {
  it('completes a delivery that is in progress when it stops', async () => {
    const courier = await createCourierWithOrder('heading_to_customer');
    const {context, url, stop} = await startTestServer(server.environment);
    let shutdown;
    vi.spyOn(context.media, 'write').mockImplementationOnce(async () => {
      shutdown = stop();
    });

    const response = await uploadProof({...courier, ...createClient(courier.token, url)});
    await shutdown;

    expect(response.body.state).toBe('delivered');
  });

  it('sends only the headers that a JSON API needs', async () => {
    const {headers} = await anonymous.get('/health');

    expect(Object.keys(headers).sort()).toEqual([
      'cache-control',
      'connection',
      'content-length',
      'content-type',
      'date',
      'strict-transport-security',
      'x-content-type-options',
    ]);
  });
});
