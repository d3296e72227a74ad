// Plain ES, with nothing of React Native, so that the browser tests word things as the app does.
import { SIGN_IN_CODE_LENGTH } from '../../rules/choices.js';
import { MAX_CAMPAIGN_MULTIPLIER, MIN_WITHDRAWAL_AED, POINTS_PER_AED } from '../../rules/points.js';
import { COD_LIMIT_AED, MAX_CART_LINES } from '../../rules/pricing.js';
import { RETURN_WINDOW_DAYS } from '../../rules/returns.js';
import { aed } from '../../rules/money.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, daysAfter, dubaiDay } from '../../rules/time.js';

export const TIME_ZONE = 'Asia/Dubai';

/** Figures that no terms change, which any sentence may name without being given them. */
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
// With `hour12`, British English counts the hours from 0, and half past noon reads "0:30 pm".
const TIME = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
const ENGLISH_ORDINALS = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const ARABIC_ORDINALS =
  'الأول الثاني الثالث الرابع الخامس السادس السابع الثامن التاسع العاشر'.split(' ');

/** Figures and dates in the language of an i18next instance. Digits are Latin in both. */
export function createFormats(words) {
  const isArabic = () => words.language === 'ar';

  function withSign(style, value, signed) {
    const digits = style.format(Math.abs(value));
    if (value < 0) return format.ltr(`−${digits}`);
    return signed && value > 0 ? format.ltr(`+${digits}`) : digits;
  }

  const inDirhams = (figure) => `${figure}\u00A0${words.t('common.aed')}`;

  function inDubai(parts) {
    const styles = {};
    return (instant) => {
      const locale = DATE_LOCALES[words.language];
      styles[locale] ??= new Intl.DateTimeFormat(locale, { ...parts, timeZone: TIME_ZONE });
      // A time never wraps before its am or pm.
      return styles[locale].format(new Date(instant)).replace(/(:\d\d) /, '$1\u00A0');
    };
  }

  const format = {
    /** Keeps a phone number, an IBAN or a sign in its order within Arabic. For display only. */
    ltr: (text) => (isArabic() ? `\u2066${text}\u2069` : String(text)),

    /** Lets text of either language, such as a name or a title, keep its own order in a sentence. */
    isolate: (text) => `\u2068${text}\u2069`,

    /** The same for a message, since a line break ends an isolate. */
    isolateLines: (text) => text.replace(/.+/g, format.isolate),

    formatNumber: (value, { signed } = {}) => withSign(PLAIN, Number(value), signed),

    formatAed: (amount, { signed } = {}) => inDirhams(withSign(CENTS, Number(aed(amount)), signed)),

    /** An amount in a sentence: whole dirhams drop their zeros. */
    formatPrice: (amount) =>
      Number.isInteger(Number(amount))
        ? inDirhams(format.formatNumber(amount))
        : format.formatAed(amount),

    formatPoints: (points, options) =>
      words.t('common.points', {
        count: Math.abs(points),
        figure: format.formatNumber(points, options),
      }),

    formatMultiplier: (multiplier) => format.ltr(`${Number(multiplier)}×`),

    formatPercent: (percent) => format.ltr(`${percent}%`),

    /** "2nd", or in Arabic the word that follows a masculine noun. */
    formatOrdinal: (count) =>
      isArabic()
        ? (ARABIC_ORDINALS[count - 1] ?? `رقم ${count}`)
        : count + ENGLISH_ORDINALS[new Intl.PluralRules('en', { type: 'ordinal' }).select(count)],

    formatPhone: (phone) =>
      format.ltr(phone.replace(/^(\+971)(\d{1,2})(\d{3})(\d{4})$/, '$1\u00A0$2\u00A0$3\u00A0$4')),

    formatDate: inDubai({ ...DAY, year: 'numeric' }),
    formatShortDate: inDubai(DAY),
    formatMonth: inDubai({ month: 'short' }),
    formatMonthAndYear: inDubai({ month: 'long', year: 'numeric' }),
    formatTime: inDubai(TIME),
    formatDateTime: inDubai({ ...DAY, year: 'numeric', ...TIME }),

    /** Today, Yesterday, or the date. */
    formatDay(instant, now) {
      if (dubaiDay(instant) === dubaiDay(now)) return words.t('common.today');
      if (dubaiDay(instant) === dubaiDay(daysAfter(now, -1))) return words.t('common.yesterday');
      return format.formatDate(instant);
    },

    /** The time until an instant, worded to follow "in". Days are Dubai's, as the date beside them is. */
    formatTimeLeft(until, now) {
      const leftMs = new Date(until) - new Date(now);
      const [unit, count] =
        leftMs >= DAY_MS
          ? ['days', (new Date(dubaiDay(until)) - new Date(dubaiDay(now))) / DAY_MS]
          : leftMs >= HOUR_MS
            ? ['hours', leftMs / HOUR_MS]
            : ['minutes', leftMs / MINUTE_MS];
      return words.t(`common.${unit}`, { count: Math.max(1, Math.round(count)) });
    },

    /** A record's titleAr or titleEn (or nameAr or name) in the chosen language, else in English. */
    localised: (record, field) =>
      (isArabic() && record[`${field}Ar`]) || record[`${field}En`] || record[field] || '',
  };
  return format;
}

/** Lets a sentence ask for a format, as in {{total, aed}}. */
export function teachFormats(words, format) {
  const named = {
    aed: format.formatAed,
    price: format.formatPrice,
    number: format.formatNumber,
    points: format.formatPoints,
    multiplier: format.formatMultiplier,
    percent: format.formatPercent,
    ordinal: format.formatOrdinal,
    days: (count) => words.t('common.days', { count }),
    tier: (tier) => words.t(`common.tiers.${tier}`),
    date: format.formatDate,
    shortdate: format.formatShortDate,
    month: format.formatMonthAndYear,
    datetime: format.formatDateTime,
    ltr: format.ltr,
    isolate: format.isolate,
  };
  for (const [name, show] of Object.entries(named))
    words.services.formatter.add(name, (value) => show(value));
}
