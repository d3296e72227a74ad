import { againstRule, changed } from '../http/errors.js';
import { awardOnce, reverseOneOffBonuses } from '../rewards/bonuses.js';
import { enterReferralCode, referNewcomer } from '../rewards/referrals.js';
import { lockShopper } from '../rewards/shoppers.js';
import { isLaunchPeriod } from '../shop/settings.js';
import { withProof } from './codes.js';
import { awardIfProfileComplete } from './profile.js';
import { startSession } from './sessions.js';
import { createUser, describeUser, findUser, isRetiredPhone, updateUser } from './users.js';

async function signUp(trx, shop, identity, { referralCode, locale, afterLaunch }) {
  const shopper = await createUser(trx, shop, identity, locale);
  if (referralCode) await referNewcomer(trx, shopper, referralCode);
  const inLaunch = !afterLaunch && (await isLaunchPeriod(trx, shopper.now));
  await awardOnce(
    trx,
    shopper,
    [inLaunch && 'signup', 'install', identity.phone && 'phone'].filter(Boolean),
  );
  return shopper.userId;
}

/** Signs in, or up, whoever proves `identity`: {phone} or {provedEmail}. */
export async function signIn(shop, identity, form) {
  const recipient = identity.phone ?? identity.provedEmail;
  const { userId, token } = await withProof(shop, recipient, form.code, async (trx) => {
    const user = await findUser(trx, identity);
    if (user && form.referralCode)
      await enterReferralCode(trx, shop.clock, user.id, form.referralCode);
    if (user) await lockShopper(trx, shop.clock, user.id);
    const id = user?.id ?? (await signUp(trx, shop, identity, form));
    return { userId: id, token: await startSession(trx, shop.clock, id) };
  });
  return { token, user: await describeUser(shop, userId) };
}

export const provePhone = (shop, userId, { phone, code }) =>
  withProof(shop, phone, code, async (trx) => {
    const shopper = await lockShopper(trx, shop.clock, userId);
    const owner = await findUser(trx, { phone });
    if (owner?.id === userId) return;
    if (owner)
      throw changed('phone_taken', 'This number has an account. Sign in to it with the same code.');
    // A freed number could sign up again for a second set of bonuses.
    if ((await findUser(trx, { id: userId })).phone)
      throw againstRule('phone_already_set', 'This account has a phone number.');
    const phoneReused = await isRetiredPhone(trx, shop.config, phone);
    await updateUser(trx, userId, { phone, phoneReused });
    await (phoneReused ? reverseOneOffBonuses(trx, shopper) : awardOnce(trx, shopper, ['phone']));
  });

export const proveEmail = (shop, userId, { email, code }) =>
  withProof(shop, email, code, async (trx) => {
    const shopper = await lockShopper(trx, shop.clock, userId);
    const owner = await findUser(trx, { provedEmail: email });
    if (owner && owner.id !== userId)
      throw changed('email_taken', 'This address signs in to another account.');
    await awardIfProfileComplete(
      trx,
      shopper,
      await updateUser(trx, userId, { email, provedEmail: email }),
    );
  });
