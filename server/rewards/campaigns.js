import { requireCategories } from '../catalogue/categories.js';
import { literal, newId } from '../db/helpers.js';
import { conflict, found } from '../http/errors.js';

/** Campaigns that are running or still to come. As a range, they are read by index. */
export const unendedCampaigns = (db, now) =>
  db
    .selectFrom('campaigns')
    .where('endsAt', '>', now)
    .where('endsAt', '<', literal('infinity'))
    .whereRef('endsAt', '>', 'startsAt');

export const liveCampaigns = (db, now) =>
  unendedCampaigns(db, now).selectAll().orderBy('startsAt').orderBy('seq').execute();

async function checked(trx, campaign) {
  const categoryIds = [...new Set(campaign.categoryIds)];
  await requireCategories(trx, categoryIds);
  return { nameAr: null, ...campaign, categoryIds: categoryIds.length ? categoryIds : null };
}

export const createCampaign = async (trx, campaign) =>
  trx
    .insertInto('campaigns')
    .values({ id: newId(), ...(await checked(trx, campaign)) })
    .returningAll()
    .executeTakeFirstOrThrow();

const update = (trx, { id, version }, changes) =>
  trx
    .updateTable('campaigns')
    .set({ ...changes, version: version + 1 })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

async function lockUnended(trx, clock, id) {
  const campaign = found(
    await trx
      .selectFrom('campaigns')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst(),
    'campaign',
  );
  if (campaign.endsAt <= clock.now())
    throw conflict('campaign_ended', 'This campaign has ended already.');
  return campaign;
}

/** Orders keep the multipliers that they were placed with, so a change never reaches back. */
export async function changeCampaign(trx, clock, id, { versionSeen, ...form }) {
  const campaign = await lockUnended(trx, clock, id);
  if (versionSeen != null && versionSeen !== campaign.version) {
    const { seq, ...current } = campaign;
    throw conflict('campaign_changed', 'This campaign was changed after the form was opened.', {
      ...current,
      bonusMultiplier: Number(current.bonusMultiplier),
    });
  }
  return update(trx, campaign, await checked(trx, form));
}

export async function endCampaign(trx, clock, id) {
  const campaign = await lockUnended(trx, clock, id);
  const now = clock.now();
  const startsAt = campaign.startsAt < now ? campaign.startsAt : now;
  return update(trx, campaign, { startsAt, endsAt: now });
}
