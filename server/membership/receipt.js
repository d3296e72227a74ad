import { found } from '../http/errors.js';
import { orderReply } from '../orders/replies.js';
import { readOrder } from '../orders/store.js';
import { entriesOf } from '../rewards/ledger.js';
import { readMember } from '../rewards/members.js';
import { readTerms } from '../rewards/terms.js';

const withdrawalOf = (db, id) =>
  db.selectFrom('withdrawals').select('status').where('id', '=', id).executeTakeFirst();

/** An entry with its terms, what caused it, and the entries that it corrects or is corrected by. */
export async function describeEntry(services, userId, entryId) {
  await readMember(services, userId);
  const entries = entriesOf(services.db, userId);
  const entry = found(await entries.where('id', '=', entryId).executeTakeFirst(), 'entry');
  const { orderId, reversesId } = entry;
  const { withdrawalId } = entry.facts;
  const family = orderId
    ? entries.where('orderId', '=', orderId)
    : entries.where(reversesId ? 'id' : 'reversesId', '=', reversesId ?? entryId);
  const related = (await family.execute())
    .filter(({ id }) => id !== entryId)
    .sort((a, b) => a.seq - b.seq);
  return {
    ...entry,
    related,
    terms: await readTerms(services.db, entry.termsId),
    withdrawal: withdrawalId ? await withdrawalOf(services.db, withdrawalId) : null,
    order: orderId && orderReply(await readOrder(services.db, orderId, userId)),
  };
}
