// A member is a shopper's row of reward_accounts, settled, with the `now` at which that was so, the
// `terms` in force then, and the `comingTerms`.
import { newStanding } from '../../rules/standing.js';
import { anyOf, literal, newId } from '../db/helpers.js';
import { param, prepared, preparedRow } from '../db/prepared.js';
import { conflict, found } from '../http/errors.js';
import { inBatches } from '../pacing.js';
import { saveMembers } from './journal.js';
import { asMember, isDue, settle } from './settling.js';
import { awaitPublishing, currentTerms, hasStarted, termsFrom, termsTimeline } from './terms.js';

const MEMBERS_PER_SWEEP = 100;

export const pendingEntries = (db) =>
  db.selectFrom('pointEntries').where('status', '=', literal('pending'));

const ACCOUNT_COLUMNS = [
  'userId',
  'tier',
  'lifetimePoints',
  'clearedPoints',
  'pendingPoints',
  'nextClearsAt',
  'seenTier',
  'closed',
  'termsId',
  'keptThresholds',
  'suspension',
];

const accounts = (db) =>
  db
    .selectFrom('rewardAccounts')
    .select(ACCOUNT_COLUMNS)
    .select(termsFrom('rewardAccounts.termsId').as('timeline'));

// PostgreSQL plans a list afresh each time, and a single id only once.
const selectAccounts = prepared((db, { many, purpose }) =>
  accounts(db)
    .where('userId', '=', many ? anyOf(param('userIds')) : param('userId'))
    .$if(purpose === 'lock', (query) => query.orderBy('userId').forUpdate()),
);

const accountsOf = (db, userIds, purpose) =>
  selectAccounts(db, { userIds, userId: userIds[0] }, { many: userIds.length !== 1, purpose });

/**
 * Locks shoppers in the order of their ids, settles them, and returns them in the order asked.
 * They may be `closed`: old records are still read, and a referral is still taken back.
 */
export async function lockMembers(trx, clock, userIds) {
  const locked = await accountsOf(trx, userIds, 'lock');
  const members = await settle(trx, locked, clock);
  return userIds.map((userId) =>
    found(
      members.find((member) => member.userId === userId),
      'shopper',
    ),
  );
}

/** The lock for adding anything to an account. A deleted one is refused, however lately it went. */
export async function lockMember(trx, clock, userId) {
  const [member] = await lockMembers(trx, clock, [userId]);
  if (member.closed) throw conflict('account_closed', 'This account has been deleted.');
  return member;
}

/** For a write of one statement to select from: no row if the account is deleted, even meanwhile. */
export const whileOpen = (db, userId) =>
  db
    .selectFrom('rewardAccounts')
    .where('userId', '=', userId)
    .where('closed', '=', false)
    .forShare();

export const closeMember = (trx, userId) =>
  trx
    .updateTable('rewardAccounts')
    .set({ closed: true, suspension: null })
    .where('userId', '=', userId)
    .execute();

/** A route's write, with the signed-in shopper locked and settled. */
export const commitAsMember = (request, clock, work) =>
  request.commit(async (trx) => work(trx, await lockMember(trx, clock, request.user.id)));

/** Shoppers for reading, in any order. It takes the lock only when something is due. */
async function readMembers({ db, clock }, userIds) {
  const rows = await accountsOf(db, userIds, 'read');
  const now = clock.now();
  const members = rows.map((account) => asMember(account, now));
  if (!members.some(isDue)) return members;
  return db.transaction().execute((trx) => lockMembers(trx, clock, userIds));
}

export const readMember = async (services, userId) =>
  found((await readMembers(services, [userId]))[0], 'shopper');

/** Adds each owner's tier and balances to `records`, which carry a `userId`. */
export async function withStanding(services, records) {
  const members = await readMembers(
    services,
    records.map(({ userId }) => userId),
  );
  return records.map((record) => ({
    ...members.find(({ userId }) => userId === record.userId),
    ...record,
  }));
}

/** Each way of being due, as a condition that has its own index. */
async function waysToBeDue({ db, clock }) {
  const started = (await termsTimeline(db)).filter((terms) => hasStarted(terms, clock.now()));
  const endedIds = started.slice(0, -1).map(({ id }) => id);
  return [
    (query) => query.where('nextClearsAt', '<=', clock.now()).orderBy('nextClearsAt'),
    (query) => query.where('termsId', '=', anyOf(endedIds)).orderBy('termsId'),
  ];
}

/** Settles everyone who is due. It passes over shoppers whom others hold, so processes share it. */
export async function settleAllDue(services, signal) {
  for (const due of await waysToBeDue(services)) {
    const sweep = async (trx) => {
      const locked = await due(accounts(trx))
        .limit(MEMBERS_PER_SWEEP)
        .forUpdate()
        .skipLocked()
        .execute();
      return (await settle(trx, locked, services.clock)).length === MEMBERS_PER_SWEEP;
    };
    await inBatches(signal, () => services.db.transaction().execute(sweep));
  }
}

/** The same for a figure that counts everyone, so it also waits for those whom others hold. */
export async function settleEveryone(services) {
  await settleAllDue(services);
  for (const due of await waysToBeDue(services)) {
    for (const { userId } of await due(accounts(services.db)).execute())
      await readMember(services, userId);
  }
}

const phoneHistory = preparedRow((db) =>
  db.selectFrom('users').select('phoneReused').where('id', '=', param('userId')),
);

/** Whether the account's number belonged to an earlier account, which had the welcome gifts. */
export const isPhoneReused = async (db, userId) => (await phoneHistory(db, { userId })).phoneReused;

/** Every account starts as a Scout with nothing. */
export async function enrolMember(trx, userId, now) {
  await awaitPublishing(trx);
  const { terms, comingTerms } = await currentTerms(trx, now);
  const member = {
    ...newStanding(terms),
    userId,
    clearedPoints: 0,
    pendingPoints: 0,
    nextClearsAt: null,
    suspension: null,
    comingTerms,
    now,
  };
  await saveMembers(trx, [member]);
  await trx
    .insertInto('tierChanges')
    .values({
      userId,
      id: newId(),
      toTier: member.tier,
      cause: 'joined',
      lifetimePoints: 0,
      createdAt: now,
    })
    .execute();
  return member;
}

export const markTierSeen = (db, userId, tier) =>
  db
    .updateTable('rewardAccounts')
    .set({ seenTier: tier })
    .where('userId', '=', userId)
    .executeTakeFirst();
