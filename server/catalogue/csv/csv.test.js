import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { buy } from '../../demo/driver.js';
import { onServerOnly } from '../../testing/database.js';
import { useTestShop } from '../../testing/shop.js';
import { wordingIn } from '../../testing/words.js';
import { spreadsheetClient } from '../../testing/spreadsheets.js';
import { readSheetDay } from './dates.js';
import { EXPORT_COLUMNS } from './format.js';
import { PROBLEM_CODES } from './problems.js';

const shop = useTestShop();
const HEAD = 'sku,category,title_en,price_aed';
const REFERENCES = 'ref_source,ref_price_aed,ref_checked_at';

const { send, imported, download, bySku, refusals } = spreadsheetClient(shop);
const rowsOf = (prefix, length) =>
  Array.from({ length }, (_, n) => `${prefix}${n},Kitchen,Pan,5\n`).join('');

test('CSV', async (t) => {
  const kitchen = await shop.addCategory({ nameEn: 'Kitchen', nameAr: 'المطبخ' });
  const shoes = await shop.addCategory({ nameEn: 'Shoes' });
  const innerShoes = await shop.addCategory({ nameEn: 'Shoes', parentId: kitchen.id });

  await t.test('a known SKU is updated, and an empty cell changes nothing', async () => {
    const first = `${HEAD},brand,stock,${REFERENCES}\na1,Kitchen,Pan,10,Saqr,7,Souq One,12,2027-01-05`;
    assert.deepEqual(await imported(first), { created: 1, updated: 0, unchanged: 0 });
    const second = `${HEAD},brand,${REFERENCES}\nA1,المطبخ,Wok,9,,Souq Two,18,2027-01-06\nA2,kitchen,Pot,3`;
    assert.deepEqual(await imported(second), { created: 1, updated: 1, unchanged: 0 });
    const { titleEn, brand, stock, savingsPercent, referencePrices } = await bySku('a1');
    assert.deepEqual(
      [titleEn, brand, stock, savingsPercent, referencePrices.length],
      ['Wok', 'Saqr', 7, 25, 2],
    );
    assert.equal((await shop.guest.get('/products?q=wok')).items.length, 1);
  });

  await t.test('files as spreadsheets save them read as the clean one does', async () => {
    const files = [
      `\uFEFF${HEAD},stock\r\nSKU,Kitchen,"TV, 55""",8.90,1200\r\n`,
      `Price list;;\n\n SKU ;Category;Title EN;PRICE_AED;Stock;\n;;;;;\nSKU;Kitchen;TV, 55";8,90;1200;\n`,
      `${HEAD},stock\rSKU, Kitchen , "TV, 55""",AED 8.90 ,"1,200"\r\r`,
      `sku\tcategory\ttitle_en\tbrand\tprice_aed\tstock\nSKU\tKitchen\tTV, 55"\t\t٨٫٩٠\t١٢٠٠`,
    ];
    for (const [n, file] of files.entries()) {
      const result = await imported(file.replace(/(?<=[\r\n])SKU/, `V${n}`));
      assert.deepEqual(result, { created: 1, updated: 0, unchanged: 0 });
      const { titleEn, priceAed, stock } = await bySku(`V${n}`);
      assert.deepEqual([titleEn, priceAed, stock], ['TV, 55"', '8.90', 1200]);
    }
  });

  await t.test(
    'every bad row is named as a spreadsheet numbers it, and none is saved',
    async () => {
      const file = [
        'My list',
        `${HEAD},${REFERENCES}`,
        'B1,Kitchen,"Two\nlines",5',
        '',
        'B2,Garden,,"1,250"',
        'b1,Shoes,Boot,5',
        'B3,Kitchen,Pan,5,Souq,6,01/02/2026',
        'B4,Kitchen,Pan,5,Souq,,2027-01-11',
        'B5,Kitchen,Pan,5,,,,stray',
        ',Kitchen,Pan,0',
        '6.29E+12,Kitchen,Pan,5',
      ].join('\n');
      assert.deepEqual((await refusals(file)).sort(), [
        '10 price_aed amount_zero',
        '10 sku required',
        '11 sku sku_rounded',
        '5 category category_unknown',
        '5 price_aed amount_ambiguous',
        '5 title_en required',
        '6 category category_ambiguous',
        '6 sku sku_repeated',
        '7 ref_checked_at date_ambiguous',
        '8 ref_checked_at checked_in_future',
        '8 ref_price_aed required',
        '9 null csv_extra_cells',
      ]);
      assert.equal(await bySku('B1'), undefined);
    },
  );

  await t.test('a column of the sender’s own is passed over, and named', async () => {
    assert.deepEqual(await imported(`Notes,${HEAD}\nAsk first,N1,Kitchen,Pan,5`), {
      created: 1,
      updated: 0,
      unchanged: 0,
      ignoredColumns: ['Notes'],
    });
    assert.deepEqual(await refusals(`${HEAD},Qty,Description\nN2,Kitchen,Pan,5,1,x`), [
      '1 Qty column_unknown',
      '1 Description column_unknown',
    ]);
  });

  await t.test('a date is read in the order that the file’s other dates prove', async () => {
    const dated = (...days) =>
      `${HEAD},${REFERENCES}\n${days.map((day, n) => `DAY${n},Kitchen,Tray,5,Souq One,6,${day}\n`).join('')}`;
    for (const [proof, meant] of [
      ['25/12/2026', '2026-04-03'],
      ['12/25/2026', '2026-03-04'],
    ]) {
      await imported(dated('03/04/2026', proof));
      assert.equal((await bySku('DAY0')).referencePrices[0].checkedAt, meant);
    }
    for (const others of [
      ['25/12/2026', '12/25/2026'],
      ['2026-12-25', '05/05/2026', '25 Dec 2026'],
    ]) {
      assert.deepEqual(await refusals(dated('03/04/2026', ...others)), [
        '2 ref_checked_at date_ambiguous',
      ]);
    }
  });

  await t.test('a file that cannot be read says why', async () => {
    const good = `${HEAD}\nC1,Kitchen,Café,5\n`;
    for (const encoding of ['latin1', 'utf16le']) {
      assert.deepEqual(await refusals(Buffer.from(good, encoding)), ['1 null csv_not_utf8']);
    }
    assert.deepEqual(await refusals(`${good}C2,Kitchen,"Pan,5\nC3,a,b,5`), ['3 null csv_broken']);
    assert.deepEqual(await refusals(await download('template')), ['1 null csv_empty']);
    assert.deepEqual(await refusals('sku,category,title_en,stok,SKU'), [
      '1 stok column_unknown',
      '1 sku column_repeated',
    ]);
    for (const blank of ['', '\uFEFF\r\n'])
      assert.deepEqual(await refusals(blank), ['1 null csv_empty']);
    assert.equal((await refusals(`${HEAD}\n${'x\n'.repeat(5_000)}`)).length, 100);
    assert.equal((await send(Buffer.alloc(20 * 1024 * 1024 + 1, 'a'))).statusCode, 413);
  });

  await t.test('an export holds no formula, and imports again unchanged', async () => {
    const referencePrices = [
      { sourceName: '@Souq | One', priceAed: '12.00', checkedAt: '2027-01-05' },
      { sourceName: '=Two\nlines', priceAed: '1250.00', checkedAt: '2026-01-02' },
    ];
    const awkward = ['=1+1', "'=quoted", '-5% off', '+x; =y', "'plain", 'a "b",\r\nc'];
    const products = [];
    for (const [n, text] of awkward.entries()) {
      const fields = { titleEn: text, descAr: text, brand: text, referencePrices };
      const categoryId = [shoes, innerShoes][n % 2].id;
      products.push(await shop.addProduct('9.99', { ...fields, categoryId, active: n > 0 }));
    }
    const file = await download('export');
    const [header, ...rows] = parse(file, { bom: true });
    assert.deepEqual(header, EXPORT_COLUMNS);
    assert.deepEqual(
      rows.flat().filter((cell) => /^[=+@-]/.test(cell)),
      [],
    );
    assert.deepEqual(await imported(file), { created: 0, updated: 0, unchanged: rows.length });
    for (const product of products) assert.deepEqual(await bySku(product.sku), product);
  });

  await t.test(
    'an old export moves stock by its edits, once, and keeps the sales since',
    async () => {
      const product = await shop.addProduct('5', { stock: 50 });
      const exported = async () =>
        parse(await download('export'), { bom: true, columns: true }).find(
          ({ sku }) => sku === product.sku,
        ).stock_seen;
      const file = (stock, seen, sku = product.sku) =>
        `${HEAD},stock,stock_seen\n${sku},Kitchen,Pan,5,${stock},${seen}`;
      const stockAfter = async (stock, seen, sku = product.sku) => {
        assert.equal((await send(file(stock, seen, sku))).statusCode, 200);
        return (await bySku(sku)).stock;
      };
      const [seen, colleagues] = [await exported(), await exported()];
      await buy(await shop.signUp(), [[product, 3]]);
      assert.equal(await stockAfter(50, seen), 47);
      assert.deepEqual(await refusals(file(2, seen)), ['2 stock stock_sold']);
      assert.deepEqual(await refusals(file(50, 'fifty')), ['2 stock_seen stock_seen_invalid']);
      assert.equal(await stockAfter(70, seen), 67);
      assert.equal(await stockAfter(70, seen), 67);
      assert.equal(await stockAfter(50, colleagues), 67);
      assert.equal(await stockAfter(60, seen), 57);
      assert.equal(await stockAfter('', seen), 57);
      assert.equal(await stockAfter(9, ''), 9);
      for (let time = 0; time < 2; time++) assert.equal(await stockAfter(8, seen, 'COPY'), 8);
    },
  );

  await t.test('a known product needs only the columns that change', async () => {
    await imported(`${HEAD},active\n00451,Kitchen,Pan,5,No`);
    const fields = async () => {
      const { priceAed, stock, active } = await bySku('00451');
      return [priceAed, stock, active];
    };
    assert.deepEqual(await fields(), ['5.00', 0, false]);
    for (const file of ['sku,price_aed\n00451,7', 'sku;stock\n451;12', 'sku,active\n00451,TRUE']) {
      assert.deepEqual(await imported(file), { created: 0, updated: 1, unchanged: 0 });
    }
    assert.deepEqual(await fields(), ['7.00', 12, true]);
    assert.deepEqual(await refusals('sku,price_aed\nNOBODY,7'), ['2 sku sku_unknown']);
    assert.deepEqual(await refusals(`${HEAD}\n451,Kitchen,Another thing,5`), [
      '2 sku sku_lost_zeros',
    ]);
    assert.deepEqual(await refusals('sku,active\n00451,maybe'), ['2 active yes_or_no']);
    assert.deepEqual(await refusals('price_aed,stock\n1,2'), ['1 sku column_missing']);
  });

  await t.test('1,250 is read as the file’s other amounts prove', async () => {
    const priced = (...prices) =>
      `${HEAD}\n${prices.map((price, n) => `AMT${n},Kitchen,Pan,"${price}"\n`).join('')}`;
    for (const prices of [
      ['1,250', '1,299.50'],
      ['1.250', '1.299,50'],
    ]) {
      assert.equal((await send(priced(...prices))).statusCode, 200);
      assert.equal((await bySku('AMT0')).priceAed, '1250.00');
    }
    assert.deepEqual(await refusals(priced('1,250', '1,299.50', '8,90')), [
      '2 price_aed amount_ambiguous',
    ]);
  });

  await t.test('empty rows keep their numbers', async () => {
    const empty = [',,\r\n', '"",""\n', '\n'].map((row) => row.repeat(400_000)).join('');
    const file = `${HEAD}\nFIRST,Kitchen,Pan,5\n${empty}LAST,Kitchen,Pan,free\n${empty}`;
    assert.deepEqual(await refusals(file), ['1200003 price_aed amount_invalid']);
  });

  await t.test('a column filled down far past the products is refused', async () => {
    const file = `${HEAD},margin\nFIRST,Kitchen,Pan,5,1\n${',,,,0\n'.repeat(1_000_000)}`;
    assert.deepEqual(await refusals(file), ['50004 null csv_unused_rows']);
  });

  await t.test('progress rises, and the last line is the outcome', async () => {
    const linesOf = async (file) =>
      (await send(file, '?progress=true')).body.trim().split('\n').map(JSON.parse);
    const lines = await linesOf(`${HEAD}\n${rowsOf('D', 1_100)}`);
    assert.deepEqual(lines.pop(), { created: 1_100, updated: 0, unchanged: 0 });
    const percents = lines.map(({ percent }) => percent);
    assert.deepEqual(
      percents,
      percents.toSorted((a, b) => a - b),
    );
    assert.ok(new Set(percents).size >= 3);
    const refused = await linesOf(`${HEAD}\n${rowsOf('E', 600)}E0,Kitchen,Pan,5`);
    assert.equal(refused.at(-1).error.details[0].row, 602);
    assert.equal(await bySku('E1'), undefined);
  });

  await t.test('an Idempotency-Key belongs to one file', async () => {
    const again = (sku) => send(`${HEAD}\n${rowsOf(sku, 1)}`, '', { 'idempotency-key': 'k' });
    for (let time = 0; time < 2; time++)
      assert.deepEqual((await again('F')).json(), { created: 1, updated: 0, unchanged: 0 });
    assert.equal((await again('G')).json().error.code, 'idempotency_key_reused');
  });

  await t.test('imports beside checkouts lose no sale', onServerOnly, async () => {
    const products = [await shop.addProduct('5'), await shop.addProduct('5')];
    const shoppers = [];
    while (shoppers.length < 6) shoppers.push(await shop.signUp());
    const file = (n) =>
      `${HEAD}\n${products
        .map(({ sku }) => `${sku},Kitchen,Pan ${n},5`)
        .reverse()
        .join('\n')}`;
    await Promise.all([
      ...shoppers.map((shopper) =>
        buy(
          shopper,
          products.map((p) => [p]),
          { payMethod: 'cod' },
        ),
      ),
      (async () => {
        for (let n = 0; n < 8; n++) assert.equal((await imported(file(n))).updated, 2);
      })(),
    ]);
    for (const { sku } of products) assert.equal((await bySku(sku)).stock, 994);
  });
});

test('dates are read in any order that leaves no doubt', () => {
  const same = [
    '2026/12/25',
    '25/12/2026',
    '12/25/2026 0:00',
    '25.12.2026',
    '25-Dec-26',
    'December 25, 2026',
    '٢٥/١٢/٢٠٢٦',
    '2026-12-24T21:00:00Z',
    '2026-12-25 00:00:00',
  ];
  for (const text of same) assert.equal(readSheetDay(text).value, '2026-12-25', text);
  for (const text of ['01/02/2026', '25/12/26'])
    assert.equal(readSheetDay(text).problem, 'date_ambiguous');
});

test('the app has words for every problem', async () => {
  for (const language of ['en', 'ar']) {
    const words = wordingIn(language).errors;
    assert.deepEqual(
      PROBLEM_CODES.filter((code) => !words[code]),
      [],
    );
  }
});
