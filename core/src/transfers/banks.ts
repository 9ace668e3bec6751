// The facts come from dna-ardhi/kode-bank-indonesia (November 2026); see banks.LICENSE.
import bankRecords from './banks.json' with { type: 'json' };

export interface BankEntry {
  /** The three-digit clearing code. */
  code: string;
  bic: string;
  name: string;
  /** Full names, former names and the names of its apps. */
  aliases: string[];
}

/** BCA, BRI, Mandiri, BNI and BSI. */
const COMMON_BANK_CODES = ['014', '002', '008', '009', '451'];

const BANKS_BY_CODE = new Map<string, BankEntry>(bankRecords.map((bank) => [bank.code, bank]));

export function isBankCode(code: string): boolean {
  return BANKS_BY_CODE.has(code);
}

export function getBank(code: string): BankEntry {
  const bank = BANKS_BY_CODE.get(code);
  if (!bank) throw new RangeError(`bank code ${code} is not in banks.json`);
  return bank;
}

function normalizeTerm(text: string): string {
  return text.toLowerCase().replace(/\bbank\b|[\s.,'()-]/g, '');
}

const SEARCH_INDEX = [
  ...COMMON_BANK_CODES.map(getBank),
  ...bankRecords
    .filter((bank) => !COMMON_BANK_CODES.includes(bank.code))
    .sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1)),
].map((bank) => {
  const names = [bank.code, bank.name, ...bank.aliases];
  return { bank, terms: names.map(normalizeTerm), fullText: names.join(' ').toLowerCase() };
});

/**
 * Finds banks by name, alias or code: exact matches, then prefixes, then substrings.
 * An empty `search` lists every bank, the most common first.
 */
export function searchBanks(search: string): BankEntry[] {
  const searchTerm = normalizeTerm(search);
  const words = search.toLowerCase().split(/\s+/);
  const matches = [
    ...SEARCH_INDEX.filter(({ terms }) => terms.includes(searchTerm)),
    ...SEARCH_INDEX.filter(({ terms }) => terms.some((term) => term.startsWith(searchTerm))),
    ...SEARCH_INDEX.filter(({ fullText }) => words.every((word) => fullText.includes(word))),
  ];
  return [...new Set(matches)].map(({ bank }) => bank);
}
