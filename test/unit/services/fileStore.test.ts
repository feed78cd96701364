// jest-expo backs expo-file-system with the in-memory file system that the package ships.
import { Directory, File, Paths } from 'expo-file-system';

import { expoFileStore } from '@/src/services/expo/fileStore';
import { emptyDirectory } from '@/src/services/fileStore';

import { createFakeFileStore } from '../../fakes/fileStore';

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['Expo', expoFileStore.temporary],
  ['fake', createFakeFileStore().temporary],
])('the %s directory', (_, directory) => {
  const readValues = async (...parameters: Parameters<typeof directory.read>) => [
    ...(await directory.read(...parameters)),
  ];

  beforeEach(async () => {
    await emptyDirectory(directory);
    await directory.write('a.bin', Uint8Array.of(1, 2, 3));
  });

  test('replaces the whole content on write', async () => {
    await directory.write('a.bin', Uint8Array.of(9));
    expect(await readValues('a.bin')).toEqual([9]);
  });

  test('creates a file on the first append, and extends it on the next', async () => {
    await directory.append('b.bin', Uint8Array.of(4));
    await directory.append('b.bin', Uint8Array.of(5));
    expect(await readValues('b.bin')).toEqual([4, 5]);
  });

  test.each([
    [{ offset: 1, length: 1 }, [2]],
    [{ offset: 1, length: 10 }, [2, 3]],
  ])('reads the range %j', async (range, expectedValues) => {
    expect(await readValues('a.bin', range)).toEqual(expectedValues);
  });

  test.each([
    ['a.bin', 3],
    ['missing.bin', null],
  ])('reports the size of %s as %p', async (fileName, expectedSize) => {
    expect(await directory.getSize(fileName)).toBe(expectedSize);
  });

  test('replaces an existing file on rename', async () => {
    await directory.write('b.bin', Uint8Array.of(9));
    await directory.rename('a.bin', 'b.bin');
    expect(await directory.listFileNames()).toEqual(['b.bin']);
    expect(await readValues('b.bin')).toEqual([1, 2, 3]);
  });

  test('ignores the deletion of a missing file', async () => {
    await directory.delete('missing.bin');
    expect(await directory.listFileNames()).toEqual(['a.bin']);
  });

  test('lists a Dari file name as it was written', async () => {
    await directory.rename('a.bin', 'صورت حساب.pdf');
    expect(await directory.listFileNames()).toEqual(['صورت حساب.pdf']);
  });
});

test('keeps photos in the document directory', () => {
  expect(expoFileStore.photos.getUri('a.jpg')).toBe(new File(Paths.document, 'photos', 'a.jpg').uri);
});

test('recreates the temporary directory after the system has deleted it', async () => {
  await expoFileStore.temporary.write('a.bin', Uint8Array.of(1));
  new Directory(Paths.cache, 'temporary').delete();
  await expoFileStore.temporary.write('b.bin', Uint8Array.of(1));
  expect(await expoFileStore.temporary.listFileNames()).toEqual(['b.bin']);
});

test('closes the handle of a write that fails', async () => {
  const handle = { offset: 0, size: 0, readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() };
  handle.writeBytes.mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
  await expect(expoFileStore.photos.write('a.jpg', Uint8Array.of(1))).rejects.toThrow('ENOSPC');
  expect(handle.close).toHaveBeenCalledTimes(1);
});
