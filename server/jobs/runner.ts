import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import mapValues from 'lodash/mapValues';
import type { ServerContext } from '@/server/context';
import { deleteExpiredSecrets } from './deleteExpiredSecrets';
import { deleteRequestedUsers } from './deleteRequestedUsers';
import { postRecurrences } from './postRecurrences';
import { sendReminders } from './sendReminders';

interface Job {
  cronPattern: string;
  /** Handles everything that is due at `now`. Must be idempotent, so a missed or repeated run is harmless. */
  run(context: ServerContext, now: number): Promise<void>;
}

const JOBS: Record<string, Job> = {
  postRecurrences: { cronPattern: '* * * * *', run: postRecurrences },
  sendReminders: { cronPattern: '* * * * *', run: sendReminders },
  deleteRequestedUsers: { cronPattern: '20 * * * *', run: deleteRequestedUsers },
  deleteExpiredSecrets: { cronPattern: '40 * * * *', run: deleteExpiredSecrets },
};

/** Starts the scheduler. Processes coordinate through PostgreSQL, so each scheduled run happens in one of them. */
export function startJobRunner(context: ServerContext): Promise<Runner> {
  return run({
    pgPool: context.database.$client,
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[level === 'error' ? 'error' : 'debug'](message)),
    taskList: mapValues(
      JOBS,
      (job, name) => () =>
        job
          .run(context, Date.now())
          .catch((error: unknown) => context.logger.error({ err: error, job: name }, 'job failed'))
    ),
    parsedCronItems: parseCronItems(
      Object.entries(JOBS).map(([task, job]) => ({ task, match: job.cronPattern, options: { maxAttempts: 1 } }))
    ),
  });
}
