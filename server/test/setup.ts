import {afterEach, beforeAll} from 'vitest';
import {clock, START_TIME} from './clock.js';
import {startMainServer} from './server.js';

beforeAll(startMainServer);
afterEach(() => clock.set(START_TIME));
