import type {Logger} from 'pino';
import type {Config} from './config.js';
import type {Databases} from './db/client.js';
import {createSignInLimits} from './features/auth/limits.js';
import {createSessionLoader} from './features/auth/session-loader.js';
import {createPingWriter} from './features/locations/ping-writer.js';
import {createPollLoader} from './features/offers/poll-loader.js';
import type {MediaGateway} from './gateways/media.js';
import type {PushGateway} from './gateways/push.js';
import type {SmsGateway} from './gateways/sms.js';
import type {Clock} from './lib/time.js';

export interface Dependencies extends Databases {
  config: Config;
  logger: Logger;
  clock: Clock;
  sms: SmsGateway;
  push: PushGateway;
  media: MediaGateway;
}

/** The dependencies, with the objects that are built from them once per process. */
export type Context = ReturnType<typeof createContext>;

export function createContext(dependencies: Dependencies) {
  const {db, pollDb, clock} = dependencies;
  return {
    ...dependencies,
    sessionLoader: createSessionLoader(pollDb, clock),
    pollLoader: createPollLoader(pollDb, clock),
    pingWriter: createPingWriter(db),
    signInLimits: createSignInLimits(db),
  };
}
