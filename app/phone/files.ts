import { PDF_TYPE } from '@bekal/core/documents/limits';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileAccess } from '@/services/device/device';
import { pickDocuments } from '@/services/device/pickers';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where Expo's modules write their copies inside the cache directory. They never delete them. */
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/** The result is safe in a path, and React Native's FormData does not percent-encode it. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[^\w.-]+/g, '-');
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const phoneFiles: FileAccess = {
  pickDocuments,

  createUploadBody({ uri, fileName, mimeType }) {
    const body = new FormData();
    // React Native's FormData streams a file from `{uri, name, type}`, which the DOM types do not describe.
    const part = { uri, name: sanitizeFileName(fileName), type: mimeType };
    body.append('file', part as unknown as Blob);
    return Promise.resolve(body);
  },

  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, sanitizeFileName(fileName));
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  async printHtml(html) {
    const { uri } = await printToFileAsync({ html });
    await shareAsync(uri, { mimeType: PDF_TYPE });
  },

  deleteCachedFile: (uri) => deleteIfExists(new File(uri)),

  clearFileCache() {
    for (const name of [EXPORT_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES])
      deleteIfExists(new Directory(Paths.cache, name));
  },
};
