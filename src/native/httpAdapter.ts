import {getAdapter, type AxiosAdapter} from 'axios';

/** XMLHttpRequest streams a `{uri}` form part from disk, adds the multipart boundary and reports upload progress. */
export function createHttpAdapter(): AxiosAdapter {
  return getAdapter('xhr');
}
