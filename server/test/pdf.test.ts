import { expect, test } from 'vitest';
import { drawParagraph, renderPdf } from '../src/platform/files/pdf';
import { readPdfText } from './support/pdf';

const renderText = (text) => renderPdf('Title', (pdf) => drawParagraph(pdf, text));

test('a letter keeps its text after another document used its glyph inside an accented one', async () => {
  await renderText('éñü');
  expect(await readPdfText(await renderText('enu'))).toBe('enu');
});

test('documents rendered at the same time keep their own text', async () => {
  const texts = ['Toko Kenari', 'Café Mélati', 'Rp 1.500.000'];
  const documents = await Promise.all(texts.map(renderText));
  expect(await Promise.all(documents.map(readPdfText))).toEqual(texts);
});
