const GENERIC_WORDS = new Set([
  'pt',
  'cv',
  'ud',
  'pd',
  'tbk',
  'toko',
  'warung',
  'bapak',
  'bpk',
  'ibu',
  'sdr',
  'sdri',
  'h',
  'hj',
]);

function splitName(name: string): string[] {
  const words = name
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu);
  return (words ?? []).filter((word) => !GENERIC_WORDS.has(word));
}

/** Banks print names in capitals, without a legal form, and with words cut short or left off the end. */
export function isSameHolder(printedName: string, knownName: string): boolean {
  const printedWords = splitName(printedName);
  const knownWords = splitName(knownName);
  const pairs = printedWords
    .slice(0, knownWords.length)
    .map((word, index) => [word, knownWords[index] ?? ''] as const);
  const minPairCount = Math.min(2, Math.max(printedWords.length, knownWords.length));
  return (
    pairs.length >= minPairCount &&
    pairs.some(([printed, known]) => printed === known) &&
    pairs.every(([printed, known]) => known.startsWith(printed) || printed.at(0) === known)
  );
}
