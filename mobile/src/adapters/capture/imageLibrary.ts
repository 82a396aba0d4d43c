import { getUploadImageSize } from '@dayfern/core/logic/capture/imageSize';
import type { ImageLibrary, PickImageResult } from '@dayfern/core/ports/captureServices';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.85;

/** The system picker needs no permission prompt, so the permission is read only to explain a failure. */
async function pickImage(): Promise<PickImageResult> {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    const temporaryUri = assets?.[0]?.uri;
    return temporaryUri ? { status: 'picked', temporaryUri } : { status: 'cancelled' };
  } catch (error) {
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === 'denied') return { status: 'permissionDenied' };
    throw error;
  }
}

/** The JPEG is encoded from decoded pixels, so it has none of the source's EXIF or location data. */
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const size = getUploadImageSize(image);
    if (size.width < image.width) {
      const resizedImage = await context.resize(size).renderAsync();
      image.release();
      image = resizedImage;
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image?.release();
    context.release();
  }
}

export function createImageLibrary(): ImageLibrary {
  return { pickImage, convertToJpeg };
}
