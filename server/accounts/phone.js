import { ONE_OFF_BONUSES } from '../../rules/points.js';
import { anyOf, lockName } from '../db/helpers.js';
import { keyedDigest } from '../digest.js';
import { againstRule, conflict, forbidden } from '../http/errors.js';
import { awardOnce, reverseOneOffBonuses } from '../rewards/bonuses.js';
import { lockMember, lockMembers } from '../rewards/members.js';
import { deleteAccount } from './deletion.js';
import { awardIfProfileComplete } from './profile.js';
import { resumeRestrictions } from './restrictions.js';
import { moveSession, signOutDevices } from './sessions.js';
import { findUser, isRetiredPhone, retirePhone, updateUser } from './users.js';

async function oneOffPoints(trx, userId) {
  const entries = await trx
    .selectFrom('pointEntries')
    .select('points')
    .where('userId', '=', userId)
    .where('type', '=', anyOf(ONE_OFF_BONUSES))
    .where('id', 'not in', ({ selectFrom }) =>
      selectFrom('pointEntries')
        .select('reversesId')
        .where('userId', '=', userId)
        .where('reversesId', 'is not', null),
    )
    .execute();
  return entries.reduce((total, { points }) => total + points, 0);
}

async function addFirstPhone(trx, config, member, { phone, warnIfReused }) {
  const phoneReused = await isRetiredPhone(trx, config, phone);
  if (phoneReused && warnIfReused)
    throw conflict('phone_reused', 'This number has had the welcome gifts.', {
      pointsLost: await oneOffPoints(trx, member.userId),
    });
  await updateUser(trx, member.userId, { phone, phoneReused });
  await (phoneReused ? reverseOneOffBonuses(trx, member) : awardOnce(trx, member, ['phone']));
  if (phoneReused) await resumeRestrictions(trx, config, member, phone);
}

/** The old number is retired, or it could sign up again for a second set of gifts. */
async function replacePhone(trx, config, user, phone) {
  await retirePhone(trx, config, user.phone);
  await updateUser(trx, user.id, { phone, reviewCodeHash: null });
}

const phoneTaken = () => conflict('phone_taken', 'This number has an account.');

/** Gives the account a number that has just been proved: its first, or one in place of the last. */
export async function setProvedPhone(trx, config, member, form) {
  const owner = await findUser(trx, { phone: form.phone });
  if (owner?.id === member.userId) return;
  if (owner) throw phoneTaken();
  const user = await findUser(trx, { id: member.userId });
  await (user.phone
    ? replacePhone(trx, config, user, form.phone)
    : addFirstPhone(trx, config, member, form));
}

/** For staff. Whoever holds the lost phone is signed out. */
export async function moveLostPhone(trx, { clock, config }, userId, phone) {
  // The lock that a sign-up with this number takes.
  await lockName(trx, keyedDigest(config.secret, phone));
  await lockMember(trx, clock, userId);
  const user = await findUser(trx, { id: userId });
  // It would let one of them sign in as a colleague.
  if (user.role === 'staff') throw forbidden('staff_account', 'Staff cannot move a colleague.');
  if (!user.phone) throw againstRule('no_phone_to_move', 'This account has no number.');
  if (await findUser(trx, { phone })) throw phoneTaken();
  await replacePhone(trx, config, user, phone);
  await signOutDevices(trx, userId);
}

/**
 * Takes the sign-in email and the session of an account with no phone to the account of a proved
 * number, and deletes the first, which nothing could sign in to again. Bonuses never merge.
 */
export async function switchToPhoneAccount(trx, { clock, config }, { userId, token }, phone) {
  const target = await findUser(trx, { phone });
  if (target?.id === userId) return { userId };
  const members = target ? await lockMembers(trx, clock, [userId, target.id]) : [];
  const left = await findUser(trx, { id: userId });
  const joined = await findUser(trx, { phone });
  if (left.phone) throw againstRule('phone_already_set', 'This account has a phone number.');
  if (!target || joined?.id !== target.id || left.deletedAt)
    throw conflict('account_closed', 'One of the two accounts is gone.');
  await moveSession(trx, token, joined.id);
  await deleteAccount(trx, config, members[0]);
  const email = { email: left.provedEmail, provedEmail: left.provedEmail };
  await awardIfProfileComplete(trx, members[1], await updateUser(trx, joined.id, email));
  return { userId: joined.id };
}
