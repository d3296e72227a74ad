import { PROFILE_FIELDS } from '../../rules/points.js';
import { dubaiDay } from '../../rules/time.js';
import { againstRule } from '../http/errors.js';
import { awardOnce } from '../rewards/bonuses.js';
import { updateUser } from './users.js';

export async function awardIfProfileComplete(trx, shopper, user) {
  if (PROFILE_FIELDS.every((field) => user[field])) await awardOnce(trx, shopper, ['profile']);
}

export async function changeProfile(trx, shopper, changes) {
  if (changes.birthday > dubaiDay(shopper.now)) {
    const code = 'birthday_in_future';
    throw againstRule(code, 'A birthday cannot be in the future.', [{ field: 'birthday', code }]);
  }
  if (Object.keys(changes).length === 0) return;
  await awardIfProfileComplete(trx, shopper, await updateUser(trx, shopper.userId, changes));
}

export async function setFollowing(trx, shopper, following) {
  await updateUser(trx, shopper.userId, { following });
  if (following) await awardOnce(trx, shopper, ['follow']);
}
