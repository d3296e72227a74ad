// Tells many shoppers of new terms or a campaign, a batch at a time, and each of them once.
import { isOpenTo, isRunning } from '../../rules/campaigns.js';
import { differencesFor } from '../../rules/terms.js';
import { notify } from '../notifications/notify.js';
import { inBatches } from '../pacing.js';
import { lockMembers } from './members.js';
import { standingOrders } from './referrals.js';
import { readTerms, termsTimeline } from './terms.js';

const SHOPPERS_PER_BATCH = 100;

export const queueAnnouncement = (trx, code, subjectId) =>
  trx.insertInto('announcements').values({ code, subjectId }).execute();

const unclaimed = (trx) => trx.selectFrom('announcements').forUpdate().skipLocked();

/** Drops an announcement that has reached nobody yet, and tells whether there was one. */
export async function takeBackAnnouncement(trx, subjectId) {
  const unsent = unclaimed(trx)
    .select('seq')
    .where('subjectId', '=', subjectId)
    .where('sentUpToUserId', 'is', null);
  const dropped = await trx
    .deleteFrom('announcements')
    .where('seq', 'in', unsent)
    .executeTakeFirst();
  return dropped.numDeletedRows > 0;
}

// An audience is {isEarly}, {isOver}, or the `factsFor` each user, if any, and maybe `onlyFollowers`.

async function termsAudience(db, termsId) {
  const terms = await readTerms(db, termsId);
  const before = (await termsTimeline(db)).findLast(
    (other) => (other.startsAt - terms.startsAt || other.entryMark - terms.entryMark) < 0,
  );
  return {
    factsFor({ tier }, user) {
      const differences = differencesFor(tier, before, terms, user);
      return differences.length > 0 && { termsId, startsAt: terms.startsAt, differences };
    },
  };
}

async function campaignAudience(db, campaignId, now) {
  const campaign = await db
    .selectFrom('campaigns')
    .selectAll()
    .where('id', '=', campaignId)
    .executeTakeFirstOrThrow();
  if (campaign.endsAt <= now) return { isOver: true };
  if (!isRunning(campaign, now)) return { isEarly: true };
  const { name, nameAr, bonusMultiplier } = campaign;
  const facts = { campaignId, name, nameAr, bonusMultiplier: Number(bonusMultiplier) };
  return {
    onlyFollowers: true,
    factsFor: ({ tier }) => isOpenTo(campaign, tier) && facts,
  };
}

const nextUsers = (trx, { onlyFollowers = false }, afterId) =>
  trx
    .selectFrom('users')
    .$if(onlyFollowers, (query) => query.where('following', '=', true))
    .select((eb) => [
      'id',
      eb
        .exists(standingOrders(eb).select('orders.id').whereRef('userId', '=', 'users.id'))
        .as('hasOrdered'),
    ])
    .$if(Boolean(afterId), (query) => query.where('id', '>', afterId))
    .orderBy('id')
    .limit(SHOPPERS_PER_BATCH)
    .execute();

/** Sends an announcement to its next batch, and tells whether another is left. */
async function sendBatch(trx, clock, seq, audience) {
  const announcement = await unclaimed(trx).selectAll().where('seq', '=', seq).executeTakeFirst();
  if (!announcement) return false;
  const { code, sentUpToUserId } = announcement;
  const users = audience.isOver ? [] : await nextUsers(trx, audience, sentUpToUserId);
  const userIds = users.map(({ id }) => id);
  const messages = (await lockMembers(trx, clock, userIds)).flatMap((member, index) => {
    const facts = !member.closed && audience.factsFor(member, users[index]);
    return facts ? [{ userId: member.userId, code, facts, createdAt: member.now }] : [];
  });
  await notify(trx, messages);

  const hasMore = users.length === SHOPPERS_PER_BATCH;
  const progress = hasMore
    ? trx.updateTable('announcements').set({ sentUpToUserId: userIds.at(-1) })
    : trx.deleteFrom('announcements');
  await progress.where('seq', '=', seq).execute();
  return hasMore;
}

export async function sendAnnouncements({ db, clock }, signal) {
  const waiting = await db.selectFrom('announcements').selectAll().orderBy('seq').execute();
  for (const { seq, code, subjectId } of waiting) {
    const audienceOf = code === 'campaign_started' ? campaignAudience : termsAudience;
    const audience = await audienceOf(db, subjectId, clock.now());
    const send = (trx) => sendBatch(trx, clock, seq, audience);
    if (!audience.isEarly) await inBatches(signal, () => db.transaction().execute(send));
  }
}
