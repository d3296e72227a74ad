import { PROFILE_FIELDS } from '../../rules/points.js';
import { dubaiDay } from '../../rules/time.js';
import { againstRule, conflict } from '../http/errors.js';
import { requireFreshEdit } from '../http/stale-edits.js';
import { awardOnce } from '../rewards/bonuses.js';
import { findUser, updateUser } from './users.js';

export async function awardIfProfileComplete(trx, member, user) {
  if (PROFILE_FIELDS.every((field) => user[field])) await awardOnce(trx, member, ['profile']);
}

export async function setProvedEmail(trx, member, email) {
  const owner = await findUser(trx, { provedEmail: email });
  if (owner && owner.id !== member.userId)
    throw conflict('email_taken', 'This address signs in to another account.');
  const user = await updateUser(trx, member.userId, { email, provedEmail: email });
  await awardIfProfileComplete(trx, member, user);
}

export async function removeSignInEmail(trx, userId) {
  const { phone } = await updateUser(trx, userId, { provedEmail: null });
  const code = 'email_needed';
  if (!phone)
    throw againstRule(code, 'Nothing else signs in to this account.', [{ field: 'email', code }]);
}

export async function changeProfile(trx, member, edit) {
  const changes = requireFreshEdit(await findUser(trx, { id: member.userId }), edit);
  if (changes.birthday > dubaiDay(member.now)) {
    const code = 'birthday_in_future';
    throw againstRule(code, 'A birthday cannot be in the future.', [{ field: 'birthday', code }]);
  }
  if (Object.keys(changes).length === 0) return;
  if (changes.email === null) await removeSignInEmail(trx, member.userId);
  await awardIfProfileComplete(trx, member, await updateUser(trx, member.userId, changes));
}

export async function setFollowing(trx, member, following) {
  await updateUser(trx, member.userId, { following });
  if (following) await awardOnce(trx, member, ['follow']);
}
