import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';

/** A parsed font caches every character that it meets, and users choose the text. */
const MAX_DOCUMENTS_PER_PARSE = 200;

const require = createRequire(import.meta.url);

function readFont(weight: string): Buffer {
  return readFileSync(
    require.resolve(`@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`),
  );
}

export const FONTS = { regular: readFont('500Medium'), bold: readFont('700Bold') };

let parsedFonts: [name: string, font: unknown][] = [];
let documentCount = 0;

/** Documents share the parsed fonts, because decoding their tables takes longer than drawing a page. */
export function registerFonts(pdf: PDFKit.PDFDocument): void {
  if (documentCount % MAX_DOCUMENTS_PER_PARSE === 0)
    parsedFonts = Object.entries(FONTS).map(([name, file]) => [name, parseFont(file)]);
  documentCount += 1;
  // pdfkit accepts a fontkit font, which @types/pdfkit does not declare.
  for (const [name, font] of parsedFonts)
    pdf.registerFont(name, font as PDFKit.Mixins.PDFFontSource);
}
