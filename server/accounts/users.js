import { randomInt } from 'node:crypto';
import { anyRow, newId } from '../db/helpers.js';
import { keyedDigest } from '../digest.js';
import { found } from '../http/errors.js';
import { isWelcomeUsed } from '../orders/cart.js';
import { enrolMember, readMember } from '../rewards/members.js';
import { openWallet } from '../wallet/wallet.js';
import { resumeRestrictions } from './restrictions.js';

// Without the characters that are misread for one another.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const newReferralCode = () =>
  Array.from({ length: 8 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

const phoneHashOf = (config, phone) => keyedDigest(config.secret, `retired ${phone}`);

export const isRetiredPhone = (db, config, phone) =>
  anyRow(db.selectFrom('retiredPhones').where('phoneHash', '=', phoneHashOf(config, phone)));

export const retirePhone = (trx, config, phone) =>
  trx
    .insertInto('retiredPhones')
    .values({ phoneHash: phoneHashOf(config, phone) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** `identity` is {id}, {phone} or {provedEmail}. */
export const findUser = (db, identity) =>
  db
    .selectFrom('users')
    .selectAll()
    .where(({ and }) => and(identity))
    .executeTakeFirst();

export const updateUser = (trx, id, changes) =>
  trx
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst()
    .then((user) => found(user, 'account'));

/** Makes an account with no bonuses, and returns it as a locked shopper. */
export async function createUser(trx, { clock, config }, identity, locale = 'en') {
  const id = newId();
  const createdAt = clock.now();
  const phoneReused =
    Boolean(identity.phone) && (await isRetiredPhone(trx, config, identity.phone));
  await trx
    .insertInto('users')
    .values({
      id,
      ...identity,
      email: identity.provedEmail,
      locale,
      referralCode: newReferralCode(),
      phoneReused,
      createdAt,
    })
    .execute();
  await openWallet(trx, id);
  const member = await enrolMember(trx, id, createdAt);
  if (phoneReused) await resumeRestrictions(trx, config, member, identity.phone);
  return member;
}

/** The User record of the API. */
export async function describeUser(services, userId) {
  const { db } = services;
  const { tier, lifetimePoints } = await readMember(services, userId);
  const user = await db
    .selectFrom('users')
    .leftJoin('referrals', 'referrals.userId', 'users.id')
    .selectAll('users')
    .select('referrerId as referredBy')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  const firstOrderUsed = await isWelcomeUsed(db, userId);
  return {
    ...user,
    authId: user.id,
    phoneVerified: Boolean(user.phone),
    tier,
    lifetimePoints,
    firstOrderUsed,
  };
}

export const findOrCreateUser = async (trx, services, phone) =>
  (await findUser(trx, { phone })) ??
  findUser(trx, { id: (await createUser(trx, services, { phone })).userId });

/** For the operator's command. A number with no account yet gets one. */
export const setStaffRole = (services, phone, isStaff) =>
  services.db.transaction().execute(async (trx) => {
    const user = await findOrCreateUser(trx, services, phone);
    if (!isStaff && user.role !== 'staff') throw new Error(`${phone} is not a staff account.`);
    if (user.reviewCodeHash) throw new Error(`${phone} is the account of the stores' reviewers.`);
    await updateUser(trx, user.id, { role: isStaff ? 'staff' : 'shopper' });
  });
