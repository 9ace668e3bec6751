import { CSV_TYPE, PDF_TYPE, XLSX_TYPE } from '@bekal/core/documents/limits';
import type { StatementProblem } from '@bekal/core/statements/schemas';
import { readCsvGrid } from '../formats/csv';
import { UnreadableStatementError, type GridRow } from '../parser/grid';
import { parseGrid } from '../parser/parse-grid';
import type { ParsedStatement } from '../transactions';

export interface ReadRequest {
  content: Buffer;
  mimeType: string;
  password?: string;
}

export type ReadResult = ParsedStatement | { problem: StatementProblem };

/** The PDF and XLSX libraries load on first use, which keeps a new reader process quick to start. */
async function readGrid({ content, mimeType, password }: ReadRequest): Promise<GridRow[]> {
  if (mimeType === CSV_TYPE) return readCsvGrid(content);
  if (mimeType === XLSX_TYPE) return (await import('../formats/xlsx')).readXlsxGrid(content);
  if (mimeType === PDF_TYPE) return (await import('../formats/pdf')).readPdfGrid(content, password);
  throw new UnreadableStatementError(
    mimeType.startsWith('image/') ? 'statement_scanned' : 'statement_damaged',
  );
}

/** Reads a file in the calling process, without limits. The server uses `readInSubprocess`. */
export async function readStatementFile(request: ReadRequest): Promise<ReadResult> {
  try {
    return parseGrid(await readGrid(request));
  } catch (error) {
    if (error instanceof UnreadableStatementError) return { problem: error.problem };
    throw error;
  }
}
