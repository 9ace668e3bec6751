import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import type { FileDownload } from '../http/file-transfer';

/** Pass amounts as numbers: a string that starts with `-` or `=` is escaped as text. */
export type CsvRow = (string | number | null)[];

/** Streams `rows` as UTF-8 with a byte order mark, which spreadsheets need to read accents. */
export function createCsvDownload(
  fileName: string,
  headings: string[],
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>,
): FileDownload {
  const content = stringify({
    bom: true,
    header: true,
    columns: headings,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
  // On failure `pipeline` destroys `content`, and Fastify then aborts and logs the response.
  pipeline(Readable.from(rows), content, () => undefined);
  return { fileName, mimeType: 'text/csv; charset=utf-8', content };
}
