// A member is a shopper's row of reward_accounts, settled, with the `now` at which that was so.
import { STARTING_TIER } from '../../rules/tiers.js';
import { anyOf, literal, newId } from '../db/helpers.js';
import { param, prepared } from '../db/prepared.js';
import { conflict, found } from '../http/errors.js';
import { Journal, saveMembers } from './journal.js';

const MEMBERS_PER_SWEEP = 500;

const isDue = ({ nextClearsAt }, now) => nextClearsAt != null && nextClearsAt <= now;

export const pendingEntries = (db) =>
  db.selectFrom('pointEntries').where('status', '=', literal('pending'));

export async function refreshNextClearing(trx, members) {
  const soonest = await pendingEntries(trx)
    .select(({ fn }) => ['userId', fn.min('clearsAt').as('clearsAt')])
    .where('userId', '=', anyOf(members.map(({ userId }) => userId)))
    .groupBy('userId')
    .execute();
  const byUser = new Map(soonest.map(({ userId, clearsAt }) => [userId, clearsAt]));
  for (const member of members) member.nextClearsAt = byUser.get(member.userId) ?? null;
}

/** The one way to clear: writes, reads that find something due and the periodic job all end here. */
async function settle(trx, lockedAccounts, clock) {
  const now = clock.now();
  const members = lockedAccounts.map((account) => ({ now, ...account }));
  const due = new Map(
    members.filter((member) => isDue(member, now)).map((member) => [member.userId, member]),
  );
  if (due.size === 0) return members;

  const entries = await trx
    .updateTable('pointEntries')
    .set({ status: 'cleared' })
    .where('userId', '=', anyOf([...due.keys()]))
    .where('status', '=', literal('pending'))
    .where('clearsAt', '<=', now)
    .returning(['userId', 'id', 'seq', 'type', 'points', 'clearsAt'])
    .execute();
  const journal = new Journal();
  for (const entry of entries.sort((a, b) => a.clearsAt - b.clearsAt || a.seq - b.seq)) {
    const member = due.get(entry.userId);
    member.pendingPoints -= entry.points;
    journal.announce('points_cleared', entry, { points: entry.points });
    journal.clear(member, entry);
  }
  await refreshNextClearing(trx, [...due.values()]);
  await journal.save(trx, [...due.values()]);
  return members;
}

const ACCOUNT_COLUMNS = [
  'userId',
  'tier',
  'lifetimePoints',
  'clearedPoints',
  'pendingPoints',
  'nextClearsAt',
  'seenTier',
  'closed',
];

const accounts = (db) => db.selectFrom('rewardAccounts').select(ACCOUNT_COLUMNS);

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
  trx.updateTable('rewardAccounts').set({ closed: true }).where('userId', '=', userId).execute();

/** A route's write, with the signed-in shopper locked and settled. */
export const commitAsMember = (request, clock, work) =>
  request.commit(async (trx) => work(trx, await lockMember(trx, clock, request.user.id)));

/** Shoppers for reading, in any order. It takes the lock only when something is due. */
async function readMembers({ db, clock }, userIds) {
  const rows = await accountsOf(db, userIds, 'read');
  const now = clock.now();
  if (!rows.some((account) => isDue(account, now)))
    return rows.map((account) => ({ now, ...account }));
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

const dueAccounts = (db, clock) =>
  accounts(db).where('nextClearsAt', '<=', clock.now()).orderBy('nextClearsAt');

/** Settles everyone who is due. It passes over shoppers whom others hold, so processes share it. */
export async function settleAllDue({ db, clock }, signal) {
  const sweep = async (trx) => {
    const locked = await dueAccounts(trx, clock)
      .limit(MEMBERS_PER_SWEEP)
      .forUpdate()
      .skipLocked()
      .execute();
    return (await settle(trx, locked, clock)).length;
  };
  while (!signal?.aborted && (await db.transaction().execute(sweep)) === MEMBERS_PER_SWEEP);
}

/** The same for a figure that counts everyone, so it also waits for those whom others hold. */
export async function settleEveryone(services) {
  await settleAllDue(services);
  const held = await dueAccounts(services.db, services.clock).execute();
  for (const { userId } of held) await readMember(services, userId);
}

/** Every account starts as a Scout with nothing. */
export async function enrolMember(trx, userId, now) {
  const member = {
    userId,
    tier: STARTING_TIER,
    lifetimePoints: 0,
    clearedPoints: 0,
    pendingPoints: 0,
    nextClearsAt: null,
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
