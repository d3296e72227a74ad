import { json, newId } from '../db/helpers.js';

export const logStaffAction = (trx, { staffId, action, targetId, detail }, now) =>
  trx
    .insertInto('staffActions')
    .values({ id: newId(), staffId, action, targetId, detail: json(detail ?? {}), createdAt: now })
    .execute();
