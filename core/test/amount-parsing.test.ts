import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatRupiah } from '../src/money/format';
import { applyAmountEdit, parseAmount, parsePercent } from '../src/money/parse';

function typeCharacters(characters, language) {
  return [...characters].reduce(
    (text, character) => applyAmountEdit(text, text + character, language),
    '',
  );
}

describe('parseAmount', () => {
  test.each([
    ['Rp1.500.000,00', 1_500_000],
    ['1,500,000', 1_500_000],
    ['Rp 10.000,-', 10_000],
    ['IDR 1,500,000.00', 1_500_000],
    ['rp. 1 500 000', 1_500_000],
    ['1500000,00', 1_500_000],
    ['1,5 jt', 1_500_000],
    ['500rb', 500_000],
  ])('reads %s as %i', (text, expected) => {
    expect(parseAmount(text).amount).toBe(expected);
  });

  test.each([
    ['10.5', 'amount_ambiguous'],
    ['1.500,000', 'amount_ambiguous'],
    ['0.500', 'amount_ambiguous'],
    ['1.500,50', 'amount_fractional'],
    ['1.250jt', 'amount_unreadable'],
    ['5M', 'amount_unreadable'],
    ['-5000', 'amount_unreadable'],
    ['9'.repeat(20), 'amount_unreadable'],
  ])('refuses %s with %s', (text, expected) => {
    expect(parseAmount(text).errorCode).toBe(expected);
  });

  test('reads back every formatted amount in both languages', () => {
    const property = fc.property(
      fc.maxSafeNat(),
      fc.constantFrom('en', 'id'),
      (amount, language) => {
        expect(parseAmount(formatRupiah(amount, language)).amount).toBe(amount);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test('returns a safe integer or an error code for arbitrary text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,- Rpjt') });
    const property = fc.property(textArbitrary, (text) => {
      const { amount, errorCode } = parseAmount(text);
      expect(Number.isSafeInteger(amount)).toBe(errorCode === null);
    });
    fc.assert(property, { seed: 2, numRuns: 2000 });
  });
});

describe('applyAmountEdit', () => {
  test('groups digits as they are typed', () => {
    expect(typeCharacters('1500000', 'id')).toBe('1.500.000');
  });

  test('regroups after a deleted digit', () => {
    expect(applyAmountEdit('10,000', '10,00', 'en')).toBe('1,000');
  });

  test('keeps a typed fraction as typed', () => {
    expect(typeCharacters('10.5', 'en')).toBe('10.5');
  });

  test.each(['en', 'id'])('keeps the value of typed separators in %s', (language) => {
    expect(parseAmount(typeCharacters('1.500.000', language)).amount).toBe(1_500_000);
  });

  test.each(['1500rb', '1500 RIBU'])('keeps the value of %s, typed key by key', (text) => {
    expect(parseAmount(typeCharacters(text, 'id')).amount).toBe(1_500_000);
  });

  test('normalizes a pasted amount', () => {
    expect(applyAmountEdit('', 'Rp1.500.000,00', 'en')).toBe('1,500,000');
  });
});

test.each([
  ['0,75', '0.75'],
  ['9 %', '9'],
  ['nine', null],
])('parsePercent reads %s as %s', (text, expected) => {
  expect(parsePercent(text)).toBe(expected);
});
