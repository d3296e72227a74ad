// Plain ES, with nothing of React Native, so that the browser tests word things as the app does.
import { SIGN_IN_CODE_LENGTH } from '../../rules/choices.js';
import { MAX_CAMPAIGN_MULTIPLIER, MIN_WITHDRAWAL_AED, POINTS_PER_AED } from '../../rules/points.js';
import { COD_LIMIT_AED, MAX_CART_LINES } from '../../rules/pricing.js';
import { RETURN_WINDOW_DAYS } from '../../rules/returns.js';
import { aed } from '../../rules/money.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, daysAfter, dubaiDay } from '../../rules/time.js';

export const TIME_ZONE = 'Asia/Dubai';

/** The numbers that any sentence may name without being given them. */
export const PROGRAMME_FIGURES = {
  codeLength: SIGN_IN_CODE_LENGTH,
  codLimit: COD_LIMIT_AED,
  maxCartLines: MAX_CART_LINES,
  maxMultiplier: MAX_CAMPAIGN_MULTIPLIER,
  minWithdrawal: MIN_WITHDRAWAL_AED,
  pointsPerAed: POINTS_PER_AED,
  returnDays: RETURN_WINDOW_DAYS,
};

const PLAIN = new Intl.NumberFormat('en-US');
const CENTS = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });
const DATE_LOCALES = { en: 'en-GB', ar: 'ar-AE-u-nu-latn' };
const DAY = { day: 'numeric', month: 'short' };
const TIME = { hour: 'numeric', minute: '2-digit', hour12: true };

/** Figures and dates in the language of an i18next instance. Digits are Latin in both. */
export function createFormats(words) {
  const isArabic = () => words.language === 'ar';

  /** Keeps a phone number, an IBAN or a sign in its order within Arabic. For display only. */
  const ltr = (text) => (isArabic() ? `\u2066${text}\u2069` : String(text));

  /** Lets text of either language, such as a name or a title, keep its own order in a sentence. */
  const isolate = (text) => `\u2068${text}\u2069`;

  /** The same for a message, since a line break ends an isolate. */
  const isolateLines = (text) => text.replace(/.+/g, isolate);

  function withSign(style, value, signed) {
    const digits = style.format(Math.abs(value));
    if (value < 0) return ltr(`−${digits}`);
    return signed && value > 0 ? ltr(`+${digits}`) : digits;
  }

  const inDirhams = (figure) => `${figure}\u00A0${words.t('common.aed')}`;

  const formatNumber = (value, { signed } = {}) => withSign(PLAIN, Number(value), signed);

  const formatAed = (amount, { signed } = {}) =>
    inDirhams(withSign(CENTS, Number(aed(amount)), signed));

  /** An amount in a sentence: whole dirhams drop their zeros. */
  const formatPrice = (amount) =>
    Number.isInteger(Number(amount)) ? inDirhams(formatNumber(amount)) : formatAed(amount);

  const formatPoints = (points, options) =>
    words.t('common.points', { count: Math.abs(points), figure: formatNumber(points, options) });

  const formatMultiplier = (multiplier) => ltr(`${Number(multiplier)}×`);

  const formatPercent = (percent) => ltr(`${percent}%`);

  const formatPhone = (phone) =>
    ltr(phone.replace(/^(\+971)(\d{2})(\d{3})(\d{4})$/, '$1\u00A0$2\u00A0$3\u00A0$4'));

  function inDubai(parts) {
    const styles = {};
    return (instant) => {
      const locale = DATE_LOCALES[words.language];
      styles[locale] ??= new Intl.DateTimeFormat(locale, { ...parts, timeZone: TIME_ZONE });
      return styles[locale].format(new Date(instant));
    };
  }

  const formatDate = inDubai({ ...DAY, year: 'numeric' });
  const formatShortDate = inDubai(DAY);
  const formatMonth = inDubai({ month: 'short' });
  const formatTime = inDubai(TIME);
  const formatDateTime = inDubai({ ...DAY, year: 'numeric', ...TIME });

  /** Today, Yesterday, or the date. */
  function formatDay(instant, now) {
    if (dubaiDay(instant) === dubaiDay(now)) return words.t('common.today');
    if (dubaiDay(instant) === dubaiDay(daysAfter(now, -1))) return words.t('common.yesterday');
    return formatDate(instant);
  }

  /** The time until an instant in its largest unit, worded to follow "in". */
  function formatTimeLeft(until, now) {
    const leftMs = new Date(until) - new Date(now);
    if (leftMs >= DAY_MS) {
      // By the calendar, so that it agrees with a date shown beside it.
      const count = (Date.parse(dubaiDay(until)) - Date.parse(dubaiDay(now))) / DAY_MS;
      return words.t('common.days', { count });
    }
    const [unit, unitMs] = leftMs >= HOUR_MS ? ['hours', HOUR_MS] : ['minutes', MINUTE_MS];
    return words.t(`common.${unit}`, { count: Math.max(1, Math.round(leftMs / unitMs)) });
  }

  /** A record's titleAr or titleEn (or nameAr or name) in the chosen language, else in English. */
  const localised = (record, field) =>
    (isArabic() && record[`${field}Ar`]) || record[`${field}En`] || record[field] || '';

  return {
    ltr,
    isolate,
    isolateLines,
    formatNumber,
    formatAed,
    formatPrice,
    formatPoints,
    formatMultiplier,
    formatPercent,
    formatPhone,
    formatDate,
    formatShortDate,
    formatMonth,
    formatTime,
    formatDateTime,
    formatDay,
    formatTimeLeft,
    localised,
  };
}

/** Lets a sentence ask for a format, as in {{total, aed}}. */
export function teachFormats(words, format) {
  const named = {
    aed: format.formatAed,
    price: format.formatPrice,
    number: format.formatNumber,
    points: format.formatPoints,
    multiplier: format.formatMultiplier,
    date: format.formatDate,
    datetime: format.formatDateTime,
    ltr: format.ltr,
    isolate: format.isolate,
  };
  for (const [name, show] of Object.entries(named))
    words.services.formatter.add(name, (value) => show(value));
}
