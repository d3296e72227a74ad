// Searches that found nothing, counted by their words and tied to nobody.
import { sql } from 'kysely';
import { daysAfter } from '../../../rules/time.js';
import { plain } from '../../../rules/typed.js';
import { search } from './search.js';

const KEPT_DAYS = 90;
const MAX_KEPT = 5_000;
const MAX_LISTED = 50;
// An email address or a phone number, pasted in the wrong box.
const PERSONAL = /@|(?:\d[ -]?){7}/;

export async function countMiss(db, text, today) {
  const query = plain(text).toLowerCase().replace(/\s+/g, ' ').slice(0, 80).toWellFormed();
  if (PERSONAL.test(query)) return;
  await db
    .insertInto('searchMisses')
    .values({ query, searches: 1, lastOn: today })
    .onConflict((clash) =>
      clash
        .column('query')
        .doUpdateSet({ searches: sql`search_misses.searches + 1`, lastOn: today }),
    )
    .execute();
}

const mostFrequent = (db) =>
  db
    .selectFrom('searchMisses')
    .orderBy('searches', 'desc')
    .orderBy('lastOn', 'desc')
    .orderBy('query');

/** The most frequent, less those that a new product or synonym has since answered. */
export async function listMisses(db) {
  const listed = [];
  for (const miss of await mostFrequent(db)
    .selectAll()
    .limit(2 * MAX_LISTED)
    .execute()) {
    if (listed.length < MAX_LISTED && (await search(db, miss.query, () => [])).isMiss)
      listed.push(miss);
  }
  return listed;
}

export const forgetOldMisses = ({ db, clock }) =>
  db
    .deleteFrom('searchMisses')
    .where((miss) =>
      miss('lastOn', '<', daysAfter(clock.now(), -KEPT_DAYS)).or(
        'query',
        'in',
        mostFrequent(db).select('query').offset(MAX_KEPT),
      ),
    )
    .execute();
