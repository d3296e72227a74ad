import { DEFAULT_DELIVERY_FEE_AED } from '../../rules/pricing.js';

export async function readSettings(db) {
  const { launchPeriodEndsAt, deliveryFeeAed } = await db
    .selectFrom('settings')
    .select(['launchPeriodEndsAt', 'deliveryFeeAed'])
    .executeTakeFirstOrThrow();
  return { launchPeriodEndsAt, deliveryFeeAed: deliveryFeeAed ?? DEFAULT_DELIVERY_FEE_AED };
}

export async function changeSettings(trx, changes) {
  if (Object.keys(changes).length > 0) await trx.updateTable('settings').set(changes).execute();
  return readSettings(trx);
}

export async function isLaunchPeriod(db, now) {
  const { launchPeriodEndsAt } = await readSettings(db);
  return launchPeriodEndsAt != null && now < launchPeriodEndsAt;
}
