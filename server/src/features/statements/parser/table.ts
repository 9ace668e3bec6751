import { MAX_STATEMENT_ROWS } from '@bekal/core/statements/limits';
import { isBlankAmount, parseMarker, parsePrintedAmount } from './amounts';
import { findColumns, FLOW_ROLES, type ColumnRole, type Columns } from './columns';
import { isPendingMark, isTime, parsePrintedDate } from './dates';
import {
  assertRupiahCurrency,
  collectFacts,
  findFactName,
  isSummaryLine,
  matchFact,
  readLetterhead,
  type StatedFacts,
} from './facts';
import { UnreadableStatementError, type GridRow } from './grid';

/** A transaction as printed. A column that the table lacks, or a blank amount, is an empty string. */
export interface TableRow {
  line: number;
  date: string;
  description: string;
  amount: string;
  debit: string;
  credit: string;
  direction: string;
  balance: string;
  account: string;
  currency: string;
  status: string;
  /** The period stated above the row, which gives a date its year. */
  periodText: string | null;
}

type RowKind = 'transaction' | 'wrappedText' | 'dayHeading' | 'other';

const FAILED_STATUS = /^(gagal|batal|dibatalkan|ditolak|failed|cancell?ed|declined|rejected)$/i;
const PAGE_NUMBER = /\b(page|hal(aman)?)\b\W*\d|^\d+ ?(\/|of|dari) ?\d+$/i;
/** A whole transaction in one cell, as after a stray quotation mark or a change of separator. */
const UNSPLIT_TRANSACTION = /\d[-/. ](\d\d|[a-z]{3}).*([,;\t|]).*\2"?[\d.,]{4,}/i;

function selectCells(cells: string[], columns: Columns): Omit<TableRow, 'line' | 'periodText'> {
  const getText = (role: ColumnRole): string => cells[columns.indexOf(role)] ?? '';
  const getAmount = (role: ColumnRole): string =>
    isBlankAmount(getText(role)) ? '' : getText(role);
  const listTexts = (role: ColumnRole): string[] =>
    cells.filter((cell, index) => cell !== '' && columns[index] === role);
  const directions = listTexts('direction');
  return {
    date: isTime(getText('date')) && !parsePrintedDate(getText('date')) ? '' : getText('date'),
    description: listTexts('description').join(' '),
    amount: getAmount('amount'),
    debit: getAmount('debit'),
    credit: getAmount('credit'),
    direction: directions.find(parseMarker) ?? directions.join(' '),
    balance: getAmount('balance'),
    account: getText('account'),
    currency: getText('currency'),
    status: getText('status'),
  };
}

function classifyDatedRow(row: TableRow, flowTexts: string[]): RowKind {
  const factName = findFactName([row.description]);
  if (factName === 'openingBalance' || factName === 'closingBalance') return 'other';
  if (flowTexts.some(parsePrintedAmount)) return 'transaction';
  const texts = [row.description, row.balance, ...flowTexts].filter(Boolean);
  if (texts.length === 0) return 'dayHeading';
  return texts.some((text) => PAGE_NUMBER.test(text)) ? 'other' : 'transaction';
}

/** A row that has a date or an amount is a transaction unless it says what else it is. */
function classifyRow(row: TableRow, cells: string[], previousCells: string[]): RowKind {
  const flowTexts = FLOW_ROLES.map((role) => row[role]).filter(Boolean);
  if (parsePrintedDate(row.date) || isPendingMark(row.date))
    return classifyDatedRow(row, flowTexts);

  if (flowTexts.some(parsePrintedAmount)) {
    const isBelowSummaryHeadings =
      !/\d/.test(previousCells.join('')) &&
      isSummaryLine(previousCells) &&
      !findColumns(previousCells);
    const isLabelledFigure = isSummaryLine(cells) || cells.some(matchFact);
    return isLabelledFigure || isBelowSummaryHeadings ? 'other' : 'transaction';
  }
  const isOnlyDescription =
    row.description !== '' && row.date + row.balance + flowTexts.join('') === '';
  return isOnlyDescription && !isSummaryLine(cells) ? 'wrappedText' : 'other';
}

function assertWellFormed(kind: RowKind, line: number, cells: string[], columns: Columns): void {
  const isMalformed =
    kind === 'transaction'
      ? cells.slice(columns.length).some((cell) => /^[\d.,]+( ?[a-z]{1,2})?$/i.test(cell))
      : kind === 'other' && !findFactName(cells) && UNSPLIT_TRANSACTION.test(cells[0] ?? '');
  if (isMalformed) throw new UnreadableStatementError('statement_row_malformed', { line });
}

/** Finds the table by its headings, and separates its transactions from the text around them. */
export function extractTable(grid: GridRow[]): { rows: TableRow[]; facts: StatedFacts } {
  const headerIndex = grid.findIndex(({ cells }) => findColumns(cells));
  if (headerIndex < 0) throw new UnreadableStatementError('statement_table_missing');
  const facts = readLetterhead(grid.slice(0, headerIndex).map(({ cells }) => cells));

  const rows: TableRow[] = [];
  let columns: Columns = [];
  let previousCells: string[] = [];
  let headingDate = '';
  let openRow: TableRow | undefined;
  for (const { line, cells, isOutsideTable } of grid.slice(headerIndex)) {
    const row = {
      ...selectCells(cells, columns),
      line: line ?? rows.length + 1,
      periodText: facts.periodText,
    };
    const kind = isOutsideTable ? 'other' : classifyRow(row, cells, previousCells);
    if (!isOutsideTable) assertWellFormed(kind, row.line, cells, columns);
    previousCells = cells;

    if (kind === 'transaction') {
      assertRupiahCurrency(row.currency);
      openRow = { ...row, date: row.date || headingDate };
      if (!FAILED_STATUS.test(row.status)) rows.push(openRow);
    } else if (kind === 'wrappedText' && openRow) {
      openRow.description += ` ${row.description}`;
    } else if (kind === 'dayHeading') {
      headingDate = row.date;
    } else {
      openRow = undefined;
      const nextColumns = findColumns(cells);
      if (nextColumns) columns = nextColumns;
      else collectFacts(facts, cells);
    }
  }
  if (rows.length > MAX_STATEMENT_ROWS)
    throw new UnreadableStatementError('statement_too_many_rows');
  return { rows, facts };
}
