// A "shopper" here is a row of reward_accounts, settled, with the `now` at which that was so.
import { STARTING_TIER } from '../../rules/tiers.js';
import { anyOf, literal, newId } from '../db/helpers.js';
import { prepared } from '../db/prepared.js';
import { changed, found } from '../http/errors.js';
import { Journal, saveShoppers } from './journal.js';

const SHOPPERS_PER_SWEEP = 500;

const isDue = ({ nextClearsAt }, now) => nextClearsAt != null && nextClearsAt <= now;

export const pendingEntries = (db) =>
  db.selectFrom('pointEntries').where('status', '=', literal('pending'));

export async function refreshNextClearing(trx, shoppers) {
  const soonest = await pendingEntries(trx)
    .select(({ fn }) => ['userId', fn.min('clearsAt').as('clearsAt')])
    .where('userId', '=', anyOf(shoppers.map(({ userId }) => userId)))
    .groupBy('userId')
    .execute();
  const byUser = new Map(soonest.map(({ userId, clearsAt }) => [userId, clearsAt]));
  for (const shopper of shoppers) shopper.nextClearsAt = byUser.get(shopper.userId) ?? null;
}

/** The one way to clear: writes, reads that find something due and the periodic job all end here. */
async function settle(trx, lockedAccounts, clock) {
  const now = clock.now();
  const shoppers = lockedAccounts.map((account) => ({ now, ...account }));
  const due = new Map(
    shoppers.filter((shopper) => isDue(shopper, now)).map((shopper) => [shopper.userId, shopper]),
  );
  if (due.size === 0) return shoppers;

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
    const shopper = due.get(entry.userId);
    shopper.pendingPoints -= entry.points;
    journal.announce('points_cleared', entry, { points: entry.points });
    journal.clear(shopper, entry);
  }
  await refreshNextClearing(trx, [...due.values()]);
  await journal.save(trx, [...due.values()]);
  return shoppers;
}

const accounts = (db) => db.selectFrom('rewardAccounts').selectAll();

const selectAccounts = prepared((db, { userId, userIds }, purpose) =>
  accounts(db)
    .where('userId', '=', userId ?? anyOf(userIds))
    .$if(purpose === 'lock', (query) => query.orderBy('userId').forUpdate()),
);

// PostgreSQL plans a list afresh each time, and a single id only once.
const accountsOf = (db, userIds, purpose) =>
  selectAccounts(db, userIds.length === 1 ? { userId: userIds[0] } : { userIds }, purpose);

/**
 * Locks shoppers in the order of their ids, settles them, and returns them in the order asked.
 * They may be `closed`: old records are still read, and a referral is still taken back.
 */
export async function lockShoppers(trx, clock, userIds) {
  const locked = await accountsOf(trx, userIds, 'lock');
  const shoppers = await settle(trx, locked, clock);
  return userIds.map((userId) =>
    found(
      shoppers.find((shopper) => shopper.userId === userId),
      'shopper',
    ),
  );
}

/** The lock for adding anything to an account. A deleted one is refused, however lately it went. */
export async function lockShopper(trx, clock, userId) {
  const [shopper] = await lockShoppers(trx, clock, [userId]);
  if (shopper.closed) throw changed('account_closed', 'This account has been deleted.');
  return shopper;
}

/** For a write of one statement to select from: no row if the account is deleted, even meanwhile. */
export const whileOpen = (db, userId) =>
  db
    .selectFrom('rewardAccounts')
    .where('userId', '=', userId)
    .where('closed', '=', false)
    .forShare();

export const closeShopper = (trx, userId) =>
  trx.updateTable('rewardAccounts').set({ closed: true }).where('userId', '=', userId).execute();

/** A route's write, with the signed-in shopper locked and settled. */
export const commitAsShopper = (request, clock, work) =>
  request.commit(async (trx) => work(trx, await lockShopper(trx, clock, request.user.id)));

/** Shoppers for reading, in any order. It takes the lock only when something is due. */
async function readShoppers({ db, clock }, userIds) {
  const rows = await accountsOf(db, userIds, 'read');
  const now = clock.now();
  if (!rows.some((account) => isDue(account, now)))
    return rows.map((account) => ({ now, ...account }));
  return db.transaction().execute((trx) => lockShoppers(trx, clock, userIds));
}

export const readShopper = async (shop, userId) =>
  found((await readShoppers(shop, [userId]))[0], 'shopper');

/** Adds each owner's tier and balances to `records`, which carry a `userId`. */
export async function withStanding(shop, records) {
  const shoppers = await readShoppers(
    shop,
    records.map(({ userId }) => userId),
  );
  return records.map((record) => ({
    ...shoppers.find(({ userId }) => userId === record.userId),
    ...record,
  }));
}

const dueAccounts = (db, clock) =>
  accounts(db).where('nextClearsAt', '<=', clock.now()).orderBy('nextClearsAt');

/** Settles everyone who is due. It passes over shoppers whom others hold, so processes share it. */
export async function settleAllDue({ db, clock }, signal) {
  const sweep = async (trx) => {
    const locked = await dueAccounts(trx, clock)
      .limit(SHOPPERS_PER_SWEEP)
      .forUpdate()
      .skipLocked()
      .execute();
    return (await settle(trx, locked, clock)).length;
  };
  while (!signal?.aborted && (await db.transaction().execute(sweep)) === SHOPPERS_PER_SWEEP);
}

/** The same for a figure that counts everyone, so it also waits for those whom others hold. */
export async function settleEveryone(shop) {
  await settleAllDue(shop);
  const held = await dueAccounts(shop.db, shop.clock).execute();
  for (const { userId } of held) await readShopper(shop, userId);
}

/** Every account starts as a Scout with nothing. */
export async function enrolShopper(trx, userId, now) {
  const shopper = {
    userId,
    tier: STARTING_TIER,
    lifetimePoints: 0,
    clearedPoints: 0,
    pendingPoints: 0,
    nextClearsAt: null,
    now,
  };
  await saveShoppers(trx, [shopper]);
  await trx
    .insertInto('tierChanges')
    .values({
      userId,
      id: newId(),
      toTier: shopper.tier,
      cause: 'joined',
      lifetimePoints: 0,
      createdAt: now,
    })
    .execute();
  return shopper;
}

export const markTierSeen = (db, userId, tier) =>
  db
    .updateTable('rewardAccounts')
    .set({ seenTier: tier })
    .where('userId', '=', userId)
    .executeTakeFirst();
