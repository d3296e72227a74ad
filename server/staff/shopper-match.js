import { sql } from 'kysely';
import { compact, plain, readPhone } from '../../rules/typed.js';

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

/**
 * The accounts that `q` names, or all with no `q`. It is a phone or its last digits, an email
 * address, a referral code, or the start of any words of a name.
 */
export const shoppersMatching = (db, q) =>
  db
    .selectFrom('users')
    .where('deletedAt', 'is', null)
    .$if(Boolean(q), (users) => users.where(matches(q)));
