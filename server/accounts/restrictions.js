// What is held against a deleted account waits for its number, or deleting would be a way out of it.
import { keyedDigest } from '../digest.js';
import { readCashStanding, turnCashOff } from '../orders/cash.js';
import { suspend } from '../rewards/suspension.js';

// Staff's own reason is erased with the account.
const EARLIER_SUSPENSION = {
  reason: 'An earlier account with this number was suspended.',
  reasonAr: 'سبق إيقاف حساب مسجّل بهذا الرقم.',
};

const RESTRICTIONS = {
  suspended: {
    holds: (trx, { suspension }) => Boolean(suspension),
    impose: (trx, member) => suspend(trx, member, EARLIER_SUSPENSION),
  },
  cashOff: {
    holds: async (trx, { userId }) => !(await readCashStanding(trx, userId)).allowed,
    impose: (trx, { userId }) => turnCashOff(trx, userId),
  },
};

const hashOf = (config, name, phone) => keyedDigest(config.secret, `${name} ${phone}`);

/** For a closing account. Each restriction is kept as one more keyed hash of its retired number. */
export async function keepRestrictions(trx, config, member, phone) {
  for (const [name, { holds }] of Object.entries(RESTRICTIONS)) {
    if (!(await holds(trx, member))) continue;
    await trx
      .insertInto('retiredPhones')
      .values({ phoneHash: hashOf(config, name, phone) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Moves a retired number's restrictions to the account that takes it, where staff can end them. */
export async function resumeRestrictions(trx, config, member, phone) {
  for (const [name, { impose }] of Object.entries(RESTRICTIONS)) {
    const { numDeletedRows } = await trx
      .deleteFrom('retiredPhones')
      .where('phoneHash', '=', hashOf(config, name, phone))
      .executeTakeFirst();
    if (numDeletedRows > 0) await impose(trx, member);
  }
}
