import { isLaunchOpen, welcomeBonuses } from '../../rules/welcome.js';
import { anyRow } from '../db/helpers.js';
import { ApiError } from '../http/errors.js';
import { awardOnce } from '../rewards/bonuses.js';
import { lockMember } from '../rewards/members.js';
import { enterReferralCode, hasOrdered, referNewcomer } from '../rewards/referrals.js';
import { readSettings } from '../settings/settings.js';
import { withProof } from './codes.js';
import { rememberDevice } from './devices.js';
import { startSession } from './sessions.js';
import { createUser, describeUser, findUser } from './users.js';

async function signUp(trx, services, identity, { referralCode, locale, afterLaunch }) {
  const member = await createUser(trx, services, identity, locale);
  if (referralCode) await referNewcomer(trx, member, referralCode);
  const inLaunch = !afterLaunch && isLaunchOpen(await readSettings(trx), member.now);
  await awardOnce(trx, member, welcomeBonuses({ inLaunch, byPhone: Boolean(identity.phone) }));
  return { userId: member.userId };
}

const isPastReferral = async (trx, userId) =>
  (await hasOrdered(trx, userId)) ||
  anyRow(trx.selectFrom('referrals').where('userId', '=', userId));

/** A referral code that came along holds up the sign-in only if correcting it could still help. */
async function signBackIn(trx, clock, userId, { referralCode, skipRefusedReferral }) {
  let referralRefusal;
  try {
    if (referralCode) await enterReferralCode(trx, clock, userId, referralCode);
  } catch (error) {
    const isRefusal = error instanceof ApiError && error.code.startsWith('referral_');
    if (!isRefusal || !(skipRefusedReferral || (await isPastReferral(trx, userId)))) throw error;
    referralRefusal = error.code;
  }
  await lockMember(trx, clock, userId);
  return { userId, referralRefusal };
}

/** Signs in, or up, whoever proves the request's `phone` or `email`. */
export async function signIn(services, request) {
  const { body } = request;
  const identity = body.phone ? { phone: body.phone } : { provedEmail: body.email };
  const { userId, ...session } = await withProof(services, request, async (trx) => {
    const user = await findUser(trx, identity);
    const arrival = await (user
      ? signBackIn(trx, services.clock, user.id, body)
      : signUp(trx, services, identity, body));
    await rememberDevice(trx, services, arrival.userId, request);
    return { ...arrival, token: await startSession(trx, services.clock, arrival.userId) };
  });
  return { ...session, user: await describeUser(services, userId) };
}
