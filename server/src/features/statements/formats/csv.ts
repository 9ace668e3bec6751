import { MAX_STATEMENT_ROWS } from '@bekal/core/statements/limits';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { findColumns } from '../parser/columns';
import { cleanCell, UnreadableStatementError, type GridRow } from '../parser/grid';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 200;
/** A transaction may be followed by a line for its time, or by a blank one. */
const MAX_RECORD_COUNT = 3 * MAX_STATEMENT_ROWS;

function parseRecords(content: Buffer, options: Options): string[][] {
  return parse(content, {
    ...options,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
  });
}

/** The delimiter is the one that splits some line into the headings of a statement. */
function findDelimiter(content: Buffer): string | undefined {
  return DELIMITERS.find((delimiter) =>
    parseRecords(content, { delimiter, quote: false, to: MAX_HEADER_LINE }).some((record) =>
      findColumns(record.map(cleanCell)),
    ),
  );
}

export function readCsvGrid(content: Buffer): GridRow[] {
  const delimiter = findDelimiter(content);
  if (!delimiter) throw new UnreadableStatementError('statement_table_missing');

  const grid: GridRow[] = [];
  let line = 1;
  const addRecord = (record: string[]): null => {
    if (grid.length >= MAX_RECORD_COUNT)
      throw new UnreadableStatementError('statement_too_many_rows');
    grid.push({ line, cells: record.map(cleanCell) });
    line += record.join('').split(/\r\n|\n|\r/).length;
    return null;
  };
  try {
    parseRecords(content, { delimiter, on_record: addRecord });
  } catch (error) {
    throw error instanceof CsvError
      ? new UnreadableStatementError('statement_row_malformed', { line })
      : error;
  }
  return grid;
}
