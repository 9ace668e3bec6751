import readWorkbook, { type Row } from 'read-excel-file/node';
import { cleanCell, UnreadableStatementError, type GridRow } from '../parser/grid';

/** A date cell has no time zone, and the library returns its clock reading as UTC. */
function formatCell(value: Row[number]): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'number') return value.toFixed(Number.isInteger(value) ? 0 : 2);
  return typeof value === 'string' ? cleanCell(value) : '';
}

/** Reads every sheet in order, since some exports put each month on its own. */
export async function readXlsxGrid(content: Buffer): Promise<GridRow[]> {
  try {
    const sheets = await readWorkbook(content);
    return sheets.flatMap(({ data }) =>
      data.map((row, index) => ({ line: index + 1, cells: row.map(formatCell) })),
    );
  } catch {
    throw new UnreadableStatementError('statement_damaged');
  }
}
