import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phoneSignInForm } from './account.js';
import { cardForm, iban } from './banking.js';
import { amount, email, instant, phone, text, whole } from './fields.js';

function reads(field, expected, ...inputs) {
  for (const input of inputs) assert.deepEqual(field.parse(input), expected, `${input}`);
}

function refuses(field, code, ...inputs) {
  for (const input of inputs)
    assert.equal(field.safeParse(input).error?.issues[0].message, code, `${input}`);
}

test('phone numbers', () => {
  reads(
    phone,
    '+971501234567',
    '050 123 4567',
    '00971501234567',
    '+971 050 123-4567',
    '\u202A+971 (50) 123 4567\u202C',
    '٠٥٠١٢٣٤٥٦٧',
    '۰۵۰۱۲۳۴۵۶۷',
  );
  refuses(phone, 'phone_invalid', '04 123 4567', '+966501234567', '05012345');
  refuses(phone, 'required', '', ' \u200F', undefined);
});

test('amounts', () => {
  reads(amount, '60.50', '60.5', '٦٠٫٥٠', '60,50', 'AED 60.50 ', '60.50 د.إ', 60.5);
  reads(amount, '1250.00', '1,250.00', '١٬٢٥٠', '1 250', '1.250,00');
  refuses(amount, 'amount_ambiguous', '1,250');
  refuses(amount, 'amount_decimals', '60.505', '1.250', '0,125');
  refuses(amount, 'amount_negative', '-5');
  refuses(amount, 'amount_invalid', '1e3', 'ten', '1,2,3');
  refuses(amount, 'amount_too_large', '10000000');
});

test('whole numbers', () => {
  reads(whole(), 1000, '1,000', '١٬٠٠٠', '1 000', 1000, '1000.00');
  refuses(whole(), 'whole_number', '1.000', '10.5', -100);
});

test('IBANs', () => {
  reads(iban, 'AE070331234567890123456', 'ae07 0331 2345 6789 0123 456');
  refuses(iban, 'iban_checksum', 'AE080331234567890123456');
  refuses(iban, 'iban_length', 'AE07033123');
  refuses(iban, 'iban_not_uae', 'GB82WEST12345698765432');
});

test('cards, codes and email addresses', () => {
  const card = { number: '4242424242424242', expiry: '03/31', cvc: '123', name: 'A' };
  reads(cardForm, card, {
    number: '٤٢٤٢ 4242-4242 4242',
    expiry: '3 / 2031',
    cvc: '١٢٣',
    name: ' A ',
  });
  reads(
    phoneSignInForm,
    { phone: '+971501234567', code: '123456', referralCode: 'AB12CD' },
    { phone: '0501234567', code: '١٢٣ ٤٥٦', referralCode: 'ab-12 cd' },
  );
  reads(email, 'a@example.com', ' \u200EA@Example.com ');
});

test('a time with no zone is Dubai time', () => {
  reads(
    instant,
    new Date('2027-03-01T20:00:00Z'),
    '2027-03-02T00:00',
    '2027-03-01T20:00:00.000Z',
    '2027-03-02T00:00:00+04:00',
  );
});

test('text keeps emoji and drops what cannot be stored', () => {
  reads(text(10), 'ab 🐝', ' a\u0000b\uD800 🐝 ');
});
