import {setImmediate as waitForNextIteration} from 'node:timers/promises';
import {describe, expect, it, vi} from 'vitest';
import {createBatchLoader} from './batching.js';

describe('a batch loader', () => {
  it('combines the keys that arrive while a batch is running', async () => {
    let finishFirstBatch;
    const loadBatch = vi.fn(async keys => keys);
    loadBatch.mockImplementationOnce(keys => new Promise(resolve => (finishFirstBatch = () => resolve(keys))));
    const loader = createBatchLoader(loadBatch);

    const loads = [];
    for (const key of ['first', 'second', 'third']) {
      loads.push(loader.load(key));
      await waitForNextIteration();
      await waitForNextIteration();
    }
    finishFirstBatch();
    await Promise.all(loads);

    expect(loadBatch.mock.calls).toEqual([[['first']], [['second', 'third']]]);
  });

  it('runs the next batch after a failed one', async () => {
    const loader = createBatchLoader(vi.fn(async keys => keys).mockRejectedValueOnce(new Error('Connection lost')));
    await expect(loader.load('first')).rejects.toThrow('Connection lost');

    expect(await loader.load('second')).toBe('second');
  });
});
