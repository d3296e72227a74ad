import escapeHtml from 'escape-html';
import { aed, lineValue } from '../../../../rules/money.js';
import { LABELS } from './documents';

const STYLE = `
  @page { margin: 16mm }
  body { font: 12px/1.5 system-ui, sans-serif; color: #000; max-width: 180mm; margin: auto }
  h1 { font-size: 22px; margin: 0 0 12px }
  .pair { display: flex; justify-content: space-between; gap: 16px; white-space: pre-line }
  table { width: 100%; border-collapse: collapse; margin-top: 16px }
  th, td { padding: 6px 8px; border-bottom: 1px solid #bbb; text-align: left; vertical-align: top }
  th { font-weight: normal }
  tr { break-inside: avoid }
  thead th, .strong * { font-weight: bold }
  .figure { text-align: right; white-space: nowrap }
  bdi { display: block; text-align: inherit }
  td > bdi { text-align: left }`;

const text = (words, language = '') =>
  words ? `<bdi lang="${language}">${escapeHtml(words)}</bdi>` : '';

const stacked = ({ en, ar }) => text(en, 'en') + text(ar, 'ar');

const sideBySide = (words) => `<div class="pair">${stacked(words)}</div>`;

const figure = (value) => `<td class="figure">${escapeHtml(value)}</td>`;

const labelled = ({ name, value, strong }, unit = '') =>
  `<tr class="${strong ? 'strong' : ''}"><th>${sideBySide(LABELS[name])}</th>${figure(value + unit)}</tr>`;

const itemRow = (item) =>
  `<tr><td>${stacked({ en: item.titleEn, ar: item.titleAr })}${text(item.sku)}</td>
    ${[item.qty, item.unitPrice, aed(lineValue(item))].map(figure).join('')}</tr>`;

const HEADINGS = `<th>${stacked(LABELS.item)}</th>${['qty', 'unitPrice', 'amount']
  .map((name) => `<th class="figure">${stacked(LABELS[name])}</th>`)
  .join('')}`;

/** One of `documentsOf` as a page to print, in English and Arabic. */
export const printable = ({ number, title, sellerName, sellerAddress, facts, items, totals }) =>
  `<!doctype html><html lang="en"><meta charset="utf-8">
  <title>${escapeHtml(number)}</title><style>${STYLE}</style>
  <h1>${sideBySide(title)}</h1>
  <strong>${sideBySide(sellerName)}</strong>${sideBySide(sellerAddress)}
  <table>${facts.map((fact) => labelled(fact)).join('')}</table>
  ${items.length > 0 ? `<table><thead><tr>${HEADINGS}</tr></thead>${items.map(itemRow).join('')}</table>` : ''}
  <table>${totals.map((total) => labelled(total, ' AED')).join('')}</table></html>`;
