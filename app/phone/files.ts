import { PDF_TYPE } from '@bekal/core/documents/limits';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileAccess } from '@/services/device/device';
import { pickDocuments } from '@/services/device/pickers';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const phoneFiles: FileAccess = {
  pickDocuments,

  createUploadBody({ uri, fileName, mimeType }) {
    const body = new FormData();
    // React Native's FormData streams a file from `{uri, name, type}`, which the DOM types do not describe.
    body.append('file', { uri, name: fileName, type: mimeType } as unknown as Blob);
    return Promise.resolve(body);
  },

  async shareFile({ fileName, mimeType, content }) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName.replace(/[^\w.-]+/g, '-'));
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async printHtml(html) {
    const { uri } = await printToFileAsync({ html });
    await shareAsync(uri, { mimeType: PDF_TYPE });
  },

  deleteExports() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
