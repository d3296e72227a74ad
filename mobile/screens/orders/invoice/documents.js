// An invoice is in both languages at once, and the app loads only one, so its words are kept here.
import { VAT_PERCENT } from '../../../../rules/invoices.js';
import { Decimal, aed } from '../../../../rules/money.js';
import { dubaiDay } from '../../../../rules/time.js';

const both = (en, ar) => ({ en, ar });

export const LABELS = {
  invoice: both('Invoice', 'فاتورة'),
  taxInvoice: both('Tax Invoice', 'فاتورة ضريبية'),
  creditNote: both('Credit Note', 'إشعار دائن'),
  taxCreditNote: both('Tax Credit Note', 'إشعار دائن ضريبي'),
  number: both('Number', 'الرقم'),
  date: both('Date', 'التاريخ'),
  order: both('Order', 'الطلب'),
  credits: both('For invoice', 'عن الفاتورة'),
  trn: both('Tax registration number', 'رقم التسجيل الضريبي'),
  item: both('Item', 'الصنف'),
  qty: both('Qty', 'الكمية'),
  unitPrice: both('Unit price (AED)', 'سعر الوحدة (درهم)'),
  amount: both('Amount (AED)', 'المبلغ (درهم)'),
  subtotal: both('Subtotal', 'المجموع'),
  discount: both('Welcome discount', 'خصم الترحيب'),
  rounding: both('Rounding', 'فرق التقريب'),
  delivery: both('Delivery', 'التوصيل'),
  total: both('Total', 'الإجمالي'),
  credited: both('Total credited', 'إجمالي المبلغ الدائن'),
  vat: both(`VAT included (${VAT_PERCENT}%)`, `يشمل ضريبة القيمة المضافة (${VAT_PERCENT}%)`),
};

const ONE_FILS = '0.01';

const rows = (entries) =>
  entries.filter(([, value]) => value).map(([name, value]) => ({ name, value }));

function layOut(invoice, document) {
  const isNote = document !== invoice;
  const { trn } = invoice;
  const discount = new Decimal(document.welcomeDiscount);
  const titles = isNote ? ['creditNote', 'taxCreditNote'] : ['invoice', 'taxInvoice'];
  return {
    number: document.number,
    title: LABELS[titles[trn ? 1 : 0]],
    sellerName: both(invoice.legalName, invoice.legalNameAr),
    sellerAddress: both(invoice.legalAddress, invoice.legalAddressAr),
    facts: rows([
      ['trn', trn],
      ['number', document.number],
      ['date', dubaiDay(document.issuedAt)],
      ['credits', isNote && invoice.number],
      ['order', String(invoice.orderNumber)],
    ]),
    items: document.items,
    totals: rows([
      ['subtotal', document.subtotal],
      [
        discount.abs().gt(ONE_FILS) ? 'discount' : 'rounding',
        !discount.isZero() && aed(discount.negated()),
      ],
      ['delivery', Number(document.deliveryFee) > 0 && document.deliveryFee],
      [isNote ? 'credited' : 'total', document.totalAed],
      ['vat', trn && document.vatAed],
    ]).map((row) => ({ ...row, strong: ['total', 'credited'].includes(row.name) })),
  };
}

/** An invoice and then its credit notes, laid out for the screen and for print alike. */
export const documentsOf = (invoice) =>
  [invoice, ...invoice.creditNotes].map((document) => layOut(invoice, document));
