import { settingsForm } from '../../rules/forms/settings.js';
import { DEFAULT_DELIVERY_FEE_AED } from '../../rules/pricing.js';
import { requireFreshEdit } from '../http/stale-edits.js';

const allSettings = (db) => db.selectFrom('settings').select(Object.keys(settingsForm.shape));

const withDefaults = (row) => ({
  ...row,
  deliveryFeeAed: row.deliveryFeeAed ?? DEFAULT_DELIVERY_FEE_AED,
});

export const readSettings = async (db) =>
  withDefaults(await allSettings(db).executeTakeFirstOrThrow());

export async function changeSettings(trx, edit) {
  const current = withDefaults(await allSettings(trx).forUpdate().executeTakeFirstOrThrow());
  const changes = requireFreshEdit(current, edit);
  if (Object.keys(changes).length > 0) await trx.updateTable('settings').set(changes).execute();
  return { ...current, ...changes };
}
