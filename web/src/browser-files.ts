import type { FileAccess } from '@/services/device/device';
import { pickDocuments } from '@/services/device/pickers';

export const browserFiles: FileAccess = {
  pickDocuments,

  async createUploadBody({ uri, fileName }) {
    const body = new FormData();
    body.append('file', await (await fetch(uri)).blob(), fileName);
    return body;
  },

  shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  printHtml(html) {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
    return Promise.resolve();
  },

  deleteCachedFile: (uri) => URL.revokeObjectURL(uri),

  // Downloads belong to the browser, so the app keeps no copies.
  clearFileCache: () => undefined,
};
