import { readFileSync } from 'node:fs';
import { drawLetterhead, drawRows, renderPdf } from '@bekal/server/platform/files/pdf';
import type { UploadedFile } from '@bekal/server/platform/http/file-transfer';

export function readSamplePhoto(fileName: 'id-card.png' | 'selfie.png'): UploadedFile {
  return { fileName, content: readFileSync(new URL(fileName, import.meta.url)) };
}

export async function createSampleInvoice(): Promise<UploadedFile> {
  const content = await renderPdf('Faktur contoh', (pdf) => {
    drawLetterhead(pdf, 'Faktur contoh', 'A sample invoice for development');
    drawRows(pdf, [
      ['Kepada', 'PT Sumber Makmur'],
      ['Keterangan', 'Seragam kerja, 400 set'],
      ['Jumlah', 'Rp 50.000.000'],
    ]);
  });
  return { fileName: 'invoice.pdf', content };
}
