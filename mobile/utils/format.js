import i18next from 'i18next';
import { createFormats } from '../i18n/formats.mjs';

export { TIME_ZONE } from '../i18n/formats.mjs';

export const format = createFormats(i18next);

export const {
  ltr,
  isolate,
  isolateLines,
  formatNumber,
  formatAed,
  formatPrice,
  formatPoints,
  formatMultiplier,
  formatPercent,
  formatOrdinal,
  formatPhone,
  formatDate,
  formatShortDate,
  formatMonth,
  formatTime,
  formatDateTime,
  formatDay,
  formatTimeLeft,
  localised,
} = format;
