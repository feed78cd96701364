import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFileStore } from '@/src/services/expo/fileStore';
import { expoSharing } from '@/src/services/expo/sharing';
import { emptyDirectory } from '@/src/services/fileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_NAME = 'صورت حساب.pdf';
const SHARE_TIME = new Date(2027, 0, 8, 10);

/** Returns the file that the receiving app is given. */
async function shareText(text: string) {
  await expoFileStore.temporary.write(FILE_NAME, new TextEncoder().encode(text));
  await expoSharing.shareFile(FILE_NAME, 'application/pdf');
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: SHARE_TIME });
  for (const file of await expoSharing.listSharedFiles()) await file.delete();
});

test('shares a file under its name and MIME type', async () => {
  const file = await shareText('first');
  expect(file.name).toBe(FILE_NAME);
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'application/pdf' });
});

test('a later file of the same name leaves a shared file unchanged', async () => {
  const firstFile = await shareText('first');
  const secondFile = await shareText('second');
  expect([await firstFile.text(), await secondFile.text()]).toEqual(['first', 'second']);
});

test('emptying the temporary directory keeps a shared file', async () => {
  const file = await shareText('first');
  await emptyDirectory(expoFileStore.temporary);
  expect(file.exists).toBe(true);
});

test('leaves no second copy in the temporary directory', async () => {
  await shareText('first');
  expect(await expoFileStore.temporary.listFileNames()).toEqual([]);
});

test('lists the time and size of a shared file', async () => {
  await shareText('first');
  expect(await expoSharing.listSharedFiles()).toMatchObject([{ sharedAt: SHARE_TIME, size: 5 }]);
});

test('lists files in the order of sharing after the clock is set back', async () => {
  await shareText('1');
  jest.setSystemTime(new Date(2027, 0, 8, 9));
  await shareText('22');
  expect(await expoSharing.listSharedFiles()).toMatchObject([{ size: 1 }, { size: 2 }]);
});

test('deletes one shared file and keeps the others', async () => {
  const files = [await shareText('first'), await shareText('second')];
  await (await expoSharing.listSharedFiles())[0]!.delete();
  expect(files.map((file) => file.exists)).toEqual([false, true]);
});
