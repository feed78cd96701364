import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from '@/src/services/expo/photoPicker';
import { CameraPermissionError, type PhotoSize } from '@/src/services/photoPicker';

/** The image files on the phone. A null size is a file that cannot be decoded. */
const mockFiles = new Map<string, PhotoSize | null>();
const mockNativeObjects = { liveCount: 0, peakCount: 0 };

function mockRetainObject() {
  mockNativeObjects.liveCount += 1;
  mockNativeObjects.peakCount = Math.max(mockNativeObjects.peakCount, mockNativeObjects.liveCount);
  return { release: () => void (mockNativeObjects.liveCount -= 1) };
}

function mockManipulate(sourceUri: string) {
  let size = mockFiles.get(sourceUri);
  const context = {
    ...mockRetainObject(),
    resize(newSize: PhotoSize) {
      size = newSize;
      return context;
    },
    async renderAsync() {
      const renderedSize = size;
      if (!renderedSize) throw new Error(`cannot decode sourceUri=${sourceUri}`);
      async function saveAsync({ format }: { format: string }) {
        const uri = `file:///cache/encoded-${mockFiles.size}.${format}`;
        mockFiles.set(uri, renderedSize!);
        return { uri, ...renderedSize };
      }
      return { ...mockRetainObject(), ...renderedSize, saveAsync };
    },
  };
  return context;
}

function mockOpenFile(uri: string) {
  return {
    exists: mockFiles.has(uri),
    bytes: async () => Buffer.from(uri),
    delete: () => mockFiles.delete(uri),
  };
}

jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(mockOpenFile) }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: mockManipulate },
}));

const picker = jest.mocked(ImagePicker);
const LARGE_SIZE = { width: 4000, height: 3000 };

/** Writes the picker's cache copies. Their reported size is zero, as the picker's types allow. */
function createPickerResult(sizes: (PhotoSize | null)[], baseUri = 'file:///cache') {
  const assets = sizes.map((size, index) => {
    const uri = `${baseUri}/picked-${index}.heic`;
    mockFiles.set(uri, size);
    return { uri, width: 0, height: 0 };
  });
  return { canceled: false as const, assets };
}

function setCameraPermission(granted: boolean) {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted } as ImagePicker.CameraPermissionResponse);
}

function pickFromLibrary(sizes: (PhotoSize | null)[], maxCount = 3) {
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(sizes));
  return expoPhotoPicker.pickPhotos('library', maxCount);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  Object.assign(mockNativeObjects, { liveCount: 0, peakCount: 0 });
  setCameraPermission(true);
});

describe('permissions', () => {
  test('a denied camera is never launched', async () => {
    setCameraPermission(false);
    await expect(expoPhotoPicker.pickPhotos('camera', 1)).rejects.toThrow(CameraPermissionError);
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('the refused storage permission of Android 7 to 9 counts as a denial', async () => {
    picker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));
    await expect(expoPhotoPicker.pickPhotos('camera', 1)).rejects.toThrow(CameraPermissionError);
  });

  test('another camera failure is not a denial', async () => {
    const error = new Error('no camera activity');
    picker.launchCameraAsync.mockRejectedValue(error);
    await expect(expoPhotoPicker.pickPhotos('camera', 1)).rejects.toBe(error);
  });

  test('the library asks for none', async () => {
    await pickFromLibrary([LARGE_SIZE]);
    expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('encoding', () => {
  test.each([
    [4000, 3000, 1600, 1200],
    [3000, 4000, 1200, 1600],
    [1601, 1601, 1600, 1600],
    [800, 600, 800, 600],
    [9000, 2, 1600, 1],
  ])('stores %i × %i as %i × %i', async (originalWidth, originalHeight, width, height) => {
    expect(await pickFromLibrary([{ width: originalWidth, height: originalHeight }])).toMatchObject([
      { width, height },
    ]);
  });

  test('re-encodes even a small photo as JPEG, which drops its location', async () => {
    const [photo] = await pickFromLibrary([{ width: 800, height: 600 }]);
    expect(String(photo!.bytes)).toMatch(/encoded-\d\.jpeg$/);
  });

  test('releases each photo before it decodes the next', async () => {
    await pickFromLibrary([LARGE_SIZE, LARGE_SIZE, LARGE_SIZE]);
    // One photo holds a context, the original image and the resized image.
    expect(mockNativeObjects).toEqual({ liveCount: 0, peakCount: 3 });
  });

  test('applies the limit when the system picker ignores it', async () => {
    expect(await pickFromLibrary([LARGE_SIZE, LARGE_SIZE, LARGE_SIZE], 2)).toHaveLength(2);
  });

  test('returns no photo when the user cancels', async () => {
    picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await expoPhotoPicker.pickPhotos('camera', 1)).toEqual([]);
  });
});

describe('cache copies', () => {
  test('are deleted, those over the limit included', async () => {
    await pickFromLibrary([LARGE_SIZE, LARGE_SIZE], 1);
    expect(mockFiles.size).toBe(0);
  });

  test('are deleted when a photo cannot be decoded', async () => {
    await expect(pickFromLibrary([LARGE_SIZE, null, LARGE_SIZE])).rejects.toThrow('cannot decode');
    expect(mockFiles.size).toBe(0);
  });

  test("do not include the user's original", async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult([LARGE_SIZE], 'content://media'));
    await expoPhotoPicker.pickPhotos('library', 1);
    expect([...mockFiles.keys()]).toEqual(['content://media/picked-0.heic']);
  });
});

describe('the pending result', () => {
  test('is encoded like any other photo', async () => {
    picker.getPendingResultAsync.mockResolvedValue(createPickerResult([LARGE_SIZE]));
    expect(await expoPhotoPicker.takePendingPhotos()).toMatchObject([{ width: 1600, height: 1200 }]);
  });

  test.each([null, { code: 'ERR_FAILED', message: 'failed' }])('%j gives no photo', async (result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);
    expect(await expoPhotoPicker.takePendingPhotos()).toEqual([]);
  });
});
