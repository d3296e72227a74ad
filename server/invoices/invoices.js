// Invoices and credit notes are written under their shopper's lock, and are never updated.
import {
  creditNoteNumber,
  creditNoteVat,
  documentFigures,
  invoiceNumber,
  vatIn,
} from '../../rules/invoices.js';
import { sum } from '../../rules/money.js';
import { json } from '../db/helpers.js';
import { readSettings } from '../settings/settings.js';

/** An order's invoice with its credit notes, or null. */
export async function readInvoice(db, orderId) {
  const rowsOf = (table) =>
    db.selectFrom(table).selectAll().where('orderId', '=', orderId).orderBy('seq').execute();
  const [invoice] = await rowsOf('invoices');
  if (!invoice) return null;
  const creditNotes = await rowsOf('creditNotes');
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

/** Invoices what is left of an order (`remainderOf`). A shop with no tax number charges no VAT. */
export async function issueInvoice(trx, order, remainder, issuedAt) {
  if (!order.invoiceable) return;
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
