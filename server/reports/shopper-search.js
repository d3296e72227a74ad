import { sql } from 'kysely';
import { compact, plain, readPhone } from '../../rules/typed.js';
import { opaqueParam, literal } from '../db/helpers.js';
import { PAGE_SIZE, asPage, pageOf } from '../db/paging.js';

// As the index has it. The database folds both sides, as its locale may leave some letters alone.
const folded = (name) => sql`lower(${name}) collate "C"`;
const NAME = folded(sql`name`);

/** In the order of the alphabet, which the index has, however many names start alike. */
async function byName(shoppers, start, cursor) {
  const first = folded(opaqueParam(start, 'text'));
  const last = cursor && sql`(select ${NAME} from users where seq = ${cursor})`;
  const rows = await shoppers
    .where(sql`(${NAME}, seq) > (greatest(${first}, ${last ?? first}), ${cursor ?? 0}::bigint)`)
    .where(NAME, '<', sql`${first} || chr(1114111)`)
    .orderBy(NAME)
    .orderBy('seq')
    .limit(literal(PAGE_SIZE + 1))
    .execute();
  return asPage(rows);
}

/** A page of accounts. `q` is a phone, an email address, a referral code or the start of a name. */
export async function findShoppers(db, { q, ...page }) {
  const shoppers = db
    .selectFrom('users')
    .selectAll()
    .select('id as userId')
    .where('deletedAt', 'is', null);
  if (!q) return pageOf(shoppers, page);

  const { value: phone } = readPhone(q);
  if (phone) return pageOf(shoppers.where('phone', '=', phone), page);
  if (q.includes('@')) {
    const email = plain(q).toLowerCase();
    return pageOf(
      shoppers.where(({ or }) => or({ email, provedEmail: email })),
      page,
    );
  }
  const coded = await pageOf(shoppers.where('referralCode', '=', compact(q)), page);
  return coded.items.length > 0 ? coded : byName(shoppers, plain(q), page.cursor);
}
