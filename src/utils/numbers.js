import { Big } from 'big.js';

import { isRtl, t } from '../i18n';

// Three decimals are refused, because "1,500" would otherwise be read as one and a half.
const DECIMAL_PATTERN = /^-?(\d+\.?\d{0,2}|\.\d{1,2})$/;
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');
const MONEY_FORMAT = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });
const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Replaces Arabic-Indic and Persian digits, whose low four bits are their value, with ASCII. */
export function normalizeDigits(text) {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) & 0xf);
}

/** Parses "2.5", "2,5" or "٢٫٥". Returns null for blank text and NaN for any other text. */
export function parseDecimal(text) {
  const normalizedText = normalizeDigits(text.trim()).replace(/[,٫،]/, '.');
  if (normalizedText === '') return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Adds without binary rounding error: 7.1 three times is 21.3. */
export function sumDecimals(values) {
  return values.reduce((sum, value) => sum.plus(value), new Big(0)).toNumber();
}

export function formatSignedNumber(value) {
  const text = value < 0 ? `−${-value}` : `+${value}`;
  // The left-to-right mark keeps the sign in front of the digits.
  return isRtl() ? `\u200E${text}` : text;
}

export function formatNumber(value) {
  if (value < 0) return formatSignedNumber(value);
  return NUMBER_FORMAT.format(value);
}

export function formatMoney(amount, currency) {
  return `${MONEY_FORMAT.format(amount)} ${currency}`;
}

export function formatHours(hours) {
  return t('units.shortHours', { count: hours, value: formatNumber(hours) });
}

export function formatDays(days) {
  return t('units.days', { count: days });
}

export function formatByteCount(byteCount) {
  if (byteCount < BYTES_PER_MEGABYTE) {
    return t('units.kilobytes', { value: Math.ceil(byteCount / BYTES_PER_KILOBYTE) });
  }
  return t('units.megabytes', { value: Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1)) });
}
