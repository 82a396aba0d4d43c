import { ImageManipulator } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { describe, expect, test, vi } from 'vitest';
import { createImageLibrary } from './imageLibrary';

vi.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: vi.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
vi.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: vi.fn(),
  getMediaLibraryPermissionsAsync: vi.fn(),
}));

const { pickImage, convertToJpeg } = createImageLibrary();

describe('pickImage', () => {
  test('resolves with the picked file', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'photo.heic' }] });
    expect(await pickImage()).toEqual({ status: 'picked', temporaryUri: 'photo.heic' });
  });

  test('reports a cancelled picker', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickImage()).toEqual({ status: 'cancelled' });
  });

  test('attributes a failure to a denied permission', async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read'));
    getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });
    expect(await pickImage()).toEqual({ status: 'permissionDenied' });
  });

  test('rethrows a failure when the permission was never requested', async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read'));
    getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
    await expect(pickImage()).rejects.toThrow('Failed to read');
  });
});

describe('convertToJpeg', () => {
  /** A saved file is named after its size and format. Returns the objects not yet released. */
  function mockSourceImage(sourceSize) {
    const unreleasedObjects = new Set();
    function createSharedObject(members) {
      const object = { ...members, release: () => unreleasedObjects.delete(object) };
      unreleasedObjects.add(object);
      return object;
    }
    function createImage({ width, height }) {
      const saveAsync = async ({ format }) => ({ uri: `${width}x${height}.${format}` });
      return createSharedObject({ width, height, saveAsync });
    }

    let size = sourceSize;
    const context = createSharedObject({
      renderAsync: async () => createImage(size),
      resize(nextSize) {
        size = nextSize;
        return context;
      },
    });
    ImageManipulator.manipulate.mockReturnValue(context);
    return unreleasedObjects;
  }

  test('downscales a large photo', async () => {
    mockSourceImage({ width: 4032, height: 3024 });
    expect(await convertToJpeg('photo.heic')).toBe('1826x1369.jpeg');
  });

  test('encodes a small JPEG again, which drops its metadata', async () => {
    mockSourceImage({ width: 640, height: 480 });
    expect(await convertToJpeg('photo.jpg')).toBe('640x480.jpeg');
  });

  test('releases every native bitmap', async () => {
    const unreleasedObjects = mockSourceImage({ width: 4032, height: 3024 });
    await convertToJpeg('photo.heic');
    expect(unreleasedObjects.size).toBe(0);
  });
});
