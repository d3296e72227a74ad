import { APPLICATION_STEPS } from '../../rules/statuses.js';
import { requireCategories } from '../catalogue/categories.js';
import { newId } from '../db/helpers.js';
import { requireSomeoneElse } from '../http/access.js';
import { conflict, found, requireStep } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { lockMember } from '../rewards/members.js';

export const allApplications = (db) => db.selectFrom('sellerApplications').selectAll();

export const readApplication = async (db, id) =>
  found(await allApplications(db).where('id', '=', id).executeTakeFirst(), 'application');

export async function submitApplication(trx, { userId, now }, form) {
  await requireCategories(trx, form.categories);
  const application = await trx
    .insertInto('sellerApplications')
    .values({ ...form, userId, id: newId(), status: 'new', createdAt: now, updatedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!application) throw conflict('application_open', 'An application is under review already.');
  return application;
}

export async function decideApplication(trx, clock, staff, id, { status, note }) {
  const { userId } = await readApplication(trx, id);
  requireSomeoneElse(staff, userId);
  const { now } = await lockMember(trx, clock, userId);
  const { company, status: current } = await readApplication(trx, id);
  requireStep(APPLICATION_STEPS, current, status);
  await trx
    .updateTable('sellerApplications')
    .set({ status, staffNote: note ?? null, updatedAt: now })
    .where('id', '=', id)
    .execute();
  const facts = { applicationId: id, company };
  await notify(trx, [{ userId, code: `application_${status}`, facts, createdAt: now }]);
}

/** An accepted company stays, without its contact, because products name it as their seller. */
export async function eraseApplications(trx, userId) {
  await trx
    .deleteFrom('sellerApplications')
    .where('userId', '=', userId)
    .where('status', '<>', 'accepted')
    .execute();
  await trx
    .updateTable('sellerApplications')
    .set({ contact: null, staffNote: null })
    .where('userId', '=', userId)
    .execute();
}
