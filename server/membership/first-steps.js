import { ONE_OFF_BONUSES } from '../../rules/points.js';
import { probeEach } from '../db/helpers.js';
import { isWelcomeUsed } from '../orders/cart.js';
import { entriesOf } from '../rewards/ledger.js';

const accountFacts = (db, userId) =>
  db
    .selectFrom('users')
    .select(({ exists, selectFrom }) => [
      'phone',
      'phoneReused',
      exists(selectFrom('reviews').select('reviews.id').where('userId', '=', userId)).as(
        'reviewed',
      ),
      exists(
        selectFrom('referrals')
          .select('referrals.id')
          .where('referrerId', '=', userId)
          .where('status', '=', 'awarded'),
      ).as('referred'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

/** The one-off `bonuses` received, and the `steps` that earn something, done or not. */
export async function firstSteps(db, { userId, terms }) {
  const [account, welcomeUsed, bonuses] = await Promise.all([
    accountFacts(db, userId),
    isWelcomeUsed(db, userId),
    probeEach(db, ONE_OFF_BONUSES, 'text', (key) =>
      entriesOf(db, userId).where('onceKey', '=', key),
    )
      .orderBy('seq')
      .execute(),
  ]);
  const step = (key, done) => ({ key, done, points: terms.bonuses[key] ?? null });
  const received = (key) => bonuses.some(({ type }) => type === key);
  const welcomeGifts = [
    step('phone', Boolean(account.phone)),
    step('follow', received('follow')),
    step('profile', received('profile')),
    step('order', welcomeUsed),
  ];
  const steps = [
    ...(account.phoneReused ? [] : welcomeGifts),
    step('review', account.reviewed),
    step('referral', account.referred),
  ];
  // The phone stays a step with no bonus, since no order is taken without it.
  return { bonuses, steps: steps.filter(({ key, points }) => points !== 0 || key === 'phone') };
}
