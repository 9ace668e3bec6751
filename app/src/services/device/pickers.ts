import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { FileAccess, PhotoPicker, PickedFile } from './device';

const MAX_PHOTO_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encoding applies the EXIF rotation, converts HEIC and drops the location. */
async function convertToJpeg(asset: ImagePicker.ImagePickerAsset): Promise<PickedFile> {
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

/** Before Android 10 the camera also asks for storage access, and rejects if that is refused. */
function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

export function createPhotoPicker(files: FileAccess): PhotoPicker {
  async function readResult({ assets }: ImagePicker.ImagePickerResult): Promise<PickedFile | null> {
    const asset = assets?.[0];
    if (!asset) return null;
    return convertToJpeg(asset).finally(() => files.deleteCachedFile(asset.uri));
  }

  return {
    async takePhoto(camera) {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return 'denied';
      try {
        const cameraType = ImagePicker.CameraType[camera];
        return await readResult(await ImagePicker.launchCameraAsync({ cameraType }));
      } catch (error) {
        if (isPermissionError(error)) return 'denied';
        throw error;
      }
    },
    pickPhoto: async () => readResult(await ImagePicker.launchImageLibraryAsync()),
    async recoverPhoto() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? readResult(result) : null;
    },
  };
}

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
