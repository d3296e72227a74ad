// Invoices and credit notes are written under their shopper's lock, and are never updated.
import { sql } from 'kysely';
import {
  creditNoteNumber,
  creditNoteVat,
  documentFigures,
  invoiceNumber,
  vatIn,
} from '../../rules/invoices.js';
import { sum } from '../../rules/money.js';
import { remainderOf } from '../../rules/returns.js';
import { json } from '../db/helpers.js';
import { readSettings } from '../settings/settings.js';

const rowsOf = (db, table, orderId) =>
  db.selectFrom(table).selectAll().where('orderId', '=', orderId).orderBy('seq').execute();

/** An order's invoice with its credit notes, or null. */
export async function readInvoice(db, orderId) {
  const [invoice] = await rowsOf(db, 'invoices', orderId);
  if (!invoice) return null;
  const creditNotes = await rowsOf(db, 'creditNotes', orderId);
  return {
    ...invoice,
    number: invoiceNumber(invoice.seq),
    creditNotes: creditNotes.map((note) => ({ ...note, number: creditNoteNumber(note.seq) })),
  };
}

const insertDocument = (trx, table, { userId, id: orderId }, { items, ...fields }) =>
  trx
    .insertInto(table)
    .values({ userId, orderId, items: json(items), ...fields })
    .execute();

/** Invoices what is left of an order, once. A shop with no tax number charges no VAT. */
export async function issueInvoice(trx, orderId, issuedAt) {
  const order = await trx
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .where('invoiceable', '=', true)
    .where(sql`not exists (select from invoices where order_id = orders.id)`)
    .executeTakeFirst();
  if (!order) return;
  const remainder = remainderOf(order, await rowsOf(trx, 'returnRequests', orderId));
  const { legalName, legalNameAr, legalAddress, legalAddressAr, trn } = await readSettings(trx);
  const figures = documentFigures(order, remainder);
  const vatAed = trn ? vatIn(figures.totalAed) : 0;
  const seller = { legalName, legalNameAr, legalAddress, legalAddressAr, trn };
  await insertDocument(trx, 'invoices', order, { ...seller, ...figures, vatAed, issuedAt });
}

/** Credits a refunded request, or the remainder of a cancelled order, if the order has an invoice. */
export async function issueCreditNote(trx, order, refund, issuedAt) {
  const invoice = await readInvoice(trx, order.id);
  if (!invoice) return;
  const figures = documentFigures(order, refund);
  const credited = sum(invoice.creditNotes.map(({ totalAed }) => totalAed));
  const vatAed = invoice.trn ? creditNoteVat(credited, figures.totalAed) : 0;
  const note = { ...figures, returnId: refund.id, vatAed, issuedAt };
  await insertDocument(trx, 'creditNotes', order, note);
}
