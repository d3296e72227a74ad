import { sql } from 'kysely';
import { anyRow, lockName, newId } from '../db/helpers.js';
import { pageOf } from '../db/paging.js';
import { againstRule } from '../http/errors.js';
import { mapItems } from '../http/schemas.js';
import { postCleared } from './ledger.js';
import { reverseAward } from './reversals.js';
import { isPhoneReused, lockMember, lockMembers } from './members.js';

const referralOf = (db, userId) =>
  db.selectFrom('referrals').selectAll().where('userId', '=', userId).executeTakeFirst();

const setReferral = (trx, userId, changes) =>
  trx.updateTable('referrals').set(changes).where('userId', '=', userId).execute();

const refused = (code, message) => againstRule(code, message, [{ field: 'referralCode', code }]);

/** A cancelled order is as if it had never been placed. */
export const standingOrders = (db) =>
  db.selectFrom('orders').where('orders.status', '<>', 'cancelled');

export const hasOrdered = (db, userId) => anyRow(standingOrders(db).where('userId', '=', userId));

const isReferredThrough = (trx, userId, ancestorId) =>
  anyRow(
    trx
      .withRecursive('chain', (db) =>
        db
          .selectFrom('referrals')
          .select('referrerId')
          .where('userId', '=', userId)
          .union((next) =>
            next
              .selectFrom('referrals')
              .innerJoin('chain', 'chain.referrerId', 'referrals.userId')
              .select('referrals.referrerId'),
          ),
      )
      .selectFrom('chain')
      .where('referrerId', '=', ancestorId),
  );

async function ownerOfCode(trx, referralCode) {
  const owner = await trx
    .selectFrom('users')
    .select('id')
    .where('referralCode', '=', referralCode)
    .executeTakeFirst();
  if (!owner) throw refused('referral_unknown', 'Nobody has this referral code.');
  return owner.id;
}

const link = (trx, { userId, now }, referrerId) =>
  trx
    .insertInto('referrals')
    .values({ userId, id: newId(), referrerId, status: 'joined', createdAt: now })
    .execute();

/** For an account made in this transaction: nobody has its code yet, so no circle can close. */
export const referNewcomer = async (trx, member, referralCode) =>
  link(trx, member, await ownerOfCode(trx, referralCode));

export async function enterReferralCode(trx, clock, userId, referralCode) {
  const referrerId = await ownerOfCode(trx, referralCode);
  if (referrerId === userId) throw refused('referral_own', 'This is your own referral code.');
  // Two links made at once could close a circle that neither of them sees.
  await lockName(trx, 'referrals');
  const member = await lockMember(trx, clock, userId);
  const existing = await referralOf(trx, userId);
  if (existing?.referrerId === referrerId) return;
  if (existing) throw refused('referral_already_set', 'This account has a referrer already.');
  if (await hasOrdered(trx, userId))
    throw refused('referral_too_late', 'A referral code is entered before the first order.');
  if (await isReferredThrough(trx, referrerId, userId)) {
    throw refused('referral_circle', 'This code belongs to someone who joined through you.');
  }
  await link(trx, member, referrerId);
}

/** Locks a shopper together with their referrer, who cannot change while an order stands. */
export async function lockWithReferrer(trx, clock, userId) {
  const referrerId = (await referralOf(trx, userId))?.referrerId;
  const [member, referrer] = await lockMembers(
    trx,
    clock,
    referrerId ? [userId, referrerId] : [userId],
  );
  return { member, referrer };
}

const awardKey = (friendId) => `referral:${friendId}`;

/** Called for each delivery; only the friend's first one counts. */
export async function awardReferral(trx, referrer, { userId, id: orderId }) {
  if (!referrer || (await referralOf(trx, userId)).status !== 'joined') return;
  const reused = await isPhoneReused(trx, userId);
  const referrerSuspended = Boolean(referrer.suspension);
  const eligible = !reused && !referrer.closed && !referrerSuspended;
  const status = eligible ? 'awarded' : 'ineligible';
  await setReferral(trx, userId, { status, orderId, referrerSuspended });
  if (!eligible) return;
  await postCleared(trx, referrer, {
    type: 'referral',
    points: referrer.terms.bonuses.referral,
    onceKey: awardKey(userId),
    announceAs: 'referral_awarded',
  });
}

/** Called for each order returned in full; only the one that earned the award counts. */
export async function reverseReferral(trx, referrer, { userId, id: orderId }) {
  const referral = referrer && (await referralOf(trx, userId));
  if (referral?.status !== 'awarded' || referral.orderId !== orderId) return;
  await setReferral(trx, userId, { status: 'reversed' });
  await reverseAward(trx, referrer, awardKey(userId), 'friend_returned_order');
}

/** For an award that staff have taken back. */
export const markReferralReversed = (trx, { onceKey }) =>
  setReferral(trx, onceKey.slice(awardKey('').length), { status: 'reversed' });

/** Each friend's progress, with nothing that says who they are. */
export async function listFriends(db, referrerId, page) {
  const friends = db
    .selectFrom('referrals')
    .select(['id', 'seq', 'status', 'createdAt'])
    .select((eb) => [
      eb
        .exists(standingOrders(eb).select('id').whereRef('orders.userId', '=', 'referrals.userId'))
        .as('ordered'),
      eb
        .selectFrom('pointEntries')
        .select('points')
        .whereRef('pointEntries.userId', '=', 'referrerId')
        .where('onceKey', '=', sql`${awardKey('')} || referrals.user_id`)
        .as('points'),
    ]);
  const progress = (friend) => ({
    ...friend,
    status: friend.status === 'joined' && friend.ordered ? 'ordered' : friend.status,
  });
  return mapItems(await pageOf(friends, page, { referrerId }), progress);
}
