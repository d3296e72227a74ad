import { readFileSync, readdirSync } from 'node:fs';
import fc from 'fast-check';
import { Decimal, aed, lineValue, sum } from '../../../rules/money.js';
import { BONUS_TYPES, ENTRY_TYPES } from '../../../rules/points.js';
import words from '../../locales/en/rewards.json';
import { exactFigure, workingOf } from './arithmetic';
import { TYPE_ICONS } from './entries';

const line = fc.record({
  unitPrice: fc.integer({ min: 1, max: 500_000 }).map((fils) => aed(fils / 100)),
  qty: fc.integer({ min: 1, max: 10 }),
  returned: fc.integer({ min: 0, max: 1 }),
  campaignMultiplier: fc.constantFrom(1, 1.15, 2, 3.33),
});

const shown = (value) => new Decimal(exactFigure(new Decimal(value), 2).replace(/[,…]/g, ''));

test('the figures of a working, as shown, give its points', () => {
  const earnings = [
    fc.array(line, { minLength: 1, maxLength: 4 }),
    fc.constantFrom(1, 0.75, 0.31),
    fc.constantFrom(1, 1.5, 2),
  ];
  const addsUp = (lines, paidShare, tierMultiplier) => {
    const subtotal = sum(lines.map(lineValue));
    const base = aed(subtotal.times(paidShare));
    const kept = lines.map((one) => ({ ...one, qty: one.qty - one.returned }));
    const { plain, groups, exact, points } = workingOf({
      base,
      subtotal,
      tierMultiplier,
      lines: kept,
    });
    const byHand = plain
      ? shown(base).times(tierMultiplier).times(groups[0].campaignMultiplier)
      : sum(groups.map(({ weighted }) => shown(weighted)))
          .times(base)
          .times(tierMultiplier)
          .div(subtotal);
    expect([byHand.floor().toNumber(), shown(exact).floor().toNumber()]).toEqual([points, points]);
  };
  fc.assert(fc.property(...earnings, addsUp), { seed: 7, numRuns: 500 });
});

test.each([
  ['335.625', '335.625'],
  ['1299.9999999', '1,299.99…'],
  ['300', '300'],
])('%s is shown as %s, never rounded up', (value, text) => {
  expect(exactFigure(new Decimal(value))).toBe(text);
});

test('every type and reason that the ledger posts has its words and its icon', () => {
  const source = readdirSync('server/rewards')
    .filter((file) => !file.endsWith('.test.js'))
    .map((file) => readFileSync(`server/rewards/${file}`, 'utf8'))
    .join();
  const posted = /(?:reason: |(?:reverseAward|postMovement|voidPending)\(trx.*, )'(\w+)'/g;
  // "points" is the wallet's reason for a conversion.
  const reasons = [...source.matchAll(posted)]
    .map(([, code]) => code)
    .filter((code) => code !== 'points');
  const worded = [...Object.keys(words.entries), ...Object.keys(words.voids)];
  expect(worded).toEqual(expect.arrayContaining(['order', ...BONUS_TYPES, ...reasons]));
  expect(
    worded.filter((code) => !BONUS_TYPES.includes(code) && !source.includes(`'${code}'`)),
  ).toEqual([]);
  expect(Object.keys(TYPE_ICONS).sort()).toEqual([...ENTRY_TYPES].sort());
});
