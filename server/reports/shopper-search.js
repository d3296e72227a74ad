import { sql } from 'kysely';
import { compact, plain, readPhone } from '../../rules/typed.js';
import { pageOf } from '../db/paging.js';

const LAST_DIGITS = /^\d{3,9}$/;

// Written as in its index.
const NAME_WORDS = sql`array_to_tsvector(array_remove(string_to_array(lower(name), ' '), ''))`;

const asPrefix = (word) => `'${word.replace(/['\\]/g, '$&$&')}':*`;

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

/** A page of accounts, newest first. The route's schema says what `q` may be. */
export function findShoppers(db, { q, ...page }) {
  const shoppers = db
    .selectFrom('users')
    .selectAll()
    .select('id as userId')
    .where('deletedAt', 'is', null);
  return pageOf(q ? shoppers.where(matches(q)) : shoppers, page);
}
