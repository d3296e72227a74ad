// An export is opened, edited and saved in a real LibreOffice, and imported again.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { buy } from '../server/demo/driver.js';
import { useTestShop } from '../server/testing/shop.js';
import { spreadsheetClient } from '../server/testing/spreadsheets.js';

const skip = Boolean(spawnSync('soffice', ['--version']).error) && 'needs LibreOffice (soffice)';
const shop = useTestShop();
const { imported, download } = spreadsheetClient(shop);
const folder = mkdtempSync(join(tmpdir(), 'cashback-spreadsheet-'));
after(() => rmSync(folder, { recursive: true }));

// Codes of LibreOffice's CSV filter.
const ENCODINGS = { utf8: 76, windows: 1 };
const LOCALES = { 'United States': 1033, 'United Kingdom': 2057, Germany: 1031 };

function convert(file, format, ...options) {
  const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
  execFileSync('soffice', [profile, '--headless', ...options, '--convert-to', format, file], {
    cwd: folder,
    stdio: 'ignore',
  });
}

/** Opens `csv` detecting dates and numbers as Excel does, replaces whole cells, and saves as CSV. */
function throughLibreOffice(
  csv,
  edits,
  { locale = 1033, encoding = ENCODINGS.utf8, separator = ',' },
) {
  writeFileSync(join(folder, 'sheet.csv'), csv);
  convert('sheet.csv', 'fods', `--infilter=CSV:44,34,${ENCODINGS.utf8},1,,${locale},false,true`);
  let sheet = readFileSync(join(folder, 'sheet.fods'), 'utf8');
  for (const [from, to] of Object.entries(edits)) {
    const cell = new RegExp(
      `<table:table-cell [^>]*>\\s*<text:p>${from}</text:p>\\s*</table:table-cell>`,
    );
    assert.match(sheet, cell);
    sheet = sheet.replace(
      cell,
      `<table:table-cell office:value-type="string"><text:p>${to}</text:p></table:table-cell>`,
    );
  }
  writeFileSync(join(folder, 'sheet.fods'), sheet);
  convert(
    'sheet.fods',
    `csv:Text - txt - csv (StarCalc):${separator.charCodeAt(0)},34,${encoding},1,,${locale}`,
  );
  return readFileSync(join(folder, 'sheet.csv'));
}

const SKUS = [
  '00123',
  '6291041500213',
  '12345678901234567890',
  '12E3',
  '1-2',
  '3/4',
  'MAR1',
  '1.10',
  '50%',
  'TRUE',
  '=A1',
  '-5',
  '10:30',
];
const checked = (sourceName, checkedAt) => ({ sourceName, priceAed: '1299.50', checkedAt });

test('a round trip through LibreOffice', { skip }, async (t) => {
  const ids = [];
  for (const [at, sku] of SKUS.entries()) {
    const referencePrices = [
      checked('Souq One', '2027-01-05'),
      checked('Dune Mart', '2026-12-30'),
    ].slice(0, at % 3);
    const fields = {
      sku,
      titleAr: 'غلاية',
      brand: sku,
      descEn: 'Two\nlines; "quoted"',
      referencePrices,
    };
    ids.push((await shop.addProduct('1250.90', fields)).id);
  }
  const read = (id) => shop.staff.get(`/staff/products/${id}`);

  for (const [name, locale] of Object.entries(LOCALES)) {
    await t.test(`${name}: exactly the edited cells apply`, async () => {
      const fields = { titleEn: `Jug ${locale}`, brand: `Brand ${locale}`, stock: locale };
      const edited = await shop.addProduct('20', fields);
      const exported = await download('export');
      await shop.staff.patch(`/staff/products/${ids[0]}`, {
        sku: `00${locale}`,
        priceAed: locale,
        referencePrices: [],
      });
      await buy(await shop.signUp(), [[edited, 3]]);
      const before = await Promise.all(ids.map(read));

      const edits = { [fields.titleEn]: 'Pitcher', [fields.brand]: '', [locale]: locale + 10 };
      const file = throughLibreOffice(exported, edits, {
        locale,
        separator: name === 'Germany' ? ';' : ',',
      });
      assert.doesNotMatch(String(file), /^"?00\d+"?[,;]/m, 'the spreadsheet rewrites SKUs');
      const { created, updated, error } = await imported(file);
      assert.deepEqual([created, updated, error], [0, 1, undefined]);
      assert.deepEqual(await Promise.all(ids.map(read)), before);
      const { titleEn, brand, stock } = await read(edited.id);
      assert.deepEqual([titleEn, brand, stock], ['Pitcher', null, locale + 7]);
    });
  }

  await t.test('saved in a Windows code page, it is refused', async () => {
    const { error } = await imported(
      throughLibreOffice(await download('export'), {}, { encoding: ENCODINGS.windows }),
    );
    assert.match(error.message, /Save it as CSV UTF-8/);
  });
});
