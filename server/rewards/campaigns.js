import { requireCategories } from '../catalogue/categories.js';
import { literal, newId } from '../db/helpers.js';
import { param, prepared } from '../db/prepared.js';
import { againstRule, conflict, found } from '../http/errors.js';
import { queueAnnouncement } from './announcements.js';
import { campaign as campaignSchema } from './schemas.js';

/** Campaigns that are running or still to come. As a range, they are read by index. */
export const unendedCampaigns = (db, now) =>
  db
    .selectFrom('campaigns')
    .where('endsAt', '>', now)
    .where('endsAt', '<', literal('infinity'))
    .whereRef('endsAt', '>', 'startsAt');

const soonestFirst = prepared((db) =>
  unendedCampaigns(db, param('now'))
    .select(Object.keys(campaignSchema.shape))
    .orderBy('startsAt')
    .orderBy('seq'),
);

// Every checkout during a campaign reads these.
export const liveCampaigns = (db, now) => soonestFirst(db, { now });

const refused = (field, code, message) => againstRule(code, message, [{ field, code }]);

const listOrAll = (values) => (values?.length ? [...new Set(values)] : null);

async function checked(trx, form, now) {
  if (form.endsAt <= now) throw refused('endsAt', 'ends_in_past', 'The end has already passed.');
  const categoryIds = listOrAll(form.categoryIds);
  await requireCategories(trx, categoryIds ?? []);
  return { nameAr: null, ...form, categoryIds, tiers: form.tiers && listOrAll(form.tiers) };
}

export async function createCampaign(trx, clock, form) {
  const campaign = await trx
    .insertInto('campaigns')
    .values({ id: newId(), ...(await checked(trx, form, clock.now())) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await queueAnnouncement(trx, 'campaign_started', campaign.id);
  return campaign;
}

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
  const now = clock.now();
  const changes = await checked(trx, form, now);
  // Its results are read from the orders of its period, so a start that has passed cannot move on.
  if (campaign.startsAt <= now && changes.startsAt > campaign.startsAt)
    throw refused('startsAt', 'campaign_started', 'This campaign has started already.');
  return update(trx, campaign, changes);
}

export async function endCampaign(trx, clock, id) {
  const campaign = await lockUnended(trx, clock, id);
  const now = clock.now();
  const startsAt = campaign.startsAt < now ? campaign.startsAt : now;
  return update(trx, campaign, { startsAt, endsAt: now });
}
