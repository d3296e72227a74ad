import { inLedgerOrder } from '../../rules/standing.js';
import { anyOf, literal } from '../db/helpers.js';
import { Journal } from './journal.js';
import { hasStarted, withStartDates } from './terms.js';

const hasDueEntries = ({ nextClearsAt, now }) => nextClearsAt != null && nextClearsAt <= now;

const startedTerms = ({ comingTerms, now }) =>
  comingTerms.filter((terms) => hasStarted(terms, now));

export const isDue = (member) => hasDueEntries(member) || startedTerms(member).length > 0;

/** An account as it was last settled: under the terms that it names. */
export function asMember({ timeline, termsId, ...account }, now) {
  const at = timeline.findIndex(({ id }) => id === termsId);
  const [terms, ...comingTerms] = withStartDates(timeline.slice(at));
  return { ...account, now, terms, comingTerms };
}

export async function refreshNextClearing(trx, members) {
  const soonest = await trx
    .selectFrom('pointEntries')
    .where('status', '=', literal('pending'))
    .select(({ fn }) => ['userId', fn.min('clearsAt').as('clearsAt')])
    .where('userId', '=', anyOf(members.map(({ userId }) => userId)))
    .groupBy('userId')
    .execute();
  const byUser = new Map(soonest.map(({ userId, clearsAt }) => [userId, clearsAt]));
  for (const member of members) member.nextClearsAt = byUser.get(member.userId) ?? null;
}

async function clearDueEntries(trx, members, now) {
  if (members.length === 0) return [];
  const entries = await trx
    .updateTable('pointEntries')
    .set({ status: 'cleared' })
    .where('userId', '=', anyOf(members.map(({ userId }) => userId)))
    .where('status', '=', literal('pending'))
    .where('clearsAt', '<=', now)
    .returning(['userId', 'id', 'seq', 'type', 'points', 'clearsAt'])
    .execute();
  await refreshNextClearing(trx, members);
  return entries;
}

/** The one way to clear: writes, reads that find something due and the periodic job all end here. */
export async function settle(trx, lockedAccounts, clock) {
  const now = clock.now();
  const members = lockedAccounts.map((account) => asMember(account, now));
  const due = members.filter(isDue);
  if (due.length === 0) return members;

  const cleared = await clearDueEntries(trx, due.filter(hasDueEntries), now);
  const journal = new Journal();
  for (const member of due) {
    const own = cleared.filter(({ userId }) => userId === member.userId);
    for (const { entry, terms } of inLedgerOrder(own, startedTerms(member))) {
      if (entry) journal.clearPending(member, entry);
      else journal.startTerms(member, terms);
    }
  }
  await journal.save(trx, due);
  return members;
}
