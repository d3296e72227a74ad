import { countsTowardTier } from '../../rules/points.js';
import { afterEarning, afterTermsStart } from '../../rules/standing.js';
import { outranks } from '../../rules/tiers.js';
import { dubaiMonth } from '../../rules/time.js';
import { fromExcluded, insertRows, newId } from '../db/helpers.js';
import { notify } from '../notifications/notify.js';

const ACCOUNT_TOTALS = [
  'tier',
  'lifetimePoints',
  'clearedPoints',
  'pendingPoints',
  'nextClearsAt',
  'keptThresholds',
  'termsId',
];

const totalsOf = (member) => ({
  ...Object.fromEntries(['userId', ...ACCOUNT_TOTALS].map((column) => [column, member[column]])),
  termsId: member.terms.id,
});

const replaceTotals = (conflict) =>
  conflict.column('userId').doUpdateSet(fromExcluded(ACCOUNT_TOTALS));

/** Writes the running totals of locked shoppers. The upsert is one indexed statement for many. */
export const saveMembers = (trx, members) =>
  insertRows(trx, 'rewardAccounts', members.map(totalsOf), replaceTotals);

/** Gathers all that follows from entries clearing and terms starting, for one shopper or many, and saves it at once. */
export class Journal {
  #months = new Map();
  #tierChanges = [];
  #messages = [];

  /** Counts an entry as cleared at its `clearsAt`. */
  clear(member, entry) {
    member.clearedPoints += entry.points;
    if (!countsTowardTier(entry.type)) return;
    this.#addToMonth(member.userId, entry);
    this.#move(member, afterEarning(member, entry.points), {
      cause: entry.type,
      entryId: entry.id,
      createdAt: entry.clearsAt,
    });
  }

  clearPending(member, entry) {
    member.pendingPoints -= entry.points;
    this.announce('points_cleared', entry, { points: entry.points });
    this.clear(member, entry);
  }

  startTerms(member, terms) {
    member.comingTerms = member.comingTerms.filter(({ id }) => id !== terms.id);
    this.#move(member, afterTermsStart(member, terms), {
      cause: 'terms',
      termsId: terms.id,
      createdAt: terms.startsAt,
    });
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

  /** The only way that a tier changes. */
  #move(member, standing, cause) {
    const { userId, tier: fromTier } = member;
    const { tier, lifetimePoints } = Object.assign(member, standing);
    if (tier === fromTier) return;
    this.#tierChanges.push({
      userId,
      id: newId(),
      fromTier,
      toTier: tier,
      lifetimePoints,
      ...cause,
    });
    const code = outranks(tier, fromTier) ? 'tier_rose' : 'tier_dropped';
    const { entryId, createdAt } = cause;
    this.#messages.push({ userId, code, facts: { tier }, entryId, createdAt });
  }
}
