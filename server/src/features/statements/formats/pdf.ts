import { parsePrintedAmount } from '../parser/amounts';
import { isPendingMark, parsePrintedDate } from '../parser/dates';
import { isSummaryLine } from '../parser/facts';
import type { GridRow } from '../parser/grid';
import {
  areLinesAdjacent,
  findHeader,
  findHeadingOf,
  fitsColumn,
  isMoneyColumn,
  type Heading,
} from './pdf-columns';
import { readPdfPages, type TextLine } from './pdf-text';

interface TableLine extends TextLine {
  cells: { text: string; heading: Heading | undefined }[];
  hasAmount: boolean;
  hasDate: boolean;
  isSummary: boolean;
}

function alignLine(line: TextLine, headings: Heading[]): TableLine {
  const cells = line.phrases.map((phrase) => ({
    text: phrase.text,
    heading: findHeadingOf(phrase, headings),
  }));
  return {
    ...line,
    cells,
    isSummary: isSummaryLine(cells.map(({ text }) => text)),
    hasAmount: cells.some(
      ({ text, heading }) => heading && isMoneyColumn(heading) && parsePrintedAmount(text),
    ),
    hasDate: cells.some(
      ({ text, heading }) =>
        heading?.role === 'date' && (parsePrintedDate(text) || isPendingMark(text)),
    ),
  };
}

/** Returns the index of the line below the widest gap after `startIndex`; of equal gaps, the last. */
function findWidestGap(lines: TableLine[], startIndex: number): number {
  const gaps = lines.map((line, index) =>
    index > startIndex ? Math.round(line.baseline - (lines[index - 1]?.baseline ?? 0)) : -1,
  );
  return gaps.lastIndexOf(Math.max(...gaps));
}

/**
 * Groups lines into rows that have at most one line of amounts and one date each. Wrapped text may
 * lie above its amount as well as below, so two rows part at the widest gap between them.
 */
function groupIntoRows(lines: TableLine[]): TableLine[][] {
  const rows: TableLine[][] = [];
  for (const line of lines) {
    const row = rows.at(-1) ?? [];
    const previous = row.at(-1);
    if (!previous || previous.isSummary || line.isSummary || !areLinesAdjacent(previous, line)) {
      rows.push([line]);
      continue;
    }
    const conflictIndex = row.findLastIndex(
      (other) => (other.hasAmount && line.hasAmount) || (other.hasDate && line.hasDate),
    );
    row.push(line);
    if (conflictIndex >= 0) rows.push(row.splice(findWidestGap(row, conflictIndex)));
  }
  return rows;
}

/** Wrapped text that spills into the date or an amount column belongs to the description. */
function mergeLines(lines: TableLine[], headings: Heading[]): string[] {
  const descriptionHeading = headings.find(({ role }) => role === 'description');
  const cells = lines.flatMap((line) =>
    line.cells.map(({ text, heading }) => {
      const isOverflow = !line.hasAmount && !line.hasDate && heading && !fitsColumn(text, heading);
      return { text, heading: isOverflow ? descriptionHeading : heading };
    }),
  );
  return headings.map((heading) =>
    cells
      .filter((cell) => cell.heading === heading)
      .map(({ text }) => text)
      .join(' '),
  );
}

/** Above a page's header, a number without a date is part of the letterhead. */
function convertLines(lines: TextLine[], headings: Heading[], isAboveHeader: boolean): GridRow[] {
  return groupIntoRows(lines.map((line) => alignLine(line, headings))).flatMap((row): GridRow[] =>
    row.some(({ hasDate, hasAmount }) => hasDate || (hasAmount && !isAboveHeader))
      ? [{ line: null, cells: mergeLines(row, headings) }]
      : row.map(({ phrases }) => ({
          line: null,
          cells: phrases.map(({ text }) => text),
          isOutsideTable: true,
        })),
  );
}

/** Rebuilds the table from positioned text. A page without a header keeps the columns of the one before. */
export async function readPdfGrid(content: Buffer, password?: string): Promise<GridRow[]> {
  const sections: GridRow[][] = [];
  let headings: Heading[] = [];
  for (const lines of await readPdfPages(content, password)) {
    let startIndex = 0;
    for (let index = 0; index < lines.length; index += 1) {
      const header = index >= startIndex && findHeader(lines, index);
      if (!header) continue;
      sections.push(convertLines(lines.slice(startIndex, index), headings, startIndex === 0));
      headings = header.headings;
      sections.push([{ line: null, cells: headings.map(({ text }) => text) }]);
      startIndex = index + header.lineCount;
    }
    sections.push(convertLines(lines.slice(startIndex), headings, false));
  }
  return sections.flat();
}
