import {Logger as WorkerLogger, type RunnerOptions, type TaskList} from 'graphile-worker';
import type {Logger} from 'pino';
import type {Context} from '../context.js';
import {deleteExpiredCodes} from '../features/auth/codes.js';
import {sendEscalationSms} from '../features/emergencies/escalation.js';
import {deleteExpiredPings} from '../features/locations/service.js';
import {applyAllShiftDeadlines} from '../features/shifts/deadlines.js';

const JOB_CONCURRENCY = 5;

const CRONTAB = `
* * * * * apply_shift_deadlines ?max=1
0 * * * * delete_expired_data ?max=1
`;

export function createWorkerOptions(context: Context): RunnerOptions {
  return {
    // The worker has its own pool, so that an emergency never waits for a connection behind HTTP requests.
    connectionString: context.config.DATABASE_URL,
    maxPoolSize: JOB_CONCURRENCY,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: createTaskList(context),
    crontab: CRONTAB,
    // Only batched results are retried after a lost connection. An unbatched one would end the process.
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
