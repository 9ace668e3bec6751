import type { Language } from '../i18n/language';
import { ExactDecimal, type DecimalString } from './decimal';
import { formatNumber } from './format';
import type { Rupiah } from './rupiah';

export type AmountParseResult =
  | { amount: Rupiah; errorCode: null }
  | { amount: null; errorCode: 'amount_unreadable' | 'amount_ambiguous' | 'amount_fractional' };

const CURRENCY_AFFIXES = /^(rp\.?|idr)|[.,]-+$/g;
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
const UNGROUPED_AMOUNT = /^(\d+)(?:[.,](\d{1,2}))?$/;
const ABBREVIATED_AMOUNT = /^(\d+(?:[.,]\d{1,2})?)(k|rb|ribu|jt|juta)$/;
/** An amount field turns a typed `1500rb` into this. `1.250jt` is not read: it may mean 1.25 million. */
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}(k|rb|ribu)$/;
const GROUP_LENGTH = 3;

function createParseResult(value: DecimalString): AmountParseResult {
  const decimal = new ExactDecimal(value);
  if (!decimal.isInteger()) return { amount: null, errorCode: 'amount_fractional' };
  if (decimal.gt(Number.MAX_SAFE_INTEGER)) return { amount: null, errorCode: 'amount_unreadable' };
  return { amount: decimal.toNumber(), errorCode: null };
}

/** Parses an amount in either number style: `Rp1.500.000,00`, `1,500,000`, `Rp 10.000,-`, `1,5 jt`. */
export function parseAmount(text: string): AmountParseResult {
  const compactText = text.toLowerCase().replace(/\s/g, '').replace(CURRENCY_AFFIXES, '');

  const [, groupedDigits, , groupedCents = '0'] = GROUPED_AMOUNT.exec(compactText) ?? [];
  if (groupedDigits)
    return createParseResult(`${groupedDigits.replace(/\D/g, '')}.${groupedCents}`);

  const [, digits, cents] = UNGROUPED_AMOUNT.exec(compactText) ?? [];
  // In `10.50` the separator may start either a fraction or an incomplete digit group.
  if (digits && (cents === undefined || digits.length > GROUP_LENGTH)) {
    return createParseResult(`${digits}.${cents ?? '0'}`);
  }

  const [, multiplier, unit] = ABBREVIATED_AMOUNT.exec(compactText) ?? [];
  if (multiplier && unit) {
    return createParseResult(`${multiplier.replace(',', '.')}e${unit.startsWith('j') ? 6 : 3}`);
  }

  if (GROUPED_THOUSANDS.test(compactText))
    return createParseResult(`${compactText.replace(/\D/g, '')}e3`);

  const isNumeric = /^\d[\d.,]*$/.test(compactText);
  return { amount: null, errorCode: isNumeric ? 'amount_ambiguous' : 'amount_unreadable' };
}

/** Parses a typed rate such as `0,75` or `9 %`. Returns null if `text` is not a decimal number. */
export function parsePercent(text: string): DecimalString | null {
  const normalizedText = text.replace(/[\s%]/g, '').replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText)
    ? new ExactDecimal(normalizedText).toFixed()
    : null;
}

function getInsertedText(previousText: string, nextText: string): string {
  const sharedLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previousText[prefixLength] === nextText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    suffixLength < sharedLength - prefixLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return nextText.slice(prefixLength, nextText.length - suffixLength);
}

function groupIfParsable(text: string, language: Language): string {
  const { amount } = parseAmount(text);
  return amount === null ? text : formatNumber(amount, language);
}

/**
 * Returns the text that an amount field shows after an edit from `previousText` to `nextText`.
 * Typed or deleted digits are regrouped, and pasted amounts are parsed. Once the user types a
 * separator, the text stays as typed, so that `10.5` never becomes `105`.
 */
export function applyAmountEdit(
  previousText: string,
  nextText: string,
  language: Language,
): string {
  const insertedText = getInsertedText(previousText, nextText);
  const wasGrouped = previousText === groupIfParsable(previousText.replace(/\D/g, ''), language);
  const isSingleKeystroke = Math.abs(nextText.length - previousText.length) === 1;
  if (isSingleKeystroke && insertedText.length <= 1) {
    const isDigitEdit = wasGrouped && /^\d?$/.test(insertedText);
    return isDigitEdit ? groupIfParsable(nextText.replace(/\D/g, ''), language) : nextText;
  }
  return groupIfParsable(nextText, language);
}
