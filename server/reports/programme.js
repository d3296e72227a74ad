import { sql } from 'kysely';
import { aed } from '../../rules/money.js';
import { pointsToAed } from '../../rules/points.js';
import { TIER_NAMES } from '../../rules/tiers.js';
import { literal } from '../db/helpers.js';
import { settleEveryone } from '../rewards/members.js';

/** One statement, so that points being converted meanwhile are counted once. */
export async function describeProgramme(services) {
  await settleEveryone(services);
  const total = (points) => sql`coalesce(sum(${points}), 0)::bigint`;
  const { pendingPoints, clearedPoints, walletsAed, ...members } = await services.db
    .selectFrom('rewardAccounts')
    .select(({ fn, selectFrom }) => [
      ...TIER_NAMES.map((tier) => fn.countAll().filterWhere('tier', '=', literal(tier)).as(tier)),
      total(sql`pending_points`).as('pendingPoints'),
      // A negative balance is not money that the shop can collect.
      total(sql`greatest(cleared_points, 0)`).as('clearedPoints'),
      // A deleted account's wallet is empty.
      selectFrom('wallets').select(fn.sum('balanceAed').as('aed')).as('walletsAed'),
    ])
    .where('closed', '=', literal(false))
    .executeTakeFirstOrThrow();
  return {
    tiers: TIER_NAMES.map((tier) => ({ tier, members: members[tier] })),
    pendingPoints,
    pendingAed: pointsToAed(pendingPoints),
    clearedPoints,
    clearedAed: pointsToAed(clearedPoints),
    walletsAed: aed(walletsAed ?? 0),
  };
}
