import { ExactDecimal } from '@bekal/core/money/decimal';
import { SEN_PER_RUPIAH, type Sen } from '../transactions';

/** 1 is money in, and -1 is money out. */
export type Sign = 1 | -1;

export interface PrintedAmount {
  magnitude: Sen;
  /** Null if the text has neither a sign nor a marker. */
  sign: Sign | null;
  groupSeparator?: string;
  decimalSeparator?: string;
  /** True for text such as `50.000`, whose one separator could also start three decimals. */
  isGroupingAssumed: boolean;
}

const DEBIT_MARKER = /^(d|db|dr|debit|debet|((dana|uang) )?keluar|pengeluaran|out|-)\.?$/i;
const CREDIT_MARKER = /^(k|c|cr|kr|kredit|credit|((dana|uang) )?masuk|pemasukan|in|\+)\.?$/i;
const AFFIXED_NUMBER = /^([a-z]+\.?|[+-])? ?([\d.,](?:[\d.,' ]*\d)?) ?([a-z]+\.?|[+-])?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d+))?$/;
const UNGROUPED_NUMBER = /^(?=.*\d)(\d*)()(?:([.,])(\d+))?$/;

export function parseMarker(text: string): Sign | null {
  if (DEBIT_MARKER.test(text)) return -1;
  return CREDIT_MARKER.test(text) ? 1 : null;
}

/** True for a cell that states no amount, which spreadsheets also show as `-` or `Rp -`. */
export function isBlankAmount(text: string): boolean {
  return /^(rp\.?|idr)? ?[-–—]*$/i.test(text);
}

/** `1.23E+11` stays as it is, and so is refused: a spreadsheet has cut digits off it. */
function expandExponent(text: string, digit: string, fraction: string, exponent: string): string {
  if (fraction.length < Number(exponent)) return text;
  return new ExactDecimal(`${digit}.${fraction}0e${exponent}`).toFixed(2);
}

function normalizeAmount(text: string): string {
  return text
    .toLowerCase()
    .replace(/\b(\d)(?=[.,e])[.,]?(\d*)e([+-]?\d\d?)\b/, expandExponent)
    .replace(/[−–—]/g, '-')
    .replaceAll('’', "'")
    .replace(/(rp\.?|idr) ?|[.,]-+(?=$| )/g, '')
    .replace(/\(([a-z]+)\)/, '$1')
    .trim()
    .replace(/^\((.*?) ?\)$/, '-$1');
}

/** Parses `1,828,571.00 CR`, `-Rp7.433.900,00`, `(500)` or `.00`. Returns null for any other text. */
export function parsePrintedAmount(text: string): PrintedAmount | null {
  const [, prefix, number = '', suffix] = AFFIXED_NUMBER.exec(normalizeAmount(text)) ?? [];
  const signs = [prefix, suffix].filter((affix) => affix !== undefined).map(parseMarker);
  const match = GROUPED_NUMBER.exec(number) ?? UNGROUPED_NUMBER.exec(number);
  if (!match || signs.includes(null) || new Set(signs).size > 1) return null;

  const [, integerText = '', groupSeparator, decimalSeparator, fraction = ''] = match;
  const digits = integerText.replace(/\D/g, '');
  // Digits past the sen are a spreadsheet's floating-point noise.
  const sen = Math.round(Number(fraction.padEnd(3, '0').slice(0, 3)) / 10);
  const magnitude = Number(digits) * SEN_PER_RUPIAH + sen;
  if (!Number.isSafeInteger(magnitude)) return null;
  return {
    magnitude,
    sign: signs[0] ?? null,
    groupSeparator,
    decimalSeparator,
    isGroupingAssumed: !decimalSeparator && integerText.length === digits.length + 1,
  };
}

/** Adding zero turns the negative zero of `0.00 DB` into zero. */
export function applySign({ magnitude, sign }: Pick<PrintedAmount, 'magnitude' | 'sign'>): Sen {
  return magnitude * (sign ?? 1) + 0;
}
