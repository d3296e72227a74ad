import { showLanguage } from '../i18n';
import { errorText } from '../i18n/errorText';
import {
  formatAed,
  formatDate,
  formatDay,
  formatOrdinal,
  formatPoints,
  formatTime,
  formatTimeLeft,
  localised,
} from './format';

jest.mock('../device/direction');

const NOW = '2027-03-01T20:30:00Z';
const hoursOn = (hours) => new Date(Date.parse(NOW) + hours * 3_600_000);

describe('in English', () => {
  beforeAll(() => showLanguage('en'));

  test('amounts are grouped and rounded half-up', () => {
    expect(formatAed('1234.005')).toBe('1,234.01\u00A0AED');
    expect(formatPoints(300, { signed: true })).toBe('+300 points');
  });

  test('a day turns at midnight in Dubai', () => {
    expect(formatDate(NOW)).toBe('2 Mar 2027');
    expect(formatDay(hoursOn(-1), NOW)).toBe('Yesterday');
  });

  test('the hour after noon and after midnight is 12', () => {
    expect([NOW, hoursOn(12)].map(formatTime)).toEqual(['12:30\u00A0am', '12:30\u00A0pm']);
  });

  test('ordinals take their suffix', () => {
    expect([1, 2, 3, 8, 12, 21].map(formatOrdinal).join()).toBe('1st,2nd,3rd,8th,12th,21st');
  });

  test('time left is told in its largest unit', () => {
    const left = [167.99, 5, 0.5, 0].map((hours) => formatTimeLeft(hoursOn(hours), NOW));
    expect(left).toEqual(['7 days', '5 hours', '30 minutes', '1 minute']);
  });

  test('days left agree with the calendar in Dubai', () => {
    expect(formatTimeLeft('2027-01-08T02:00+04:00', '2027-01-06T15:00+04:00')).toBe('2 days');
    expect(formatTimeLeft('2027-01-07T23:00+04:00', '2027-01-06T01:00+04:00')).toBe('1 day');
  });

  test('an error takes its figures from the rules, and an unknown code is still worded', () => {
    expect(errorText('cod_limit')).toContain('2,000\u00A0AED');
    expect(errorText({ code: 'too_long', limit: 80 })).toContain('80');
    expect(errorText({ code: 'unheard_of' })).toBe(errorText('unknown'));
  });
});

describe('in Arabic', () => {
  beforeAll(() => showLanguage('ar'));

  test('a sign stays with its digits', () => {
    expect(formatAed('-60.5')).toBe('\u2066−60.50\u2069\u00A0د.إ');
  });

  test('a time stays on one line with its half of the day', () => {
    expect(formatTime(NOW)).toBe('12:30\u00A0ص');
  });

  test('counts take their plural form', () => {
    const left = [2, 7, 14].map((days) => formatTimeLeft(hoursOn(24 * days), NOW));
    expect(left).toEqual(['يومين', '7 أيام', '14 يوماً']);
  });

  test('content falls back to English', () => {
    expect(localised({ titleAr: 'هاتف', titleEn: 'Phone' }, 'title')).toBe('هاتف');
    expect(localised({ titleAr: '', titleEn: 'Phone' }, 'title')).toBe('Phone');
    expect(localised({ nameAr: null, name: 'Eid' }, 'name')).toBe('Eid');
  });
});
