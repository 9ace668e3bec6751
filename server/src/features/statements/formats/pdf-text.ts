import { MAX_STATEMENT_PAGES } from '@bekal/core/statements/limits';
import {
  getDocument,
  Util,
  VerbosityLevel,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { cleanCell, UnreadableStatementError } from '../parser/grid';

/** A run of text. Positions are in points from the top left of the page as it is displayed. */
export interface Phrase {
  text: string;
  left: number;
  right: number;
}

export interface TextLine {
  baseline: number;
  fontSize: number;
  /** From left to right. */
  phrases: Phrase[];
}

type Fragment = Phrase & Omit<TextLine, 'phrases'>;

const MAX_BASELINE_OFFSET_EM = 0.3;
const MAX_LETTER_GAP_EM = 0.12;
const MAX_WORD_GAP_EM = 0.65;
/** Steeper text is a watermark or a note in the margin. */
const MAX_TEXT_SLOPE = 0.1;

async function readFragments(page: PDFPageProxy): Promise<Fragment[]> {
  const { transform } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [run = 0, rise = 0, , , left = 0, baseline = 0] = Util.transform(
      transform,
      item.transform,
    ) as number[];
    if (Math.abs(rise) > run * MAX_TEXT_SLOPE) return [];
    return {
      text: cleanCell(item.str),
      left,
      right: left + item.width,
      baseline,
      fontSize: item.height,
    };
  });
}

function joinFragments({ phrases: fragments, fontSize }: TextLine): Phrase[] {
  const phrases: Phrase[] = [];
  for (const { text, left, right } of fragments.toSorted(
    (first, second) => first.left - second.left,
  )) {
    const previous = phrases.at(-1);
    const gapEm = previous ? (left - previous.right) / fontSize : Infinity;
    if (previous && Math.abs(gapEm) <= MAX_WORD_GAP_EM) {
      previous.text += gapEm > MAX_LETTER_GAP_EM ? ` ${text}` : text;
      previous.right = right;
    } else {
      phrases.push({ text, left, right });
    }
  }
  return phrases;
}

function groupIntoLines(fragments: Fragment[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const { baseline, fontSize, ...phrase } of fragments.toSorted(
    (upper, lower) => upper.baseline - lower.baseline,
  )) {
    const line = lines.at(-1);
    if (line && baseline - line.baseline <= MAX_BASELINE_OFFSET_EM * line.fontSize)
      line.phrases.push(phrase);
    else lines.push({ baseline, fontSize, phrases: [phrase] });
  }
  return lines.map((line) => ({ ...line, phrases: joinFragments(line) }));
}

function convertPdfError(error: unknown, password: string | undefined): UnreadableStatementError {
  if (error instanceof UnreadableStatementError) return error;
  if (!(error instanceof Error) || error.name !== 'PasswordException')
    return new UnreadableStatementError('statement_damaged');
  return new UnreadableStatementError(
    password ? 'statement_password_incorrect' : 'statement_password_required',
  );
}

/** Returns the lines of text of each page, from top to bottom. */
export async function readPdfPages(content: Buffer, password?: string): Promise<TextLine[][]> {
  const loadingTask = getDocument({
    data: new Uint8Array(content),
    password,
    isEvalSupported: false,
    stopAtErrors: true,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loadingTask.promise;
    if (pdf.numPages > MAX_STATEMENT_PAGES)
      throw new UnreadableStatementError('statement_too_many_pages');
    const pages: TextLine[][] = [];
    for (let pageNo = 1; pageNo <= pdf.numPages; pageNo += 1) {
      pages.push(groupIntoLines(await readFragments(await pdf.getPage(pageNo))));
    }
    if (pages.every((lines) => lines.length === 0))
      throw new UnreadableStatementError('statement_scanned');
    return pages;
  } catch (error) {
    throw convertPdfError(error, password);
  } finally {
    await loadingTask.destroy();
  }
}
