import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PickedFile } from './device';

const MAX_PHOTO_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encoding applies the EXIF rotation, converts HEIC and drops the location. */
async function convertToJpeg(result: ImagePicker.ImagePickerResult): Promise<PickedFile | null> {
  const asset = result.assets?.[0];
  if (!asset) return null;
  const manipulation = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_PHOTO_EDGE_PX) {
    manipulation.resize(
      asset.width >= asset.height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX },
    );
  }
  const image = await manipulation.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
}

export const photoPicker: PhotoPicker = {
  async takePhoto(camera) {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    return convertToJpeg(
      await ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType[camera] }),
    );
  },
  pickPhoto: async () => convertToJpeg(await ImagePicker.launchImageLibraryAsync()),
  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertToJpeg(result) : null;
  },
};

export async function pickDocuments(
  mimeTypes: readonly string[],
  allowsMultiple: boolean,
): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: [...mimeTypes],
    multiple: allowsMultiple,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType = 'application/octet-stream', size }) => ({
    uri,
    fileName: name,
    mimeType,
    sizeBytes: size,
  }));
}
