// The app stores' reviewers cannot receive a text message, so one account can have a standing code.
import { codeHashOf, randomCode } from './codes.js';
import { signOutDevices } from './sessions.js';
import { findOrCreateUser, updateUser } from './users.js';

async function endAccess(trx) {
  const reviewer = await trx
    .selectFrom('users')
    .select(['id', 'phone', 'reviewCodeHash'])
    .where('reviewCodeHash', 'is not', null)
    .executeTakeFirst();
  if (!reviewer) return undefined;
  await updateUser(trx, reviewer.id, { reviewCodeHash: null });
  await trx.deleteFrom('signInCodes').where('codeHash', '=', reviewer.reviewCodeHash).execute();
  await signOutDevices(trx, reviewer.id);
  return reviewer.phone;
}

/** Gives the number whose code and sessions it ended, if there was one. */
export const removeReviewer = ({ db }) => db.transaction().execute(endAccess);

/** Gives the new code, which replaces any earlier one. */
export const addReviewer = (services, phone) =>
  services.db.transaction().execute(async (trx) => {
    const user = await findOrCreateUser(trx, services, phone);
    if (user.role === 'staff') throw new Error(`${phone} is staff, and cannot have a fixed code.`);
    await endAccess(trx);
    const code = randomCode();
    await updateUser(trx, user.id, { reviewCodeHash: codeHashOf(services.config, phone, code) });
    return code;
  });
