import { isBlankAmount, parseMarker, parsePrintedAmount } from '../parser/amounts';
import { findColumns, matchHeading, type ColumnRole } from '../parser/columns';
import { isPendingMark, isTime, parsePrintedDate } from '../parser/dates';
import type { Phrase, TextLine } from './pdf-text';

export type Heading = Phrase & { role: ColumnRole | undefined };

const MAX_HEADER_LINE_COUNT = 3;
const MAX_LINE_SPACING_EM = 1.8;

export function isMoneyColumn({ role }: Heading): boolean {
  return role === 'amount' || role === 'debit' || role === 'credit' || role === 'balance';
}

export function areLinesAdjacent(upper: TextLine, lower: TextLine): boolean {
  return lower.baseline - upper.baseline <= MAX_LINE_SPACING_EM * upper.fontSize;
}

/** Negative for phrases that are apart: it is then the width of the gap. */
function measureOverlap(first: Phrase, second: Phrase): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Joins words that are stacked into one heading. An unknown translation below a heading is dropped. */
function stackPhrases(lines: TextLine[]): Phrase[] {
  const stacks: Phrase[] = [];
  for (const phrase of lines.flatMap((line) => line.phrases)) {
    const stack = stacks.find((candidate) => measureOverlap(candidate, phrase) > 0);
    if (!stack) {
      stacks.push({ ...phrase });
      continue;
    }
    const joinedText = `${stack.text} ${phrase.text}`;
    if (matchHeading(joinedText) || !matchHeading(stack.text)) stack.text = joinedText;
    stack.left = Math.min(stack.left, phrase.left);
    stack.right = Math.max(stack.right, phrase.right);
  }
  return stacks.sort((first, second) => first.left - second.left);
}

/** Returns the table's header if it starts at `startIndex`. It may be wrapped or bilingual. */
export function findHeader(
  lines: TextLine[],
  startIndex: number,
): { headings: Heading[]; lineCount: number } | null {
  const headerLines: TextLine[] = [];
  for (const line of lines.slice(startIndex, startIndex + MAX_HEADER_LINE_COUNT)) {
    const previous = headerLines.at(-1);
    const isConnected = previous
      ? areLinesAdjacent(previous, line)
      : line.phrases.some(({ text }) => matchHeading(text));
    if (!isConnected || line.phrases.some(({ text }) => /[\d:]/.test(text))) break;
    headerLines.push(line);
  }
  for (let lineCount = headerLines.length; lineCount > 0; lineCount -= 1) {
    const phrases = stackPhrases(headerLines.slice(0, lineCount));
    const roles = findColumns(phrases.map(({ text }) => text));
    if (roles)
      return {
        lineCount,
        headings: phrases.map((phrase, index) => ({ ...phrase, role: roles[index] })),
      };
  }
  return null;
}

export function fitsColumn(text: string, heading: Heading): boolean {
  if (heading.role === 'date')
    return (
      parsePrintedDate(text) !== null ||
      isTime(text) ||
      isPendingMark(text) ||
      /^20\d\d$/.test(text)
    );
  if (isMoneyColumn(heading))
    return parsePrintedAmount(text) !== null || parseMarker(text) !== null || isBlankAmount(text);
  return heading.role !== 'direction' || parsePrintedAmount(text) === null;
}

/**
 * A PDF has no cell borders to go by, and a heading may be centred over a wide column. So a phrase
 * goes to a column that it overlaps, else to the one on its left, else to the nearest that it fits.
 */
export function findHeadingOf(phrase: Phrase, headings: Heading[]): Heading | undefined {
  const nearestFirst = headings.toSorted(
    (first, second) => measureOverlap(second, phrase) - measureOverlap(first, phrase),
  );
  const overlapping = nearestFirst.filter((heading) => measureOverlap(heading, phrase) > 0);
  const leftNeighbours = headings.filter(({ left }) => left <= phrase.left).slice(-1);
  const candidates = overlapping.length > 0 ? overlapping : [...leftNeighbours, ...nearestFirst];
  return candidates.find((heading) => fitsColumn(phrase.text, heading)) ?? nearestFirst[0];
}
