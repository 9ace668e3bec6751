import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import { phoneFiles } from '../../phone/files';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'copy.jpg');
  file.create({ intermediates: true, overwrite: true });
  return file;
}

async function shareReport(fileName, bytes = [1]) {
  const content = Uint8Array.from(bytes).buffer;
  await phoneFiles.shareFile({ fileName, mimeType: 'text/csv', content });
  return new File(shareAsync.mock.lastCall[0]);
}

test('an upload streams from its URI under a name without percent escapes', async () => {
  globalThis.FormData = ReactNativeFormData;
  const uri = 'file:///cache/DocumentPicker/1.pdf';
  const body = await phoneFiles.createUploadBody({
    uri,
    fileName: 'Rekening Koran, Juli.pdf',
    mimeType: 'application/pdf',
  });
  const contentDisposition = 'form-data; name="file"; filename="Rekening-Koran-Juli.pdf"';
  expect(body.getParts()).toMatchObject([
    { uri, headers: { 'content-disposition': contentDisposition } },
  ]);
});

test('sharing a name again shares the new content', async () => {
  await shareReport('bekal-2027-01.csv', [1, 2, 3]);
  const sharedFile = await shareReport('bekal-2027-01.csv', [4, 5]);
  expect([...(await sharedFile.bytes())]).toEqual([4, 5]);
});

test('a file name cannot leave the export directory', async () => {
  const sharedFile = await shareReport('../INV/2027.pdf');
  expect(sharedFile.parentDirectory.name).toBe('exports');
});

test('a printed page is shared as a PDF', async () => {
  const uri = 'file:///cache/Print/1.pdf';
  printToFileAsync.mockResolvedValue({ uri });
  await phoneFiles.printHtml('<p>Invoice</p>');
  expect(shareAsync).toHaveBeenLastCalledWith(uri, { mimeType: 'application/pdf' });
});

test('deleting a cached file twice is not an error', () => {
  const file = createCachedFile('ImageManipulator');
  phoneFiles.deleteCachedFile(file.uri);
  phoneFiles.deleteCachedFile(file.uri);
  expect(file.exists).toBe(false);
});

test('clearing the cache deletes every picked, printed and shared copy', async () => {
  const files = [
    ...['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'].map(createCachedFile),
    await shareReport('bekal-2027-01.csv'),
  ];
  phoneFiles.clearFileCache();
  expect(files.filter((file) => file.exists)).toEqual([]);
});
