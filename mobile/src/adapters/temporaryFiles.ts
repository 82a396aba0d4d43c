import { Directory, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'exports';
export const DOCUMENT_PICKER_DIRECTORY_NAME = 'DocumentPicker';

// Expo's modules choose these names. expo-audio uses "ExpoAudio" on iOS and "Audio" on Android.
const MEDIA_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'ExpoAudio', 'Audio'];

/** A failure is only logged, because the system also empties the cache. */
export function deleteCacheDirectory(directoryName: string): void {
  try {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  } catch (error) {
    console.warn(`Failed to delete cache directory "${directoryName}"`, error);
  }
}

export function deleteTemporaryFiles(): void {
  const names = [EXPORT_DIRECTORY_NAME, DOCUMENT_PICKER_DIRECTORY_NAME, ...MEDIA_DIRECTORY_NAMES];
  names.forEach(deleteCacheDirectory);
}
