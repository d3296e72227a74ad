import { anyOf, newId } from '../db/helpers.js';
import { prepared } from '../db/prepared.js';
import { againstRule, changed, found } from '../http/errors.js';

/** Campaigns that are running or still to come. */
export const unendedCampaigns = (db, now) =>
  db.selectFrom('campaigns').where('endsAt', '>', now).whereRef('endsAt', '>', 'startsAt');

const soonestFirst = prepared((db, { now }) =>
  unendedCampaigns(db, now).selectAll().orderBy('startsAt').orderBy('seq'),
);

export const liveCampaigns = (db, now) => soonestFirst(db, { now });

async function checked(trx, campaign) {
  const categoryIds = [...new Set(campaign.categoryIds)];
  const known = await trx
    .selectFrom('categories')
    .select('id')
    .where('id', '=', anyOf(categoryIds))
    .execute();
  if (known.length < categoryIds.length) throw againstRule('category_unknown', 'No such category.');
  return { nameAr: null, ...campaign, categoryIds: categoryIds.length ? categoryIds : null };
}

export const createCampaign = async (trx, campaign) =>
  trx
    .insertInto('campaigns')
    .values({ id: newId(), ...(await checked(trx, campaign)) })
    .returningAll()
    .executeTakeFirstOrThrow();

const update = (trx, id, changes) =>
  trx.updateTable('campaigns').set(changes).where('id', '=', id).returningAll().executeTakeFirst();

/** Orders keep the multipliers that they were placed with, so a change never reaches back. */
export const changeCampaign = async (trx, id, campaign) =>
  found(await update(trx, id, await checked(trx, campaign)), 'campaign');

export async function endCampaign(trx, id, now) {
  const { startsAt, endsAt } = found(
    await trx
      .selectFrom('campaigns')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst(),
    'campaign',
  );
  if (endsAt <= now) throw changed('campaign_ended', 'This campaign has ended already.');
  return update(trx, id, { startsAt: startsAt < now ? startsAt : now, endsAt: now });
}
