import { sql } from 'kysely';
import { compact, plain, readPhone } from '../../rules/typed.js';
import { firstRows, pageOf } from '../db/paging.js';

const ACCOUNTS_WALKED = 500;
const LAST_DIGITS = /^\d{3,9}$/;

// Written as in its index.
const NAME_WORDS = sql`array_to_tsvector(array_remove(string_to_array(lower(name), ' '), ''))`;

const asPrefix = (word) => `'${word.replace(/['\\]/g, '$&$&')}':*`;

/** `q` is a phone or its last digits, an email address, a referral code, or the start of any words of a name. */
function matches(q) {
  const { value: phone } = readPhone(q);
  if (phone) return sql`phone = ${phone}`;
  const [text, code] = [plain(q), compact(q)];
  if (text.includes('@')) return sql`${text.toLowerCase()} in (email, proved_email)`;
  const words = text.split(/\s+/).map(asPrefix).join(' & ');
  const byName = sql`${NAME_WORDS} @@ lower(${words})::tsquery`;
  const byDigits = sql`reverse(phone) like ${`${[...code].reverse().join('')}%`}`;
  return sql`(referral_code = ${code} or ${LAST_DIGITS.test(code) ? byDigits : byName})`;
}

/** The accounts among `users` that `q` names. */
const named = (db, q, users = 'users') =>
  db.selectFrom(users).selectAll().where('deletedAt', 'is', null).where(matches(q));

// Materialized, the matches come from their index: an order or a limit would tempt a walk of the table.
const allNamed = (db, q) =>
  db
    .with(
      (cte) => cte('found').materialized(),
      () => named(db, q),
    )
    .selectFrom('found');

export async function idsOfShoppers(db, q, limit) {
  return (await allNamed(db, q).select('id').limit(limit).execute()).map(({ id }) => id);
}

/** A page of the accounts that `q` names, or of all with no `q`. */
export async function pageOfShoppers(db, { q, cursor }) {
  const users = db.selectFrom('users').selectAll();
  if (!q) return pageOf(users.where('deletedAt', 'is', null), { cursor });
  // A common name fills the page from the next few accounts, and the index would give all who have it.
  const next = firstRows(users, { cursor, limit: ACCOUNTS_WALKED });
  const page = await pageOf(named(db, q, next.as('users')), {});
  return page.nextCursor ? page : pageOf(allNamed(db, q).selectAll(), { cursor });
}
