import { found } from '../http/errors.js';
import { readOrder } from '../orders/records.js';
import { orderView } from '../orders/views.js';
import { entriesOf } from '../rewards/ledger.js';
import { readMember } from '../rewards/members.js';

/** An entry with the order behind it and the entries that it corrects or is corrected by. */
export async function describeEntry(services, userId, entryId) {
  await readMember(services, userId);
  const entries = entriesOf(services.db, userId);
  const entry = found(await entries.where('id', '=', entryId).executeTakeFirst(), 'entry');
  const { orderId, reversesId } = entry;
  const family = orderId
    ? entries.where('orderId', '=', orderId)
    : entries.where(reversesId ? 'id' : 'reversesId', '=', reversesId ?? entryId);
  const related = (await family.execute())
    .filter(({ id }) => id !== entryId)
    .sort((a, b) => a.seq - b.seq);
  return {
    ...entry,
    related,
    order: orderId && orderView(await readOrder(services.db, orderId, userId)),
  };
}
