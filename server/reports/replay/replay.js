// A replay runs inside the request that asks for it. If that is not long enough, it saves how far it
// has come, and the next request carries on from there, on whichever process that reaches.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { NIL as BEFORE_ANY_ID } from 'uuid';
import { MINUTE_MS } from '../../../rules/time.js';
import { fromExcluded, json } from '../../db/helpers.js';
import { digest } from '../../digest.js';
import { pacer } from '../../pacing.js';
import { settleEveryone } from '../../rewards/members.js';
import { checkedTerms } from '../../rewards/publishing.js';
import { hasStarted, termsTimeline } from '../../rewards/terms.js';
import { readSettings } from '../../settings/settings.js';
import { readHistories } from './histories.js';
import { scenarioFor } from './scenario.js';
import { newTally, summarise } from './tally.js';

// Well within the time that the app and a proxy wait for a reply.
const TURN_MS = 4_000;
const KEPT_MS = 5 * MINUTE_MS;

const abandonedBefore = (clock) => new Date(clock.wallTime() - KEPT_MS);

async function savedProgress({ db, clock }, key) {
  const saved = await db
    .selectFrom('replays')
    .select('progress')
    .where('key', '=', key)
    .where('savedAt', '>=', abandonedBefore(clock))
    .executeTakeFirst();
  return saved?.progress;
}

async function saveProgress({ db, clock }, key, progress) {
  await db.deleteFrom('replays').where('savedAt', '<', abandonedBefore(clock)).execute();
  await db
    .insertInto('replays')
    .values({ key, progress: json(progress), savedAt: clock.wallTime() })
    .onConflict((taken) => taken.column('key').doUpdateSet(fromExcluded(['progress', 'savedAt'])))
    .execute();
}

/** Adds shoppers to `progress` for one turn. The database reads a batch while the last is worked out. */
async function takeTurn({ db, clock }, scenario, progress, turnMs) {
  const endsAt = performance.now() + turnMs;
  let { lastId, done, tallies } = progress;
  const readNext = () => readHistories(db, lastId, scenario.deliveryFeeAed);
  let batch = await readNext();
  const worker = new Worker(new URL('worker.js', import.meta.url), { workerData: scenario });
  const pace = pacer();
  try {
    for (;;) {
      worker.postMessage({ json: batch.json, now: +clock.now(), tallies });
      ({ lastId } = batch);
      done += batch.count;
      const { isLast } = batch;
      const goesOn = !isLast && performance.now() < endsAt;
      [[tallies], batch] = await Promise.all([once(worker, 'message'), goesOn && readNext()]);
      if (!goesOn) return { lastId, done, tallies, isLast };
      await pace();
    }
  } finally {
    await worker.terminate();
  }
}

async function percentDone(db, done) {
  const { count } = await db
    .selectFrom('rewardAccounts')
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Math.min(99, Math.floor((100 * done) / count));
}

/**
 * What happened, as `actual`, and what would have with `changes` to the terms, as `draft`; or only
 * a `percent`, if it must be asked again.
 */
export async function replay(services, changes) {
  const { db, clock, config } = services;
  await settleEveryone(services);
  const started = (await termsTimeline(db)).filter((terms) => hasStarted(terms, clock.now()));
  const { deliveryFeeAed } = await readSettings(db);
  const draft = checkedTerms(started.at(-1), changes);
  const scenario = { ...scenarioFor(started, draft), deliveryFeeAed };
  const key = digest(json(scenario));
  const saved = await savedProgress(services, key);
  const tallies = { actual: newTally(scenario.bands), draft: newTally(scenario.bands) };
  const progress = await takeTurn(
    services,
    scenario,
    saved ?? { lastId: BEFORE_ANY_ID, done: 0, tallies },
    config.replayTurnMs ?? TURN_MS,
  );
  if (!progress.isLast) {
    await saveProgress(services, key, progress);
    return { percent: await percentDone(db, progress.done) };
  }
  if (saved) await db.deleteFrom('replays').where('key', '=', key).execute();
  return {
    actual: summarise(progress.tallies.actual, started.at(-1)),
    draft: summarise(progress.tallies.draft, draft),
    understatedBonuses: scenario.understatedBonuses,
  };
}
