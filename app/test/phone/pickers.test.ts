import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createPhotoPicker, pickDocuments } from '@/services/device/pickers';
import { createTestDevice } from '../support/device';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ORIGINAL_PHOTO = { uri: 'file:///cache/original.heic', width: 3000, height: 4000 };
const JPEG_URI = 'file:///cache/converted.jpg';

const { files } = createTestDevice();
const photoPicker = createPhotoPicker(files);
const resize = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [ORIGINAL_PHOTO] });
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ saveAsync: async () => ({ uri: JPEG_URI }) }),
  });
});

test("a photo's longer edge is scaled down", async () => {
  await photoPicker.takePhoto('back');
  expect(resize).toHaveBeenCalledWith({ height: 1600 });
});

test('the full-size photo is deleted once it is converted', async () => {
  await photoPicker.takePhoto('back');
  expect(files.deleteCachedFile.mock.calls).toEqual([[ORIGINAL_PHOTO.uri]]);
});

test('a cancelled camera gives no photo', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.takePhoto('back')).toBeNull();
});

test('a refused camera permission is reported as denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photoPicker.takePhoto('back')).toBe('denied');
});

test('a refused storage permission on Android 9 is reported as denied', async () => {
  const error = Object.assign(new Error('User rejected permissions'), {
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  });
  ImagePicker.launchCameraAsync.mockRejectedValue(error);
  expect(await photoPicker.takePhoto('back')).toBe('denied');
});

test('a photo taken while Android killed the app is recovered', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [ORIGINAL_PHOTO] });
  expect(await photoPicker.recoverPhoto()).toMatchObject({ uri: JPEG_URI, mimeType: 'image/jpeg' });
});

test('a document of unknown type gets a content type, which Android requires', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/1', name: 'mutasi' }] });
  expect(await pickDocuments(['*/*'], true)).toMatchObject([
    { mimeType: 'application/octet-stream' },
  ]);
});
