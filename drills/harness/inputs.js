// Builds requests from the OpenAPI document: mostly right, so that a bad value gets past the guards.
import fc from 'fast-check';
import { TEST_CARD, TEST_IBAN } from '../../server/demo/driver.js';

const nested = (depth) => (depth === 0 ? 1 : { deeper: [nested(depth - 1)] });

// prettier-ignore
const AWKWARD = [
  null, true, false, 0, -1, 1.5, 1e21, -1e308, 2 ** 31, 2 ** 53, 999_999_999_999, [], {}, [null], [[]],
  [{}], nested(3), nested(40), { toString: 1 }, Array(300).fill(1), '', ' ', '\0', 'a\0b', '\ud800',
  'x\udfff', '\u202e\u200f', '٩٩٩', '-0', '0', '1e400', 'NaN', 'Infinity', '0x10', '9'.repeat(15),
  '9'.repeat(40), '9999999.99', '0.001', "'", '"', '\\', '%', '_', '%00', '%zz', '&|!():*', '{a,b}', '$1',
  '<b>', '=1+1', '\r\n', '..', '__proto__', 'constructor', '😀'.repeat(70), 'ﷺ'.repeat(70),
  'a'.repeat(199), 'a'.repeat(5_000), 'a b '.repeat(49), '0000-00-00', '2027-02-30', '9999-12-31',
  '2199-12-31T23:59:59-23:59', '1900-01-01T00:00', '00000000-0000-0000-0000-000000000000',
  ...['[]', '{}', 'null', '[1e999,"x"]', '["\\u0000",0]'].map((text) => Buffer.from(text).toString('base64url')),
];

/** Right values for the fields that a schema describes only as text or a number. */
const RIGHT = [
  [/^number$/, TEST_CARD.number],
  [/^expiry$/, TEST_CARD.expiry],
  [/^cvc$/, TEST_CARD.cvc],
  [/^code$/, '123456'],
  [/^iban$/, TEST_IBAN],
  [/phone|^contact$/i, '050 765 4321'],
  [/email/i, 'shopper@example.com'],
  [/^points$/, 100],
  [/^expectedPoints$/, 0],
  [/Aed$|Price$|Total$/, '60.00'],
  [/^bonusMultiplier$/, 2],
  [/^birthday$|^checkedAt$/, '2020-02-29'],
  [/^startsAt$/, '2020-01-01T00:00:00Z'],
  [/endsAt$/i, '2190-01-01T00:00:00Z'],
  [/^(?:qty|rating|stock|stockSeen|sort|cursor|lat|lng|upToSeq)$/, 1],
  [/^licenceNo$/, '1234567'],
];

/** `known(name)` gives a real value, such as an id, for a field of this name. */
export function inputMaker(dice, seed, known) {
  const generated = fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
    seed,
    numRuns: 500,
  });
  const bad = () => dice.pick(dice.percent(80) ? AWKWARD : generated);

  function value(schema, name, badPercent) {
    if (dice.percent(badPercent)) return bad();
    const [choice] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
    if (choice) return value(choice, name, 0);
    if (schema.enum) return dice.pick(schema.enum);
    if (schema.type === 'boolean') return dice.percent(50);
    if (schema.type === 'object') return fields(schema, badPercent);
    if (schema.type === 'array') {
      const length = dice.pick([0, 1, 1, 1, 2]);
      return Array.from({ length }, () => value(schema.items ?? {}, name, badPercent));
    }
    return (
      known(name) ?? RIGHT.find(([names]) => names.test(name))?.[1] ?? `Kettle ${dice.below(1e6)}`
    );
  }

  function fields({ properties = {}, required = [] }, badPercent) {
    const sent = Object.entries(properties).filter(([name]) =>
      dice.percent(required.includes(name) ? 100 - badPercent / 4 : 35),
    );
    return Object.fromEntries(
      sent.map(([name, schema]) => [name, value(schema, name, badPercent)]),
    );
  }

  const inUrl = (input) =>
    encodeURIComponent((typeof input === 'string' ? input : JSON.stringify(input)).toWellFormed());

  function query(parameters, badPercent) {
    const pairs = parameters
      .filter((parameter) => parameter.in === 'query' && dice.percent(40))
      .map(({ name, schema }) => `${name}=${inUrl(value(schema, name, badPercent))}`);
    if (pairs.length > 0 && dice.percent(5)) pairs.push(pairs[0]);
    return pairs.join('&');
  }

  function json(schema, badPercent) {
    const text = JSON.stringify(
      schema && dice.percent(95) ? fields(schema, badPercent) : dice.pick([bad(), { note: bad() }]),
    );
    return dice.percent(4) ? text.slice(0, dice.below(text.length)) : text;
  }

  return { bad, inUrl, query, json };
}
