import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { strToU8, zipSync } from 'fflate';
import PDFDocument from 'pdfkit';
import { detectMimeType } from '../../src/features/documents/file-access';
import { readStatementFile } from '../../src/features/statements/reader/read-file';

export function readFixture(fileName) {
  return {
    fileName,
    content: readFileSync(new URL(`../fixtures/statements/${fileName}`, import.meta.url)),
  };
}

export function createCsv(lines, fileName = 'statement.csv') {
  return { fileName, content: Buffer.from(lines.join('\n')) };
}

/** Reads a file in the test's own process. */
export async function parseFile({ content }, password?) {
  return readStatementFile({ content, password, mimeType: await detectMimeType(content) });
}

export function parseCsv(lines) {
  return parseFile(createCsv(lines));
}

/** Each page is a list of lines, and each line is `[y, {x: text}]`. */
export async function createPdf(pages) {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (const lines of pages) {
    pdf.addPage({ size: 'A4', margin: 0 }).fontSize(8);
    for (const [y, textsByX] of lines) {
      for (const [x, text] of Object.entries(textsByX))
        pdf.text(text, Number(x), y, { lineBreak: false });
    }
  }
  pdf.end();
  return { fileName: 'statement.pdf', content: await buffer(pdf) };
}

const SPREADSHEET_EPOCH_MS = Date.parse('1899-12-30');
const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

function renderCell(value, reference) {
  if (value instanceof Date)
    return `<c r="${reference}" s="1"><v>${(value - SPREADSHEET_EPOCH_MS) / 86_400_000}</v></c>`;
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function renderSheet(rows) {
  const renderedRows = rows.map((cells, rowIndex) => {
    const renderedCells = cells.map((value, index) =>
      renderCell(value, 'ABCDEFGH'[index] + (rowIndex + 1)),
    );
    return `<row r="${rowIndex + 1}">${renderedCells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${renderedRows.join('')}</sheetData></worksheet>`;
}

/** Each sheet is a list of rows of strings, numbers and dates. */
export function createXlsx(sheets) {
  const renderEach = (render) => sheets.map((_, index) => render(index + 1)).join('');
  const parts = {
    '[Content_Types].xml':
      '<Types><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>',
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${renderEach((no) => `<sheet name="Sheet${no}" sheetId="${no}" r:id="rId${no}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>${renderEach((no) => `<Relationship Id="rId${no}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${no}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      sheets.map((rows, index) => [`xl/worksheets/sheet${index + 1}.xml`, renderSheet(rows)]),
    ),
  };
  const files = Object.fromEntries(
    Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]),
  );
  return { fileName: 'statement.xlsx', content: Buffer.from(zipSync(files)) };
}
