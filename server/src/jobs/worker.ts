import {Logger as WorkerLogger, run, type Runner, type RunnerOptions, type TaskList} from 'graphile-worker';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Context} from '../context.js';
import {createPool} from '../db/client.js';
import {deleteExpiredCodes} from '../features/auth/codes.js';
import {sendEscalationSms} from '../features/emergencies/escalation.js';
import {deleteExpiredPings} from '../features/locations/service.js';
import {applyAllShiftDeadlines} from '../features/shifts/deadlines.js';
import {startInterval, type Stoppable} from '../lib/interval.js';

const JOB_CONCURRENCY = 5;
const RESTART_INTERVAL_MS = 1_000;

const CRONTAB = `
* * * * * apply_shift_deadlines ?max=1
0 * * * * delete_expired_data ?max=1
`;

/** graphile-worker stops when it cannot store a job's result, as during a PostgreSQL restart, so this restarts it. */
export function startWorker(context: Context): Stoppable {
  // A separate pool, so that an emergency never waits for a connection behind HTTP requests. A pool that
  // graphile-worker creates loses its error listener when the worker stops, and a late error then ends the process.
  const pool = createPool({connectionString: context.config.DATABASE_URL, max: JOB_CONCURRENCY}, context.logger);
  let runner: Runner | undefined;
  let hasFatalError = false;

  async function ensureRunner(): Promise<void> {
    // After several such failures, the runner's own shutdown never completes and it emits no stop event.
    if (hasFatalError) {
      hasFatalError = false;
      await runner?.stop();
    }
    if (!runner) {
      runner = await run(createWorkerOptions(context, pool));
      runner.events.once('pool:fatalError', () => {
        hasFatalError = true;
      });
      runner.events.once('stop', () => {
        runner = undefined;
      });
    }
  }
  const supervisor = startInterval(RESTART_INTERVAL_MS, ensureRunner, error =>
    context.logger.error({error}, 'Job worker failed to start'),
  );

  return {
    async stop() {
      await supervisor.stop();
      await runner?.stop();
      await pool.end();
    },
  };
}

export function createWorkerOptions(context: Context, pgPool: Pool): RunnerOptions {
  return {
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: createTaskList(context),
    crontab: CRONTAB,
    // Without batching, a failure to store a job's result is an unhandled rejection, which ends the process.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
  };
}

function createTaskList(context: Context): TaskList {
  return {
    send_management_message: ({messageId, message}) => context.push.sendToManagement(messageId, message),
    send_escalation_sms: ({alertId}) => sendEscalationSms(context, alertId),
    apply_shift_deadlines: () => applyAllShiftDeadlines(context),
    async delete_expired_data() {
      await deleteExpiredPings(context);
      await deleteExpiredCodes(context);
    },
  };
}

// Metadata is omitted because it contains job payloads. The worker's info level is a line for every job.
function createWorkerLogger(logger: Logger): WorkerLogger {
  const levels = {error: 'error', warning: 'warn', info: 'debug', debug: 'trace'} as const;
  return new WorkerLogger(() => (level, message) => logger[levels[level]](message));
}
