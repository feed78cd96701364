import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { expoDocuments } from '@/src/services/expo/documents';
import { expoFileStore } from '@/src/services/expo/fileStore';
import { emptyDirectory } from '@/src/services/fileStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const { temporary } = expoFileStore;
const userDirectory = new Directory(Paths.document, 'user');

beforeEach(async () => {
  userDirectory.create({ overwrite: true });
  await emptyDirectory(temporary);
});

afterEach(() => jest.restoreAllMocks());

describe('pickFile', () => {
  async function importUserFile(fileName: string, reportedSize: number) {
    const file = new File(userDirectory, 'backup.bin');
    file.write(Uint8Array.of(1, 2, 3));
    const asset = { uri: file.uri, name: file.name, size: reportedSize, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    await (await expoDocuments.pickFile())!.importFile(fileName);
  }

  test('resolves to null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await expoDocuments.pickFile()).toBeNull();
  });

  test('imports a file of any type into the temporary directory', async () => {
    await importUserFile('a.import', 3);
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
    expect([...(await temporary.read('a.import'))]).toEqual([1, 2, 3]);
  });

  test("keeps the user's file on Android, and moves the private copy on iOS", async () => {
    await importUserFile('a.import', 3);
    expect(new File(userDirectory, 'backup.bin').exists).toBe(Platform.OS === 'android');
  });

  test('rejects an incomplete copy on Android, and lets the picker make the next one', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await expect(importUserFile('a.import', 1_000)).rejects.toThrow('must be 1000, received 3');
    await importUserFile('b.import', 3);
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });
});

describe('pickDirectory', () => {
  const content = Buffer.alloc(5_000_000, 'backup!');
  const listSavedNames = () => userDirectory.list().map((file) => file.name);

  async function saveBackup(reportProgress: (fraction: number) => Promise<void> = async () => {}) {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(userDirectory);
    await temporary.write('Sarjam.sarjam', content);
    await (await expoDocuments.pickDirectory())!.saveFile('Sarjam.sarjam', reportProgress);
  }

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('resolves to null on %s', async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error('cancelled'), { code }));
    expect(await expoDocuments.pickDirectory()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('no activity'));
    await expect(expoDocuments.pickDirectory()).rejects.toThrow('no activity');
  });

  test('saves an identical copy', async () => {
    await saveBackup();
    expect(content.equals(await new File(userDirectory, 'Sarjam.sarjam').bytes())).toBe(true);
  });

  test('numbers the name on iOS instead of replacing an earlier backup', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await saveBackup();
    await saveBackup();
    expect(listSavedNames()).toEqual(['Sarjam.sarjam', 'Sarjam-1.sarjam']);
  });

  /** Resolves in the middle of a save that never continues, as after a kill. */
  function interruptSave() {
    return new Promise<void>((resolve) => {
      void saveBackup(async (fraction) => {
        if (fraction === 0) return;
        resolve();
        await new Promise(() => {});
      });
    });
  }

  test("an interrupted save leaves no file with a backup's name on iOS", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await interruptSave();
    expect(listSavedNames()).toEqual(['incomplete.partial']);
  });

  test('saves beside the file of an interrupted save on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await interruptSave();
    await saveBackup();
    expect(listSavedNames()).toEqual(['incomplete.partial', 'Sarjam.sarjam']);
  });

  test('never renames an Android document', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const renameFile = jest.spyOn(File.prototype, 'rename');
    await saveBackup();
    expect(renameFile).not.toHaveBeenCalled();
  });

  test('deletes the partial copy when the save is cancelled', async () => {
    const saving = saveBackup(async (fraction) => {
      if (fraction > 0) throw new Error('cancelled');
    });
    await expect(saving).rejects.toThrow('cancelled');
    expect(listSavedNames()).toEqual([]);
  });

  test('deletes a copy that has lost bytes', async () => {
    const saving = saveBackup(async () => new File(userDirectory, listSavedNames()[0]!).write(''));
    await expect(saving).rejects.toThrow('must be 5000000');
    expect(listSavedNames()).toEqual([]);
  });
});
