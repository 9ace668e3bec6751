import type { Figures } from '@bekal/core/i18n/language';
import type { StatementProblem, StatementProblemCode } from '@bekal/core/statements/schemas';

/** One line of a file of any format, as trimmed text. */
export interface GridRow {
  /** Null in a PDF, whose transactions are numbered in the order of printing. */
  line: number | null;
  cells: string[];
  /** Set on a PDF's letterheads and footers, whose cells do not follow the table's columns. */
  isOutsideTable?: boolean;
}

/** Stops the reading of a file, with a cause that its owner is shown. */
export class UnreadableStatementError extends Error {
  readonly problem: StatementProblem;

  constructor(code: StatementProblemCode, figures?: Figures) {
    super(`statement is unreadable with code ${code}`);
    this.problem = { code, figures };
  }
}

const MAX_QUOTED_LENGTH = 40;

export function createCellError(
  code: StatementProblemCode,
  line: number,
  text: string,
): UnreadableStatementError {
  return new UnreadableStatementError(code, { line, value: text.slice(0, MAX_QUOTED_LENGTH) });
}

const MAX_CELL_LENGTH = 500;

/** Also undoes the two ways in which banks stop a spreadsheet from converting a cell: `'01/11` and `="0012"`. */
export function cleanCell(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .slice(0, MAX_CELL_LENGTH)
    .trim()
    .replace(/^'|^=?"([^"]*)"$/, '$1');
}
