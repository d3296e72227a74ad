import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { buy } from '../../demo/driver.js';
import { useTestShop } from '../../testing/shop.js';
import { spreadsheetClient } from '../../testing/spreadsheets.js';
import { fingerprintOf, isUntouched } from './seen.js';

const shop = useTestShop();
const { imported, download, refusals } = spreadsheetClient(shop);

const SOUQ = { sourceName: 'Souq One', priceAed: '30.00', checkedAt: '2027-01-05' };
const counts = (updated, unchanged, created = 0) => ({ created, updated, unchanged });

/** A product, and `sheet(...edits)`: its exported row once for each set of edited cells. */
async function exportedProduct(fields) {
  const { id } = await shop.addProduct('20', {
    titleAr: 'غلاية',
    stock: 50,
    referencePrices: [SOUQ],
    ...fields,
  });
  const row = parse(await download('export'), { bom: true, columns: true }).at(-1);
  return {
    id,
    sheet: (...edits) =>
      stringify(
        edits.map((cells) => ({ ...row, ...cells })),
        { header: true },
      ),
    change: (changes) => shop.staff.patch(`/staff/products/${id}`, changes),
    read: () => shop.staff.get(`/staff/products/${id}`),
  };
}

test('only edited cells apply, an emptied one too, and the console’s changes stand', async () => {
  const { sheet, change, read } = await exportedProduct({ sku: '00123' });
  const referencePrices = [{ ...SOUQ, priceAed: '40.00' }];
  const changed = await change({ priceAed: '25', titleEn: 'Jug', sku: 'JUG-1', referencePrices });
  const rewritten = {
    sku: '123',
    price_aed: '20',
    ref_price_aed: '30',
    ref_checked_at: '05/01/2027',
  };
  assert.deepEqual(await imported(sheet(rewritten)), counts(0, 1));
  assert.deepEqual(
    await imported(sheet({ ...rewritten, brand: '', desc_en: 'Steel' })),
    counts(1, 0),
  );
  assert.deepEqual(await read(), { ...changed, brand: null, descEn: 'Steel' });
});

test('a cell that was changed on both sides names its row, unless both agree', async () => {
  const { sheet, change } = await exportedProduct();
  await change({ priceAed: '25', stock: 60 });
  assert.deepEqual(await refusals(sheet({ price_aed: '22', stock: '70' })), [
    '2 stock changed_meanwhile',
    '2 price_aed changed_meanwhile',
  ]);
  assert.deepEqual(await imported(sheet({ price_aed: '25', stock: '60' })), counts(0, 1));
  assert.deepEqual(await refusals(sheet({ title_en: '' })), ['2 title_en required']);
  assert.deepEqual(await refusals(sheet({ row_seen: 'oops' })), ['2 row_seen row_seen_invalid']);
});

test('one export can be edited and imported again and again', async () => {
  const { id, sheet, read } = await exportedProduct();
  await buy(await shop.signUp(), [[{ id }, 3]]);
  for (const [cells, expected] of [
    [{ price_aed: '22', stock: '70' }, ['22.00', 67]],
    [{ price_aed: '22', stock: '70' }, ['22.00', 67]],
    [{ price_aed: '23', stock: '60' }, ['23.00', 57]],
    [{}, ['20.00', 47]],
    [{ stock: '0' }, ['20.00', 0]],
  ]) {
    await imported(sheet(cells));
    const { priceAed, stock } = await read();
    assert.deepEqual([priceAed, stock], expected);
  }
});

test('reference prices are edited beside a rewritten date, and emptied', async () => {
  const { sheet, read } = await exportedProduct();
  await imported(sheet({ ref_price_aed: '35', ref_checked_at: '1/5/27' }));
  const [{ priceAed, checkedAt }] = (await read()).referencePrices;
  assert.deepEqual([priceAed, checkedAt], ['35.00', '2027-01-05']);
  await imported(sheet({ ref_source: '', ref_price_aed: '', ref_checked_at: '' }));
  assert.deepEqual((await read()).referencePrices, []);
});

test('an edited SKU renames its product, and a copied row adds one', async () => {
  const { sheet, read } = await exportedProduct({ sku: 'POT-1' });
  assert.deepEqual(await imported(sheet({ sku: 'POT-2' }, {})), counts(0, 1, 1));
  assert.deepEqual(await refusals(sheet({ sku: 'POT-2' })), ['2 sku sku_taken']);
  assert.deepEqual(await imported(sheet({ sku: 'POT-3' })), counts(1, 0));
  assert.equal((await read()).sku, 'POT-3');
});

test('Arabic that became question marks is refused', async () => {
  const { sheet } = await exportedProduct();
  const { error } = await imported(sheet({ title_ar: '????? 2' }));
  assert.match(error.message, /Row 2, title_ar: .*Save it as CSV UTF-8/);
  assert.deepEqual(await imported(sheet({ desc_en: 'Why wait ??' })), counts(1, 0));
});

test('a preview saves nothing, and its plan holds the import to it', async () => {
  const { id, sheet, change, read } = await exportedProduct({ sku: 'CUP-1' });
  const file = sheet({ price_aed: '18', stock: '55' }, { sku: 'CUP-2' });
  const preview = await imported(file, '/preview');
  assert.deepEqual(preview.changed[0].cells, [
    { column: 'price_aed', from: '20.00', to: '18.00' },
    { column: 'stock', from: '50', to: '55' },
  ]);
  assert.deepEqual([preview.added[0].sku, preview.onSaleWithoutPicture], ['CUP-2', 1]);
  assert.equal((await read()).priceAed, '20.00');
  await buy(await shop.signUp(), [[{ id }]]);
  assert.deepEqual(await imported(file, `?plan=${preview.plan}`), counts(1, 0, 1));

  const prices = 'sku,price_aed\nCUP-1,15';
  const { plan } = await imported(prices, '/preview');
  await change({ priceAed: '99' });
  assert.equal((await imported(prices, `?plan=${plan}`)).error.code, 'import_changed');
  assert.equal((await read()).priceAed, '99.00');
});

test('a spreadsheet’s rewriting is no edit, and a near miss is one', () => {
  const cases = [
    ['00123', ['123', '123.00'], ['124', '']],
    ['6291041500213', ['6.29104E+12', '6,29E+12'], ['6291041500214']],
    ['12345678901234567', ['12345678901234500', '1.23456789012346E+016'], ['12345678901234568']],
    ['12E3', ['12000', '1.20E+04'], ['12E4']],
    ['1250.00', ['1250', '1,250', 'AED 1,250.00', '1250,00'], ['12.50', '1250.5']],
    ['1-2', ['02-Jan', '1/2/2027'], ['2-1', '1-3', '1-2-B']],
    ['MAR1', ['01-Mar', '01/03/2027'], ['MAR2']],
    ['2027-01-10', ['10/01/2027', '1/10/27', '10.01.2027 00:00'], ['2027-10-01', '11/01/2027']],
    ['Café', ['Cafe\u0301'], ['café']],
  ];
  for (const [original, rewrites, edits] of cases) {
    for (const cell of [...rewrites, ...edits]) {
      assert.equal(
        isUntouched(cell, fingerprintOf(original)),
        rewrites.includes(cell),
        `${original} as ${cell}`,
      );
    }
  }
});
