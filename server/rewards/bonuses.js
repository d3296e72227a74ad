import { BONUS_POINTS, ONE_OFF_BONUSES } from '../../rules/points.js';
import { againstRule, conflict, found } from '../http/errors.js';
import { entriesOf, postCleared } from './ledger.js';
import { reverseAward, reverseEntry } from './reversals.js';

/** Grants one-off bonuses, each at most once, and none to a number that has had its set. */
export async function awardOnce(trx, member, types) {
  const { phoneReused } = await trx
    .selectFrom('users')
    .select('phoneReused')
    .where('id', '=', member.userId)
    .executeTakeFirstOrThrow();
  if (phoneReused) return;
  for (const type of types) {
    await postCleared(trx, member, { type, points: BONUS_POINTS[type], onceKey: type });
  }
}

export async function reverseOneOffBonuses(trx, member) {
  for (const type of ONE_OFF_BONUSES) await reverseAward(trx, member, type, 'phone_reused');
}

const reviewKey = (orderId, productId) => `review:${orderId}:${productId}`;

export const awardReview = (trx, member, orderId, { productId, titleEn, titleAr }) =>
  postCleared(trx, member, {
    type: 'review',
    points: BONUS_POINTS.review,
    orderId,
    facts: { productId, titleEn, titleAr },
    onceKey: reviewKey(orderId, productId),
  });

export const reverseReview = (trx, member, orderId, productId) =>
  reverseAward(trx, member, reviewKey(orderId, productId), 'reviewed_item_returned');

const staffWords = ({ reason, reasonAr }) => ({ noteEn: reason, noteAr: reasonAr ?? null });

export const grantPoints = (trx, member, grant) =>
  postCleared(trx, member, {
    type: 'campaign',
    points: grant.points,
    reason: 'staff_grant',
    facts: staffWords(grant),
    announceAs: 'points_granted',
  });

export async function reverseGrant(trx, member, entryId, words) {
  const entry = found(
    await entriesOf(trx, member.userId).where('id', '=', entryId).executeTakeFirst(),
    'entry',
  );
  if (entry.type !== 'campaign')
    throw againstRule('not_a_grant', 'Only points that staff granted can be taken back.');
  const reversal = await reverseEntry(trx, member, entry, {
    reason: 'grant_reversed',
    facts: staffWords(words),
  });
  if (!reversal) throw conflict('already_reversed', 'These points have been taken back already.');
  return reversal;
}
