import type { Language } from '../i18n/language';
import { ExactDecimal, type DecimalString } from './decimal';
import type { Rupiah } from './rupiah';

const MINUS_SIGN = '\u2212';
const CURRENCY_PREFIX = 'Rp\u00a0';
const LOCALES: Record<Language, string> = { en: 'en-US', id: 'id-ID' };

const COMPACT_UNITS = [
  { size: 1e12, en: 'tn', id: '\u00a0T' },
  { size: 1e9, en: 'bn', id: '\u00a0M' },
  { size: 1e6, en: 'm', id: '\u00a0jt' },
  { size: 1e3, en: 'k', id: '\u00a0rb' },
] as const;

// Constructing an Intl.NumberFormat is slow enough to drop frames in a long list.
const numberFormatCache = new Map<string, Intl.NumberFormat>();

function getNumberFormat(language: Language, fractionDigits: number): Intl.NumberFormat {
  const cacheKey = `${language}:${fractionDigits}`;
  let numberFormat = numberFormatCache.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(LOCALES[language], {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    numberFormatCache.set(cacheKey, numberFormat);
  }
  return numberFormat;
}

function getSignPrefix(value: number | DecimalString): string {
  return Number(value) < 0 ? MINUS_SIGN : '';
}

function formatMagnitude(value: number | DecimalString, language: Language): string {
  const fractionDigits = String(value).split('.')[1]?.length ?? 0;
  return getNumberFormat(language, fractionDigits).format(Math.abs(Number(value)));
}

function formatCompactMagnitude(amount: Rupiah, language: Language): string {
  // 999,950 rounds to 1,000k, so it belongs to the next unit.
  const unit = COMPACT_UNITS.find(({ size }) => Math.abs(amount) >= size - size / 20_000);
  if (!unit) return formatMagnitude(amount, language);
  const scaled = new ExactDecimal(amount).dividedBy(unit.size).toDecimalPlaces(1).toString();
  return formatMagnitude(scaled, language) + unit[language];
}

/** Groups digits and keeps the fraction digits that `value` has: `"0.0800"` keeps four. */
export function formatNumber(value: number | DecimalString, language: Language): string {
  return getSignPrefix(value) + formatMagnitude(value, language);
}

/** `+3,400,000` or `−1,500,000`. */
export function formatSignedNumber(value: number | DecimalString, language: Language): string {
  return (Number(value) > 0 ? '+' : '') + formatNumber(value, language);
}

/** `Rp 839,583.33` in English, `Rp 839.583,33` in Indonesian. */
export function formatRupiah(amount: Rupiah | DecimalString, language: Language): string {
  return getSignPrefix(amount) + CURRENCY_PREFIX + formatMagnitude(amount, language);
}

/** `12.4m` in English, `12,4 jt` in Indonesian. */
export function formatCompactNumber(amount: Rupiah, language: Language): string {
  return getSignPrefix(amount) + formatCompactMagnitude(amount, language);
}

export function formatCompactRupiah(amount: Rupiah, language: Language): string {
  return getSignPrefix(amount) + CURRENCY_PREFIX + formatCompactMagnitude(amount, language);
}

export function formatPercent(ratePercent: number | DecimalString, language: Language): string {
  return `${formatNumber(ratePercent, language)}%`;
}
