import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '../rules/time.js';
import { forgetOldCodes } from './accounts/codes.js';
import { forgetExpiredSessions } from './accounts/sessions.js';
import { forgetOldMisses } from './catalogue/search/misses.js';
import { pruneIdempotencyKeys } from './http/idempotency.js';
import { sweepMedia } from './media/pictures.js';
import { pruneNotifications } from './notifications/prune.js';
import { runCardActions } from './payments/actions.js';
import { releaseAbandoned } from './payments/holds.js';
import { sendAnnouncements } from './rewards/announcements.js';
import { settleAllDue } from './rewards/members.js';

const FIRST_RUN_MS = 1_000;

/** Each is safe in several processes at once, and no figure depends on one having run. */
export const JOBS = [
  { run: settleAllDue, everyMs: 5_000 },
  { run: runCardActions, everyMs: 2_000 },
  { run: sendAnnouncements, everyMs: 2_000 },
  { run: releaseAbandoned, everyMs: MINUTE_MS },
  { run: sweepMedia, everyMs: MINUTE_MS },
  { run: forgetOldCodes, everyMs: MINUTE_MS },
  { run: forgetExpiredSessions, everyMs: 10 * MINUTE_MS },
  { run: forgetOldMisses, everyMs: 10 * MINUTE_MS },
  { run: pruneNotifications, everyMs: HOUR_MS },
  { run: pruneIdempotencyKeys, everyMs: MINUTE_MS },
];

/** Starts the jobs, and returns a function that stops them once their current runs end. */
export function startJobs(services, jobs = JOBS) {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(jobs.length, signal);
  const loops = jobs.map(async ({ run, everyMs }) => {
    // The first run comes soon, or a process that keeps restarting would never reach a slow job.
    let wait = FIRST_RUN_MS;
    while (await sleep(wait, true, { signal }).catch(() => false)) {
      await run(services, signal).catch((err) =>
        services.log.error({ err, job: run.name }, 'job failed'),
      );
      wait = everyMs;
    }
  });
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
