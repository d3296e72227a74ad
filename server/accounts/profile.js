import { PROFILE_FIELDS } from '../../rules/points.js';
import { dubaiDay } from '../../rules/time.js';
import { againstRule } from '../http/errors.js';
import { awardOnce } from '../rewards/bonuses.js';
import { updateUser } from './users.js';

export async function awardIfProfileComplete(trx, member, user) {
  if (PROFILE_FIELDS.every((field) => user[field])) await awardOnce(trx, member, ['profile']);
}

export async function changeProfile(trx, member, changes) {
  if (changes.birthday > dubaiDay(member.now)) {
    const code = 'birthday_in_future';
    throw againstRule(code, 'A birthday cannot be in the future.', [{ field: 'birthday', code }]);
  }
  if (Object.keys(changes).length === 0) return;
  await awardIfProfileComplete(trx, member, await updateUser(trx, member.userId, changes));
}

export async function setFollowing(trx, member, following) {
  await updateUser(trx, member.userId, { following });
  if (following) await awardOnce(trx, member, ['follow']);
}
