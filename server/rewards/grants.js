// What staff do to a shopper's points by hand.
import { sql } from 'kysely';
import { GRANT_PERIOD_DAYS, MAX_STAFF_GRANT, isBonus } from '../../rules/points.js';
import { daysAfter } from '../../rules/time.js';
import { literal } from '../db/helpers.js';
import { againstRule, conflict, found } from '../http/errors.js';
import { entriesOf, pointsLeft, postCleared, voidPending } from './ledger.js';
import { markReferralReversed } from './referrals.js';
import { reverseEntry } from './reversals.js';

const staffWords = ({ reason, reasonAr }) => ({ noteEn: reason, noteAr: reasonAr ?? null });

/** A grant that was taken back frees its share, so that a slip can be put right. */
async function pointsLeftToGrant(trx, { userId, now }) {
  const recent = await entriesOf(trx, userId)
    .select(pointsLeft)
    .where('type', '=', literal('campaign'))
    .where('reason', '=', 'staff_grant')
    .where('createdAt', '>', daysAfter(now, -GRANT_PERIOD_DAYS))
    .execute();
  return Math.max(
    0,
    recent.reduce((left, grant) => left - grant.pointsLeft, MAX_STAFF_GRANT),
  );
}

export const postGrant = (trx, member, grant, { uncapped } = {}) =>
  postCleared(trx, member, {
    type: 'campaign',
    points: grant.points,
    reason: 'staff_grant',
    facts: staffWords(grant),
    uncapped,
    announceAs: 'points_granted',
  });

export async function grantPoints(trx, member, grant) {
  const left = await pointsLeftToGrant(trx, member);
  if (grant.points > left) {
    const message = `A shopper is granted at most ${MAX_STAFF_GRANT} points in ${GRANT_PERIOD_DAYS} days. This one can have ${left} more.`;
    throw againstRule('grant_cap', message, { pointsLeft: left });
  }
  return postGrant(trx, member, grant);
}

const alreadyReversed = () =>
  conflict('already_reversed', 'These points have been taken back already.');

/** Returns the reversal, or the entry itself if it was still pending and is now void. */
export async function takeBackBonus(trx, member, entryId, words) {
  const entry = found(
    await entriesOf(trx, member.userId).where('id', '=', entryId).executeTakeFirst(),
    'entry',
  );
  if (!isBonus(entry))
    throw againstRule('not_a_grant', 'Only bonuses, milestones and grants can be taken back.');
  if (entry.status === 'void') throw alreadyReversed();
  const reason = entry.reason === 'staff_grant' ? 'grant_reversed' : 'bonus_reversed';
  if (entry.status === 'pending') {
    const facts = { ...entry.facts, ...staffWords(words) };
    await voidPending(trx, member, entry, reason, facts);
    return { ...entry, status: 'void', voidReason: reason, facts };
  }
  const reversal = await reverseEntry(trx, member, entry, { reason, facts: staffWords(words) });
  if (!reversal) throw alreadyReversed();
  if (entry.type === 'referral') await markReferralReversed(trx, entry);
  return reversal;
}

/** Staff's reasons may name the shopper, so they go with a deleted account. */
export const eraseStaffReasons = (trx, userId) =>
  trx
    .updateTable('pointEntries')
    .set({ facts: sql`facts - 'noteEn' - 'noteAr'` })
    .where('userId', '=', userId)
    .where(sql`facts ? 'noteEn'`)
    .execute();
