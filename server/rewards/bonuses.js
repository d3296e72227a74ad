import { ONE_OFF_BONUSES } from '../../rules/points.js';
import { postCleared } from './ledger.js';
import { isPhoneReused } from './members.js';
import { reverseAward } from './reversals.js';

/** Grants one-off bonuses, each at most once, and none to a number that has had its set. */
export async function awardOnce(trx, member, types) {
  if (await isPhoneReused(trx, member.userId)) return;
  for (const type of types) {
    await postCleared(trx, member, { type, points: member.terms.bonuses[type], onceKey: type });
  }
}

export async function reverseOneOffBonuses(trx, member) {
  for (const type of ONE_OFF_BONUSES) await reverseAward(trx, member, type, 'phone_reused');
}

const reviewKey = (orderId, productId) => `review:${orderId}:${productId}`;

export const awardReview = (trx, member, orderId, { productId, titleEn, titleAr }) =>
  postCleared(trx, member, {
    type: 'review',
    points: member.terms.bonuses.review,
    orderId,
    facts: { productId, titleEn, titleAr },
    onceKey: reviewKey(orderId, productId),
  });

export const reverseReview = (trx, member, orderId, productId) =>
  reverseAward(trx, member, reviewKey(orderId, productId), 'reviewed_item_returned');
