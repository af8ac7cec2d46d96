import type {Logger} from 'pino';
import type {Config} from './config.js';
import type {Database} from './db/client.js';
import {createSignInLimits} from './features/auth/limits.js';
import {createSessionLoader} from './features/auth/session-loader.js';
import {createPollLoader} from './features/offers/poll-loader.js';
import type {MediaGateway} from './gateways/media.js';
import type {PushGateway} from './gateways/push.js';
import type {SmsGateway} from './gateways/sms.js';
import type {Clock} from './lib/time.js';

export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  db: Database;
  sms: SmsGateway;
  push: PushGateway;
  media: MediaGateway;
}

/** The dependencies, with the objects that are built from them once per process. */
export type Context = ReturnType<typeof createContext>;

export function createContext(dependencies: Dependencies) {
  const {db, clock} = dependencies;
  return {
    ...dependencies,
    sessionLoader: createSessionLoader(db, clock),
    pollLoader: createPollLoader(db, clock),
    signInLimits: createSignInLimits(db),
  };
}
