import { countsTowardTier } from '../../rules/points.js';
import { outranks, tierFor } from '../../rules/tiers.js';
import { dubaiMonth } from '../../rules/time.js';
import { fromExcluded, insertRows, newId } from '../db/helpers.js';
import { params, prepared } from '../db/prepared.js';
import { notify } from '../notifications/notify.js';

const ACCOUNT_TOTALS = ['tier', 'lifetimePoints', 'clearedPoints', 'pendingPoints', 'nextClearsAt'];

const totalsOf = (member) =>
  Object.fromEntries(['userId', ...ACCOUNT_TOTALS].map((column) => [column, member[column]]));

const replaceTotals = (conflict) =>
  conflict.column('userId').doUpdateSet(fromExcluded(ACCOUNT_TOTALS));

const saveOne = prepared((db) =>
  db
    .insertInto('rewardAccounts')
    .values(params(['userId', ...ACCOUNT_TOTALS]))
    .onConflict(replaceTotals),
);

/** Writes the running totals of locked shoppers. The upsert is one indexed statement for many. */
export const saveMembers = (trx, members) =>
  members.length === 1
    ? saveOne(trx, totalsOf(members[0]))
    : insertRows(trx, 'rewardAccounts', members.map(totalsOf), replaceTotals);

/** Gathers all that follows from entries clearing, for one shopper or many, and saves it at once. */
export class Journal {
  #months = new Map();
  #tierChanges = [];
  #messages = [];

  /** Counts an entry as cleared at its `clearsAt`. This is the only way that a tier changes. */
  clear(member, entry) {
    member.clearedPoints += entry.points;
    if (!countsTowardTier(entry.type)) return;
    member.lifetimePoints += entry.points;
    this.#addToMonth(member.userId, entry);
    const tier = tierFor(member.lifetimePoints);
    if (tier !== member.tier) this.#changeTier(member, tier, entry);
  }

  /** Tells the shopper about an entry, as of the moment that it cleared. */
  announce(code, entry, facts) {
    const { userId, id: entryId, clearsAt: createdAt } = entry;
    this.#messages.push({ userId, code, facts, entryId, createdAt });
  }

  async save(trx, members) {
    await saveMembers(trx, members);
    await insertRows(trx, 'pointMonths', [...this.#months.values()], (conflict) =>
      conflict.columns(['userId', 'month']).doUpdateSet((month) => ({
        points: month('pointMonths.points', '+', month.ref('excluded.points')),
      })),
    );
    await insertRows(trx, 'tierChanges', this.#tierChanges);
    const closed = new Set(members.filter((one) => one.closed).map(({ userId }) => userId));
    await notify(
      trx,
      this.#messages.filter(({ userId }) => !closed.has(userId)),
    );
  }

  #addToMonth(userId, { points, clearsAt }) {
    const month = dubaiMonth(clearsAt);
    const key = `${userId} ${month}`;
    this.#months.set(key, { userId, month, points: points + (this.#months.get(key)?.points ?? 0) });
  }

  #changeTier(member, tier, entry) {
    this.#tierChanges.push({
      userId: member.userId,
      id: newId(),
      fromTier: member.tier,
      toTier: tier,
      cause: entry.type,
      entryId: entry.id,
      lifetimePoints: member.lifetimePoints,
      createdAt: entry.clearsAt,
    });
    this.announce(outranks(tier, member.tier) ? 'tier_rose' : 'tier_dropped', entry, { tier });
    member.tier = tier;
  }
}
