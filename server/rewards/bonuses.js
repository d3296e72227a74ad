import { BONUS_POINTS, ONE_OFF_BONUSES } from '../../rules/points.js';
import { againstRule, changed, found } from '../http/errors.js';
import { entriesOf, postCleared } from './ledger.js';
import { reverseAward, reverseEntry } from './reversals.js';

/** Grants one-off bonuses, each at most once, and none to a number that has had its set. */
export async function awardOnce(trx, shopper, types) {
  const { phoneReused } = await trx
    .selectFrom('users')
    .select('phoneReused')
    .where('id', '=', shopper.userId)
    .executeTakeFirstOrThrow();
  if (phoneReused) return;
  for (const type of types) {
    await postCleared(trx, shopper, { type, points: BONUS_POINTS[type], onceKey: type });
  }
}

export async function reverseOneOffBonuses(trx, shopper) {
  for (const type of ONE_OFF_BONUSES) await reverseAward(trx, shopper, type, 'phone_reused');
}

const reviewKey = (orderId, productId) => `review:${orderId}:${productId}`;

export const awardReview = (trx, shopper, orderId, { productId, titleEn, titleAr }) =>
  postCleared(trx, shopper, {
    type: 'review',
    points: BONUS_POINTS.review,
    orderId,
    facts: { productId, titleEn, titleAr },
    onceKey: reviewKey(orderId, productId),
  });

export const reverseReview = (trx, shopper, orderId, productId) =>
  reverseAward(trx, shopper, reviewKey(orderId, productId), 'reviewed_item_returned');

const staffWords = ({ reason, reasonAr }) => ({ noteEn: reason, noteAr: reasonAr ?? null });

export const grantPoints = (trx, shopper, grant) =>
  postCleared(trx, shopper, {
    type: 'campaign',
    points: grant.points,
    reason: 'staff_grant',
    facts: staffWords(grant),
    announceAs: 'points_granted',
  });

export async function reverseGrant(trx, shopper, entryId, words) {
  const entry = found(
    await entriesOf(trx, shopper.userId).where('id', '=', entryId).executeTakeFirst(),
    'entry',
  );
  if (entry.type !== 'campaign')
    throw againstRule('not_a_grant', 'Only points that staff granted can be taken back.');
  const reversal = await reverseEntry(trx, shopper, entry, {
    reason: 'grant_reversed',
    facts: staffWords(words),
  });
  if (!reversal) throw changed('already_reversed', 'These points have been taken back already.');
  return reversal;
}
