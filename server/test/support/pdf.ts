import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns the text of the first page. */
export async function readPdfText(content) {
  const document = await getDocument({ data: new Uint8Array(content) }).promise;
  const { items } = await (await document.getPage(1)).getTextContent();
  await document.destroy();
  return items.map((item) => item.str).join(' ');
}
