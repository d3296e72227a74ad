import { againstRule, conflict } from '../http/errors.js';
import { awardOnce, reverseOneOffBonuses } from '../rewards/bonuses.js';
import { enterReferralCode, referNewcomer } from '../rewards/referrals.js';
import { lockMember } from '../rewards/members.js';
import { isLaunchPeriod } from '../settings/settings.js';
import { withProof } from './codes.js';
import { awardIfProfileComplete } from './profile.js';
import { startSession } from './sessions.js';
import { createUser, describeUser, findUser, isRetiredPhone, updateUser } from './users.js';

async function signUp(trx, services, identity, { referralCode, locale, afterLaunch }) {
  const member = await createUser(trx, services, identity, locale);
  if (referralCode) await referNewcomer(trx, member, referralCode);
  const inLaunch = !afterLaunch && (await isLaunchPeriod(trx, member.now));
  await awardOnce(
    trx,
    member,
    [inLaunch && 'signup', 'install', identity.phone && 'phone'].filter(Boolean),
  );
  return member.userId;
}

/** Signs in, or up, whoever proves `identity`: {phone} or {provedEmail}. */
export async function signIn(services, identity, form) {
  const recipient = identity.phone ?? identity.provedEmail;
  const { userId, token } = await withProof(services, recipient, form.code, async (trx) => {
    const user = await findUser(trx, identity);
    if (user && form.referralCode)
      await enterReferralCode(trx, services.clock, user.id, form.referralCode);
    if (user) await lockMember(trx, services.clock, user.id);
    const id = user?.id ?? (await signUp(trx, services, identity, form));
    return { userId: id, token: await startSession(trx, services.clock, id) };
  });
  return { token, user: await describeUser(services, userId) };
}

export const provePhone = (services, userId, { phone, code }) =>
  withProof(services, phone, code, async (trx) => {
    const member = await lockMember(trx, services.clock, userId);
    const owner = await findUser(trx, { phone });
    if (owner?.id === userId) return;
    if (owner)
      throw conflict(
        'phone_taken',
        'This number has an account. Sign in to it with the same code.',
      );
    // A freed number could sign up again for a second set of bonuses.
    if ((await findUser(trx, { id: userId })).phone)
      throw againstRule('phone_already_set', 'This account has a phone number.');
    const phoneReused = await isRetiredPhone(trx, services.config, phone);
    await updateUser(trx, userId, { phone, phoneReused });
    await (phoneReused ? reverseOneOffBonuses(trx, member) : awardOnce(trx, member, ['phone']));
  });

export const proveEmail = (services, userId, { email, code }) =>
  withProof(services, email, code, async (trx) => {
    const member = await lockMember(trx, services.clock, userId);
    const owner = await findUser(trx, { provedEmail: email });
    if (owner && owner.id !== userId)
      throw conflict('email_taken', 'This address signs in to another account.');
    await awardIfProfileComplete(
      trx,
      member,
      await updateUser(trx, userId, { email, provedEmail: email }),
    );
  });
